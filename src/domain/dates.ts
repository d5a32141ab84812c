import { MAX_DATE, MIN_DATE } from './limits';

/** A calendar date as the number of days since 1970-01-01. It has no time and no time zone. */
export type EpochDay = number;

/** Both ends are inclusive. */
export interface DayRange {
  startDay: EpochDay;
  endDay: EpochDay;
}

/** A task's stored dates, as YYYY-MM-DD. */
export interface TaskDates {
  startDate: string | null;
  endDate: string | null;
}

export const MILLISECONDS_PER_DAY = 86_400_000;
export const DAYS_PER_WEEK = 7;
export const MIN_DAY = toEpochDay(MIN_DATE);
export const MAX_DAY = toEpochDay(MAX_DATE);
export const NO_DATES: TaskDates = { startDate: null, endDate: null };

const EPOCH_WEEKDAY_INDEX = 3;

export function toEpochDay(isoDate: string): EpochDay {
  return Date.parse(isoDate) / MILLISECONDS_PER_DAY;
}

export function toIsoDate(day: EpochDay): string {
  return new Date(day * MILLISECONDS_PER_DAY).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Returns the calendar date of `time` in the device's time zone. */
export function getLocalDay(time: Date): EpochDay {
  return Date.UTC(time.getFullYear(), time.getMonth(), time.getDate()) / MILLISECONDS_PER_DAY;
}

/** Returns 0 for Monday through 6 for Sunday. */
export function getWeekdayIndex(day: EpochDay): number {
  return (((day + EPOCH_WEEKDAY_INDEX) % DAYS_PER_WEEK) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

export function countDays(range: DayRange): number {
  return range.endDay - range.startDay + 1;
}

export function containsDay(range: DayRange, day: EpochDay): boolean {
  return day >= range.startDay && day <= range.endDay;
}

/** A task with only one date covers that one day. */
export function toDayRange({ startDate, endDate }: TaskDates): DayRange | null {
  const firstDate = startDate ?? endDate;
  if (firstDate === null) return null;
  return { startDay: toEpochDay(firstDate), endDay: toEpochDay(endDate ?? firstDate) };
}

/** Returns the smallest range that contains every range in `ranges`, or null if there is none. */
export function mergeRanges(ranges: readonly (DayRange | null)[]): DayRange | null {
  let startDay = Infinity;
  let endDay = -Infinity;
  for (const range of ranges) {
    if (range === null) continue;
    startDay = Math.min(startDay, range.startDay);
    endDay = Math.max(endDay, range.endDay);
  }
  return startDay <= endDay ? { startDay, endDay } : null;
}
