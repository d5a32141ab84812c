import { type EpochDay, MAX_DAY, type TaskDates, toEpochDay, toIsoDate } from './dates';
import { getChildNodes, type Records } from './records';
import type { Task } from './schemas';

/** In days. */
export const DURATION_PRESETS = [1, 3, 7] as const;

/** A task's position. A task that is about to be added has no id and follows its last sibling. */
export type TaskPosition = Pick<Task, 'projectId' | 'parentId'> & { id?: string };

/** Returns the day after the end of the nearest earlier sibling that has dates, or null if there is none. */
export function getDayAfterPreviousSibling(
  records: Records,
  { projectId, parentId, id }: TaskPosition,
): EpochDay | null {
  let followingDay: EpochDay | null = null;
  for (const { task, range } of getChildNodes(records, projectId, parentId)) {
    if (task.id === id) break;
    if (range) followingDay = Math.min(range.endDay + 1, MAX_DAY);
  }
  return followingDay;
}

/** Returns dates that last `dayCount` days from the start of `dates`, or from `defaultStartDay` if it has none. */
export function applyDuration(dates: TaskDates, dayCount: number, defaultStartDay: EpochDay): TaskDates {
  const startDay = dates.startDate === null ? defaultStartDay : toEpochDay(dates.startDate);
  return { startDate: toIsoDate(startDay), endDate: toIsoDate(startDay + dayCount - 1) };
}
