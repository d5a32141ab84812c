import { isDateText, splitDateRange } from './date-text';
import { type ColumnRole, hasNoValue, parseColumnName, parseStatusText } from './keywords';
import { countFilledCells, getCell, type SheetRow } from './sheet-rows';

/** The index of the column for each role. */
export type SheetColumns = Partial<Record<ColumnRole, number>>;

type ColumnKind = 'empty' | 'number' | 'date' | 'status' | 'text';

/** The header is searched for among this many rows that are not empty. */
export const MAX_HEADER_ROW_COUNT = 20;

/** From the outermost level to the innermost. */
const TITLE_ROLES = ['parent', 'title', 'subtask'] as const;
const ROW_NUMBER = /^(?!\d{4}[.-])\d+(?:[.-]\d+)*\.?$/;

export function listTitleColumns(columns: SheetColumns): number[] {
  return TITLE_ROLES.flatMap((role) => columns[role] ?? []);
}

/** Lists, for each column, the cells that have a value. */
export function listColumnValues(rows: readonly SheetRow[]): string[][] {
  const columnValues: string[][] = [];
  for (const row of rows) {
    row.cells.forEach((cell, index) => {
      const values = (columnValues[index] ??= []);
      if (!hasNoValue(cell)) values.push(cell);
    });
  }
  return columnValues;
}

/** Counts the distinct kinds of column that `cells` names. A row with a date is never a header. */
export function countColumnNames(cells: readonly string[]): number {
  const filledCells = cells.filter(Boolean);
  return filledCells.some(isDateText) ? 0 : new Set(filledCells.flatMap((cell) => parseColumnName(cell) ?? [])).size;
}

/** A header names two kinds of column. The first row with several cells is also one if it names the title column. */
export function findHeaderRow(rows: readonly SheetRow[]): SheetRow | undefined {
  const candidates = rows.slice(0, MAX_HEADER_ROW_COUNT).filter((row) => countFilledCells(row) > 1);
  const firstCells = candidates[0]?.cells ?? [];
  const namesTitleColumn = countColumnNames(firstCells) > 0 && firstCells.map(parseColumnName).includes('title');
  return candidates.find((row) => countColumnNames(row.cells) > 1) ?? (namesTitleColumn ? candidates[0] : undefined);
}

/** One date makes a later column a date column, so that its other cells are reported and never become titles. */
function getColumnKind(values: readonly string[], isFirstColumn: boolean): ColumnKind {
  const matchesHalf = (predicate: (cell: string) => unknown): boolean =>
    values.filter(predicate).length >= values.length / 2;
  if (values.length === 0) return 'empty';
  const isNumeric = values.every((cell) => ROW_NUMBER.test(cell.normalize('NFKC')));
  if (isFirstColumn && isNumeric) return 'number';
  if (isFirstColumn ? matchesHalf(isDateText) : values.some(isDateText)) return 'date';
  if (isNumeric) return 'number';
  return matchesHalf(parseStatusText) ? 'status' : 'text';
}

function listColumnKinds(rows: readonly SheetRow[]): ColumnKind[] {
  const columnValues = listColumnValues(rows);
  const firstColumn = columnValues.findIndex((values) => values.length > 0);
  return columnValues.map((values, index) => getColumnKind(values, index === firstColumn));
}

function findColumns(kinds: readonly ColumnKind[], kind: ColumnKind): number[] {
  return kinds.flatMap((columnKind, index) => (columnKind === kind ? index : []));
}

/** Of two columns with one role, the first is used. If no name is that of a title column, the first text column is. */
export function mapHeaderColumns(header: SheetRow, rows: readonly SheetRow[]): SheetColumns {
  const columns: SheetColumns = {};
  header.cells.forEach((cell, index) => {
    const role = parseColumnName(cell);
    // "Completed" and "完了" head either statuses or end dates.
    const hasEndDates = role === 'status' && rows.some((row) => isDateText(getCell(row, index)));
    if (role) columns[hasEndDates ? 'end' : role] ??= index;
  });
  // A column of date ranges is found by its values, because "Period" and "期間" also head durations.
  const rangeColumn = listColumnValues(rows).findIndex((values) => values.some(splitDateRange));
  if (rangeColumn !== -1 && !Object.values(columns).includes(rangeColumn)) columns.start ??= rangeColumn;
  if (listTitleColumns(columns).length > 0) return columns;

  const title = findColumns(listColumnKinds(rows), 'text').find((index) => !Object.values(columns).includes(index));
  // In a sheet without any other text, "Description" names the titles.
  return title === undefined ? { ...columns, title: columns.memo, memo: undefined } : { ...columns, title };
}

/** Without a header, the order is: an optional number, one to three title columns, start, end and status. */
export function inferColumns(rows: readonly SheetRow[]): SheetColumns {
  const kinds = listColumnKinds(rows);
  const textColumns = findColumns(kinds, 'text');
  const firstTitleColumn = textColumns[0] ?? Math.max(kinds.indexOf('status'), 0);
  const valueColumn = kinds.findIndex((kind, index) => index > firstTitleColumn && kind !== 'text' && kind !== 'empty');
  const [, title, subtask] = textColumns.filter((index) => valueColumn === -1 || index < valueColumn);
  const [number] = findColumns(kinds, 'number').filter((index) => index < firstTitleColumn);
  const [status] = findColumns(kinds, 'status').filter((index) => index !== firstTitleColumn);
  const [start, end] = findColumns(kinds, 'date');
  const columns = { parent: firstTitleColumn, title, subtask, number, status };

  const hasOnlyEndDates = start !== undefined && end === undefined && kinds[start - 1] === 'empty';
  return hasOnlyEndDates && kinds[start + 1] !== 'empty' ? { ...columns, end: start } : { ...columns, start, end };
}
