import { parseDateText } from './date-text';
import { hasNoValue, parseStatusText } from './keywords';
import {
  createWarnings,
  listLineNumbers,
  type Outline,
  type OutlineError,
  type OutlineErrorCode,
  type OutlineWarning,
} from './outline-types';
import {
  findHeaderRow,
  inferColumns,
  listColumnValues,
  listTitleColumns,
  mapHeaderColumns,
  type SheetColumns,
} from './sheet-columns';
import { nestRows, type TaskRow } from './sheet-levels';
import { alignIndentedRows, getCell, type SheetRow, splitRows } from './sheet-rows';

/** A cell with an error is read as empty, so that the preview can still show its row. */
function readRow(row: SheetRow, columns: SheetColumns): TaskRow & { errors: OutlineError[] } {
  const errors: OutlineError[] = [];
  function addError(code: OutlineErrorCode, value: string): void {
    errors.push({ code, lineNumber: row.lineNumber, value });
  }

  function readDate(cell: string): string | null {
    if (hasNoValue(cell)) return null;
    const { date, error } = parseDateText(cell);
    if (error) addError(error, cell);
    return date ?? null;
  }

  const startDate = readDate(getCell(row, columns.start));
  const endDate = readDate(getCell(row, columns.end));
  const statusCell = getCell(row, columns.status);
  const status = hasNoValue(statusCell) ? 'notStarted' : parseStatusText(statusCell);
  if (!status) addError('unknownStatus', statusCell);
  const memo = columns.memo === undefined ? '' : (row.rawCells[columns.memo] ?? '').trim();

  // A dash in the subtask column means that the row has no subtask.
  const titles = listTitleColumns(columns).map((column) => getCell(row, column).replace(/^[-–—―－]$/, ''));
  if (!titles.some(Boolean) && (startDate ?? endDate) !== null) addError('missingTitle', row.cells.join(' ').trim());
  return { ...row, titles, values: { startDate, endDate, status: status ?? 'notStarted', memo }, errors };
}

/** Names each column that has values but no role, by its header or else by its number. */
function listIgnoredColumns(rows: readonly SheetRow[], columns: SheetColumns, header?: SheetRow): (string | number)[] {
  const usedColumns = Object.values(columns);
  return listColumnValues(rows).flatMap((values, index) =>
    values.length === 0 || usedColumns.includes(index) ? [] : header?.cells[index] || index + 1,
  );
}

/** Without a header, nothing says whether a single date column holds start or end dates. */
function createSingleDateWarnings({ start, end }: SheetColumns): OutlineWarning[] {
  if (start !== undefined && end === undefined) return createWarnings('startDatesOnly', [start + 1]);
  if (start === undefined && end !== undefined) return createWarnings('endDatesOnly', [end + 1]);
  return [];
}

function isBodyRow(row: SheetRow, header: SheetRow): boolean {
  const repeatsHeader = header.cells.every((cell, index) => cell === getCell(row, index));
  return row.lineNumber > header.lineNumber && !repeatsHeader;
}

/** Reads rows whose cells are separated by `delimiter`. */
export function readSheet(lines: readonly string[], delimiter: string): Outline {
  const { rows, errors: quoteErrors } = splitRows(lines, delimiter);
  const header = findHeaderRow(rows);
  const bodyRows = header ? rows.filter((row) => isBodyRow(row, header)) : alignIndentedRows(rows);
  const columns = header ? mapHeaderColumns(header, bodyRows) : inferColumns(bodyRows);

  const readRows = bodyRows.map((row) => readRow(row, columns));
  const taskRows = readRows.filter((row) => row.titles.some(Boolean));
  const errors = [...readRows.flatMap((row) => row.errors), ...quoteErrors];
  const usedLineNumbers = new Set(listLineNumbers([...taskRows, ...errors]));
  const ignoredRows = rows.filter((row) => row !== header && !usedLineNumbers.has(row.lineNumber));
  return {
    entries: nestRows(taskRows, columns),
    errors,
    warnings: [
      ...createWarnings('ignoredLines', listLineNumbers(ignoredRows)),
      ...createWarnings('ignoredColumns', listIgnoredColumns(bodyRows, columns, header)),
      ...(header ? [] : createSingleDateWarnings(columns)),
    ],
  };
}
