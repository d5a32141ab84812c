import { groupEntries } from './outline-tasks';
import type { OutlineEntry } from './outline-types';
import { inferColumns } from './sheet-columns';
import { countFilledCells, getCell, type SheetRow } from './sheet-rows';

const MIN_BODY_ROW_COUNT = 2;

/**
 * True if the first row of a sheet without a header names the sheet and not a task. `entries` is the result of reading
 * every row as a task. A row of one cell that has subtasks is a parent, unless two more levels follow it.
 */
export function startsWithCaption(rows: readonly SheetRow[], entries: readonly OutlineEntry[]): boolean {
  const [firstRow, ...bodyRows] = rows;
  if (!firstRow || countFilledCells(firstRow) > 1 || bodyRows.length < MIN_BODY_ROW_COUNT) return false;
  const { number, start, end, status } = inferColumns(bodyRows);
  const isInValueColumn = [number, start, end, status].some((column) => getCell(firstRow, column) !== '');
  if (isInValueColumn) return true;

  const groups = groupEntries(entries);
  if (groups.length === 1) return entries.some((entry) => entry.depth > 1);
  // If another task also consists of a title alone, the first row is one of several such tasks.
  const oneCellLines = new Set(rows.filter((row) => countFilledCells(row) === 1).map((row) => row.lineNumber));
  const titleOnlyGroups = groups.filter(
    ({ parent, subtasks }) => subtasks.length === 0 && oneCellLines.has(parent.lineNumber),
  );
  return titleOnlyGroups.length === 1 && titleOnlyGroups[0]?.parent.lineNumber === firstRow.lineNumber;
}
