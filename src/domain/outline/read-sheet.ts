import { splitDateRange } from './date-text';
import { resolveDates } from './incomplete-dates';
import { hasNoValue, parseStatusText } from './keywords';
import type {
  DateChoice,
  Outline,
  OutlineError,
  OutlineErrorCode,
  OutlineOptions,
  OutlineWarning,
} from './outline-types';
import type { DateCells, RowDates } from './row-dates';
import { startsWithCaption } from './sheet-caption';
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
import { createLineWarnings, createWarnings } from './warnings';

type ParsedRow = TaskRow & { errors: OutlineError[]; hasWrongWeekday: boolean };

/** A dash in the subtask column means that the row has no subtask. */
const DASH_ONLY = /^[-–—―－]$/;

function clearNoValueCells([start, end]: DateCells): DateCells {
  return [hasNoValue(start) ? '' : start, hasNoValue(end) ? '' : end];
}

/** A range such as "4/1〜4/10" gives both dates, if the row's other date cell is empty. */
function getDateCells(row: SheetRow, columns: SheetColumns): DateCells {
  const [start, end] = clearNoValueCells([getCell(row, columns.start), getCell(row, columns.end)]);
  const range = start === '' || end === '' ? splitDateRange(start || end) : null;
  return range ? clearNoValueCells(range) : [start, end];
}

/** A cell with an error is read as empty, so that the preview can still show its row. */
function parseRow(row: SheetRow, columns: SheetColumns, dates: RowDates): ParsedRow {
  const errors: OutlineError[] = [];
  function addError(code: OutlineErrorCode, value: string): void {
    errors.push({ code, lineNumber: row.lineNumber, value });
  }

  const [startDate = null, endDate = null] = getDateCells(row, columns).map((cell, index) => {
    const result = dates[index];
    if (result?.error) addError(result.error, cell);
    return result?.date;
  });
  const statusCell = getCell(row, columns.status);
  const status = hasNoValue(statusCell) ? 'notStarted' : parseStatusText(statusCell);
  if (!status) addError('unknownStatus', statusCell);
  const memo = columns.memo === undefined ? '' : (row.rawCells[columns.memo] ?? '').trim();

  const titles = listTitleColumns(columns).map((column) => getCell(row, column).replace(DASH_ONLY, ''));
  if (!titles.some(Boolean) && (startDate ?? endDate) !== null) addError('missingTitle', row.cells.join(' ').trim());
  const values = { startDate, endDate, status: status ?? 'notStarted', memo };
  return {
    ...row,
    titles,
    values,
    errors,
    hasWrongWeekday: dates.some((result) => result?.hasWrongWeekday),
  };
}

/** Names each column that has values but no role, by its header or else by its number. */
function listIgnoredColumns(rows: readonly SheetRow[], columns: SheetColumns, header?: SheetRow): (string | number)[] {
  const usedColumns = Object.values(columns);
  return listColumnValues(rows).flatMap((values, index) =>
    values.length === 0 || usedColumns.includes(index) ? [] : header?.cells[index] || index + 1,
  );
}

/** Without a header, nothing says whether a single date column holds start or end dates. */
function createSingleDateWarnings({ start, end }: SheetColumns, dateCells: readonly DateCells[]): OutlineWarning[] {
  const hasStartDates = dateCells.some(([startCell]) => startCell !== '');
  const hasEndDates = dateCells.some(([, endCell]) => endCell !== '');
  if (start !== undefined && !hasEndDates) return createWarnings('startDatesOnly', [start + 1]);
  if (end !== undefined && !hasStartDates) return createWarnings('endDatesOnly', [end + 1]);
  return [];
}

function isBodyRow(row: SheetRow, header: SheetRow): boolean {
  const repeatsHeader = header.cells.every((cell, index) => cell === getCell(row, index));
  return row.lineNumber > header.lineNumber && !repeatsHeader;
}

function readRows(rows: readonly SheetRow[], header: SheetRow | undefined, dateChoice?: DateChoice): Outline {
  const bodyRows = header ? rows.filter((row) => isBodyRow(row, header)) : alignIndentedRows(rows);
  const columns = header ? mapHeaderColumns(header, bodyRows) : inferColumns(bodyRows);
  const dateCells = bodyRows.map((row) => getDateCells(row, columns));
  const { dates, question } = resolveDates(dateCells, dateChoice);

  const parsedRows = bodyRows.map((row, index) => parseRow(row, columns, dates[index] ?? []));
  const taskRows = parsedRows.filter((row) => row.titles.some(Boolean));
  const errors = parsedRows.flatMap((row) => row.errors);
  const usedLineNumbers = new Set([...taskRows, ...errors].map((item) => item.lineNumber));
  const ignoredRows = rows.filter((row) => row !== header && !usedLineNumbers.has(row.lineNumber));
  const wrongWeekdayRows = taskRows.filter((row) => row.hasWrongWeekday);
  return {
    entries: nestRows(taskRows, columns),
    errors,
    warnings: [
      ...createLineWarnings('ignoredLines', ignoredRows),
      ...createWarnings('ignoredColumns', listIgnoredColumns(bodyRows, columns, header)),
      ...(header ? [] : createSingleDateWarnings(columns, dateCells)),
      ...createLineWarnings('wrongWeekdays', wrongWeekdayRows),
    ],
    dateQuestion: question,
  };
}

/** Reads rows whose cells are separated by `delimiter`. */
export function readSheet(lines: readonly string[], delimiter: string, options: OutlineOptions): Outline {
  const { rows, errors: quoteErrors } = splitRows(lines, delimiter);
  const header = findHeaderRow(rows);
  const fullOutline = readRows(rows, header, options.dateChoice);
  const caption = !header && startsWithCaption(rows, fullOutline.entries) ? rows[0] : undefined;
  const skipsCaption = caption !== undefined && !options.includesCaption;
  const outline = skipsCaption ? readRows(rows.slice(1), header, options.dateChoice) : fullOutline;
  return { ...outline, errors: [...outline.errors, ...quoteErrors], captionLineNumber: caption?.lineNumber };
}
