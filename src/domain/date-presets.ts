import {
  countDays,
  type EpochDay,
  MAX_DAY,
  NO_DATES,
  type TaskDates,
  toDayRange,
  toEpochDay,
  toIsoDate,
} from './dates';
import { getChildNodes, type Records } from './records';
import type { Task } from './schemas';

/** In days. */
export const DURATION_PRESETS = [1, 3, 7] as const;

/** A task's position. A task that is about to be added has no id and follows its last sibling. */
export type TaskPosition = Pick<Task, 'projectId' | 'parentId'> & { id?: string };

/**
 * Returns the day after the end of the nearest earlier sibling that has dates, or null if there is none. The first dated
 * subtask follows its parent's earlier siblings.
 */
export function getDayAfterPreviousSibling(
  records: Records,
  { projectId, parentId, id }: TaskPosition,
): EpochDay | null {
  let followingDay: EpochDay | null = null;
  for (const { task, range } of getChildNodes(records, projectId, parentId)) {
    if (task.id === id) break;
    if (range) followingDay = Math.min(range.endDay + 1, MAX_DAY);
  }
  if (followingDay !== null || parentId === null) return followingDay;
  return getDayAfterPreviousSibling(records, { projectId, parentId: null, id: parentId });
}

/** Returns dates that last `dayCount` days from the start of `dates`, or from `defaultStartDay` if it has none. */
export function applyDuration(dates: TaskDates, dayCount: number, defaultStartDay: EpochDay): TaskDates {
  const startDay = dates.startDate === null ? defaultStartDay : toEpochDay(dates.startDate);
  return { startDate: toIsoDate(startDay), endDate: toIsoDate(startDay + dayCount - 1) };
}

/** Returns dates that start on `startDay` and keep the duration of `dates`, if they have one. */
export function applyStartDay(dates: TaskDates, startDay: EpochDay): TaskDates {
  const range = dates.startDate !== null && dates.endDate !== null && toDayRange(dates);
  return range
    ? applyDuration(NO_DATES, countDays(range), startDay)
    : { startDate: toIsoDate(startDay), endDate: null };
}
