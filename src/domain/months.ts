import { type EpochDay, MAX_DAY, MILLISECONDS_PER_DAY, MIN_DAY } from './dates';
import { clamp } from './numbers';

export const MONTHS_PER_YEAR = 12;

/** Returns year × 12 + month, with January as month 0. */
export function toMonthIndex(day: EpochDay): number {
  const date = new Date(day * MILLISECONDS_PER_DAY);
  return date.getUTCFullYear() * MONTHS_PER_YEAR + date.getUTCMonth();
}

export function getYear(day: EpochDay): number {
  return Math.floor(toMonthIndex(day) / MONTHS_PER_YEAR);
}

export function getFirstDayOfMonth(monthIndex: number): EpochDay {
  return Date.UTC(Math.floor(monthIndex / MONTHS_PER_YEAR), monthIndex % MONTHS_PER_YEAR) / MILLISECONDS_PER_DAY;
}

export function clampMonthIndex(monthIndex: number): number {
  return clamp(monthIndex, toMonthIndex(MIN_DAY), toMonthIndex(MAX_DAY));
}
