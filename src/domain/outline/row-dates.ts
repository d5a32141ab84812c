import { MONTHS_PER_YEAR } from '@/domain/months';

import {
  createDate,
  type DateOrder,
  type DateResult,
  parseDateText,
  parseWrittenDate,
  type WrittenDate,
} from './date-text';

/** The text of a row's dates. A date that is not set is an empty string. */
export type DateCells = readonly [start: string, end: string];

/** A row's start and end. Null for a cell that is empty or is not a date. */
export type WrittenRow = readonly (WrittenDate | null)[];

/** A row's start and end. Null for a cell that is empty. */
export type RowDates = readonly (DateResult | null)[];

/** A longer task, such as 7/2 to 6/10, cannot be distinguished from a mistyped month. */
const MAX_MONTHS_ACROSS_NEW_YEAR = 6;

/** True if a task from `startMonth` to `endMonth` is read as ending in the next year. */
export function crossesNewYear(startMonth: number, endMonth: number): boolean {
  return endMonth + MONTHS_PER_YEAR - startMonth <= MAX_MONTHS_ACROSS_NEW_YEAR;
}

/** Beside a date that starts with its year, as in "2027/4/1〜4/10", a date without a year has its month first. */
export function parseWrittenRow(cells: DateCells): WrittenRow {
  const row = cells.map(parseWrittenDate);
  if (!row.some((date) => date?.startsWithYear)) return row;
  return row.map((date) => {
    if (date?.partsByOrder.monthFirst?.year !== null) return date;
    return { ...date, partsByOrder: { ...date.partsByOrder, dayFirst: date.partsByOrder.monthFirst } };
  });
}

/**
 * Reads a row in `order`. A date without a year takes the year of the other date, or the adjacent year if the task crosses
 * New Year. If neither has one, `getYearOfMonth` gives the year of the row's first date.
 */
export function readRowDates(row: WrittenRow, order: DateOrder, getYearOfMonth?: (month: number) => number): RowDates {
  const [start, end] = row.map((date) => date?.partsByOrder[order]);
  const yearDifference = start && end && crossesNewYear(start.month, end.month) ? 1 : 0;
  const firstParts = start ?? end;
  const defaultYear = firstParts && getYearOfMonth?.(firstParts.month);
  const startYear = start?.year ?? (end?.year ? end.year - yearDifference : defaultYear);
  const years = [startYear, end?.year ?? (startYear && startYear + yearDifference)];

  return row.map((date, index) => {
    if (!date) return null;
    const parts = date.partsByOrder[order];
    return createDate(parts && { ...parts, year: years[index] ?? null }, date.weekdayIndex);
  });
}

/** Reads a row without any assumption. It is an error if a year or the order of day and month would be a guess. */
export function parseRowDates(cells: DateCells): RowDates {
  const dates = cells.map((cell) => (cell === '' ? null : parseDateText(cell)));
  const completeIndex = dates.findIndex((result) => result?.date);
  if (completeIndex === -1 || !dates.some((result) => result?.error === 'missingYear')) return dates;

  const row = parseWrittenRow(cells);
  if (!row.some((date) => date?.partsByOrder.monthFirst?.year === null)) return dates;
  const [reading = dates, otherReading = reading] = [
    readRowDates(row, 'monthFirst'),
    readRowDates(row, 'dayFirst'),
  ].filter((candidate) => candidate[completeIndex]?.date);
  return reading.every((result, index) => result?.date === otherReading[index]?.date) ? reading : dates;
}
