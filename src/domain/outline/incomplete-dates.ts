import type { EpochDay } from '@/domain/dates';
import { getYear } from '@/domain/months';

import { DATE_ORDERS } from './date-text';
import { type DateChoice, type DateQuestion, isIncompleteDateError } from './outline-types';
import { createYearOffsetGetter } from './plan-years';
import { type DateCells, parseRowDates, parseWrittenRow, readRowDates, type RowDates } from './row-dates';

/** The dates of every row, for one order and one year. */
type Reading = readonly RowDates[];

/** The years that are offered, relative to the current year. */
const YEAR_OFFSETS = [-1, 0, 1];
/** One conflict can be a typo, which must not eliminate the correct reading. */
const TOLERATED_CONFLICT_COUNT = 1;

function listReadings(rows: readonly DateCells[], today: EpochDay): Reading[] {
  const writtenRows = rows.map(parseWrittenRow);
  const years = YEAR_OFFSETS.map((offset) => getYear(today) + offset);
  return DATE_ORDERS.flatMap((order) => {
    const getYearOffset = createYearOffsetGetter(writtenRows, order);
    return years.map((year) =>
      writtenRows.map((row) => readRowDates(row, order, (month) => year + getYearOffset(month))),
    );
  });
}

/**
 * Counts the distinct cells that have an error or a wrong weekday in `reading`. A task that ends before it starts is not
 * a conflict, because it is as likely to be a typo as a sign of another order.
 */
function countConflicts(rows: readonly DateCells[], reading: Reading): number {
  const results = reading.flat();
  return new Set(rows.flat().filter((_, index) => results[index]?.error ?? results[index]?.hasWrongWeekday)).size;
}

/** True if `other` has every date that `reading` has. */
function isSubsetOf(reading: Reading, other: Reading): boolean {
  return reading.every((row, rowIndex) =>
    row.every((result, index) => !result?.date || result.date === other[rowIndex]?.[index]?.date),
  );
}

/** Lists the distinct readings that are worth offering, from the fewest conflicts to the most. */
function listPlausibleReadings(rows: readonly DateCells[], today: EpochDay): Reading[] {
  const candidates = listReadings(rows, today)
    .map((reading) => ({ reading, conflictCount: countConflicts(rows, reading) }))
    .sort((left, right) => left.conflictCount - right.conflictCount);
  const maxConflictCount = Math.max(candidates[0]?.conflictCount ?? 0, TOLERATED_CONFLICT_COUNT);
  const readings = candidates
    .filter(({ conflictCount }) => conflictCount <= maxConflictCount)
    .map(({ reading }) => reading);
  return readings.filter((reading, index) => !readings.slice(0, index).some((other) => isSubsetOf(reading, other)));
}

/**
 * Reads the date cells of a sheet, and returns one item of `dates` for each row. If some lack their year or can be read
 * in several orders, it returns a question about one of them, whose answer selects the reading of all. Until `choice` has
 * that answer, each of them is an error.
 */
export function resolveDates(
  rows: readonly DateCells[],
  choice?: DateChoice,
): { dates: Reading; question?: DateQuestion } {
  const dates = rows.map(parseRowDates);
  const incompleteCells = rows.flatMap((cells, rowIndex) =>
    cells.flatMap((cell, index) => {
      if (!isIncompleteDateError(dates[rowIndex]?.[index]?.error)) return [];
      return { cell, getDate: (reading: Reading) => reading[rowIndex]?.[index]?.date };
    }),
  );
  if (!choice || incompleteCells.length === 0) return { dates };

  const readings = listPlausibleReadings(rows, choice.today);
  for (const { cell, getDate } of incompleteCells) {
    const options = readings.flatMap((reading) => getDate(reading) ?? []);
    // An option that two readings share would not identify one.
    if (options.length === 0 || new Set(options).size < options.length) continue;

    const selectedDate = choice.answer?.cell === cell ? choice.answer.date : null;
    const selectedReading = readings.find((reading) => getDate(reading) === selectedDate);
    if (!selectedReading) return { dates, question: { cell, options, selectedDate: null } };
    return {
      // A reading omits the cells that are not dates, whose errors must remain.
      dates: dates.map((row, rowIndex) => row.map((result, index) => selectedReading[rowIndex]?.[index] ?? result)),
      question: { cell, options, selectedDate },
    };
  }
  return { dates };
}
