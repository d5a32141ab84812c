import { MONTHS_PER_YEAR } from '@/domain/months';

import type { DateOrder } from './date-text';
import { crossesNewYear, type WrittenRow } from './row-dates';

/** The month of a row's only date, or those of its start and its end. */
type RowMonths = readonly number[];

/** Consecutive dates whose months differ by this much, such as February and December, are near New Year on both sides. */
const MIN_MONTH_DIFFERENCE_ACROSS_NEW_YEAR = 10;

/** Returns no months for a row with a year, and omits an impossible month and an end that precedes its start. */
function listMonthsWithoutYear(row: WrittenRow, order: DateOrder): RowMonths {
  const dates = row.flatMap((date) => date?.partsByOrder[order] ?? []);
  if (dates.some(({ year }) => year !== null)) return [];
  const months = dates.map(({ month }) => month).filter((month) => month >= 1 && month <= MONTHS_PER_YEAR);
  const [start, end] = months;
  return start && end && end < start && !crossesNewYear(start, end) ? [start] : months;
}

function listConsecutiveDifferences(values: readonly number[]): number[] {
  return values.map((value, index) => Math.abs(value - (values[index - 1] ?? value)));
}

/**
 * Returns the month that begins the plan's twelve months: the one that splits the fewest tasks, and then the one that
 * keeps consecutive dates closest. It is in the year before the first row only if the dates visibly cross New Year.
 */
function findFirstMonth(rows: readonly RowMonths[]): number {
  const months = rows.flat();
  const hasCrossing =
    rows.some(([start, end]) => start && end && crossesNewYear(start, end)) ||
    listConsecutiveDifferences(months).some((difference) => difference >= MIN_MONTH_DIFFERENCE_ACROSS_NEW_YEAR);
  const candidateCount = hasCrossing ? MONTHS_PER_YEAR : (months[0] ?? 1);
  const candidates = Array.from({ length: candidateCount }, (_, index) => {
    const firstMonth = index + 1;
    const getOffset = (month: number): number => (month - firstMonth + MONTHS_PER_YEAR) % MONTHS_PER_YEAR;
    return {
      firstMonth,
      splitCount: rows.filter(([start, end]) => start && end && getOffset(end) < getOffset(start)).length,
      distance: listConsecutiveDifferences(months.map(getOffset)).reduce((sum, difference) => sum + difference, 0),
    };
  });
  candidates.sort((left, right) => left.splitCount - right.splitCount || left.distance - right.distance);
  return candidates[0]?.firstMonth ?? 1;
}

/**
 * Rows without a year start within twelve months. Returns a function that gives -1, 0 or 1: the year of `month` relative
 * to the year of the first such row.
 */
export function createYearOffsetGetter(rows: readonly WrittenRow[], order: DateOrder): (month: number) => number {
  const rowMonths = rows.map((row) => listMonthsWithoutYear(row, order));
  const [firstRowMonth = 1] = rowMonths.flat();
  const firstMonth = findFirstMonth(rowMonths);
  const getYearIndex = (month: number): number => (month < firstMonth ? 1 : 0);
  return (month) => getYearIndex(month) - getYearIndex(firstRowMonth);
}
