import type { EpochDay } from '@/domain/dates';
import { getYear, MONTHS_PER_YEAR } from '@/domain/months';

import {
  createDate,
  DATE_ORDERS,
  type DateOrder,
  type DateResult,
  parseDateText,
  parseWrittenDate,
  type WrittenDate,
} from './date-text';
import type { DateChoice, DateQuestion } from './outline-types';

/** The text of a row's dates. A date that is not set is an empty string. */
export type DateCells = readonly [start: string, end: string];

/** The result for each distinct cell of a sheet. */
export type DatesByCell = ReadonlyMap<string, DateResult>;

type WrittenDatesByCell = ReadonlyMap<string, WrittenDate>;

/** The years that are offered, relative to the current year. */
const YEAR_OFFSETS = [-1, 0, 1];

/**
 * Dates without a year are placed within twelve months. Returns the month that begins them: the one with which the fewest
 * tasks end before they start, and then the one that keeps consecutive dates closest. `rows` has each row's months.
 */
function findFirstMonth(rows: readonly number[][]): number {
  const months = rows.flat();
  const [firstWrittenMonth = 1] = months;
  const candidates = Array.from({ length: Math.min(firstWrittenMonth, MONTHS_PER_YEAR) }, (_, index) => {
    const firstMonth = index + 1;
    const getOffset = (month: number): number => (month - firstMonth + MONTHS_PER_YEAR) % MONTHS_PER_YEAR;
    const offsets = months.map(getOffset);
    return {
      firstMonth,
      reversedCount: rows.filter(([start, end]) => start && end && getOffset(end) < getOffset(start)).length,
      distance: offsets.reduce(
        (sum, offset, position) => sum + Math.abs(offset - (offsets[position - 1] ?? offset)),
        0,
      ),
    };
  });
  candidates.sort((left, right) => left.reversedCount - right.reversedCount || left.distance - right.distance);
  return candidates[0]?.firstMonth ?? 1;
}

/** Reads every cell in `order`, once for each of `years` as the year in which the dates without one begin. */
function listReadings(
  rows: readonly DateCells[],
  writtenDates: WrittenDatesByCell,
  order: DateOrder,
  years: readonly number[],
): DatesByCell[] {
  const listMonthsWithoutYear = (cells: DateCells): number[] =>
    cells.flatMap((cell) => {
      const parts = writtenDates.get(cell)?.partsByOrder[order];
      return parts?.year === null ? parts.month : [];
    });
  const firstMonth = findFirstMonth(rows.map(listMonthsWithoutYear));

  function readDate({ partsByOrder, weekdayIndex }: WrittenDate, firstYear: number): DateResult {
    const parts = partsByOrder[order];
    if (parts?.year !== null) return createDate(parts, weekdayIndex);
    return createDate({ ...parts, year: parts.month < firstMonth ? firstYear + 1 : firstYear }, weekdayIndex);
  }
  return years.map((year) => new Map([...writtenDates].map(([cell, date]) => [cell, readDate(date, year)])));
}

/** Counts the evidence against a reading: dates with an error, wrong weekdays and tasks that end before they start. */
function countConflicts(rows: readonly DateCells[], reading: DatesByCell): number {
  const reversedRows = rows.filter((cells) => {
    const [start, end] = cells.map((cell) => reading.get(cell)?.date);
    return start && end && end < start;
  });
  return reversedRows.length + [...reading.values()].filter((result) => result.error ?? result.hasWrongWeekday).length;
}

/** Lists the distinct readings that have the fewest conflicts. */
function listPlausibleReadings(rows: readonly DateCells[], today: EpochDay): DatesByCell[] {
  const writtenDates = new Map<string, WrittenDate>();
  for (const cell of new Set(rows.flat())) {
    const writtenDate = parseWrittenDate(cell);
    if (writtenDate) writtenDates.set(cell, writtenDate);
  }
  const years = YEAR_OFFSETS.map((offset) => getYear(today) + offset);
  const allReadings = DATE_ORDERS.flatMap((order) => listReadings(rows, writtenDates, order, years));
  const readings = [
    ...new Map(allReadings.map((reading) => [JSON.stringify([...reading.values()]), reading])).values(),
  ];
  const conflictCounts = readings.map((reading) => countConflicts(rows, reading));
  return readings.filter((_, index) => conflictCounts[index] === Math.min(...conflictCounts));
}

/**
 * Reads the date cells of a sheet. If some lack their year or can be read in several orders, it returns a question about
 * one of them, whose answer selects the reading of all. Until `choice` has that answer, each of them is an error.
 */
export function resolveDates(
  rows: readonly DateCells[],
  choice?: DateChoice,
): { dates: DatesByCell; question?: DateQuestion } {
  const dates = new Map([...new Set(rows.flat())].filter(Boolean).map((cell) => [cell, parseDateText(cell)]));
  const incompleteCells = [...dates].flatMap(([cell, { error }]) =>
    error === 'missingYear' || error === 'ambiguousDate' ? cell : [],
  );
  if (!choice || incompleteCells.length === 0) return { dates };

  const readings = listPlausibleReadings(rows, choice.today);
  const listOptions = (cell: string): string[] => readings.flatMap((reading) => reading.get(cell)?.date ?? []);
  // The cell must have a different date in each reading, or its answer would not identify one.
  const cell = incompleteCells.find((candidate) => new Set(listOptions(candidate)).size === readings.length);
  if (cell === undefined) return { dates };

  const options = listOptions(cell);
  const selectedReading = readings.find((reading) => reading.get(cell)?.date === choice.selectedDate);
  if (!selectedReading) return { dates, question: { cell, options, selectedDate: null } };
  return {
    dates: new Map([...dates, ...selectedReading]),
    question: { cell, options, selectedDate: choice.selectedDate },
  };
}
