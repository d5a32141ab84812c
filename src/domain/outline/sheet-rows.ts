import Papa from 'papaparse';

import { normalizeLine } from '@/domain/text';

import { isDateText, parseDateText } from './date-text';
import { parseColumnName, parseStatusText } from './keywords';
import { startsWithListMarker } from './note-markers';
import type { OutlineError } from './outline-types';

export interface SheetRow {
  /** The row's first line. A quoted cell can span several. */
  lineNumber: number;
  /** As pasted, with indentation and line breaks. */
  rawCells: readonly string[];
  /** Each as one trimmed line. */
  cells: readonly string[];
}

/** The header is searched for among this many rows that are not empty. */
export const MAX_HEADER_ROW_COUNT = 20;

/** CSV files and Markdown tables. These also occur in titles, so they need more evidence than a tab. */
const OTHER_DELIMITERS = [',', ';', '|'];
/** Google Sheets copies a cell such as `"Big" launch` without quoting it. */
const CELL_WITH_LEADING_QUOTATION = /(^|\t)("[^"\t\n]+" *[^"\s,;|][^\t\n]*)/gm;
const MARKDOWN_TABLE_RULE = /^(?::?-{3,}:?)?$/;

/** Returns an empty string if the sheet has no such column or the row ends before it. */
export function getCell(row: SheetRow, column: number | undefined): string {
  return column === undefined ? '' : (row.cells[column] ?? '');
}

/** Counts the distinct kinds of column that `cells` names. A row with a date is never a header. */
export function countColumnNames(cells: readonly string[]): number {
  const filledCells = cells.filter(Boolean);
  return filledCells.some(isDateText) ? 0 : new Set(filledCells.flatMap((cell) => parseColumnName(cell) ?? [])).size;
}

/** A list item with a tab in it, as Word pastes them, is a row only if a date or status follows. */
function isTabSeparatedRow(line: string): boolean {
  const [, ...otherCells] = line.trim().split(/\t+/).map(normalizeLine);
  if (!startsWithListMarker(line)) return otherCells.length > 0;
  return otherCells.some((cell) => isDateText(cell) || parseStatusText(cell) !== undefined);
}

/** True if one of `lines` is a header above rows of several cells, or if each has at least three cells and one of those is a date. */
function isTableWithDelimiter(lines: readonly string[], delimiter: string): boolean {
  const rows = lines.map((line) => line.replaceAll('"', '').split(delimiter));
  const headerIndex = rows.findIndex((cells) => countColumnNames(cells) > 1);
  if (headerIndex !== -1) {
    const bodyRows = rows.slice(headerIndex + 1);
    return bodyRows.filter((cells) => cells.length > 1).length > bodyRows.length / 2;
  }
  return rows.every((cells) => cells.length > 2) && rows.flat().some((cell) => parseDateText(cell).date);
}

/** Returns null if the text is a note. */
export function detectDelimiter(lines: readonly string[]): string | null {
  const filledLines = lines.filter((line) => line.trim() !== '');
  if (filledLines.some(isTabSeparatedRow)) return '\t';
  const firstLines = filledLines.slice(0, MAX_HEADER_ROW_COUNT);
  return OTHER_DELIMITERS.find((delimiter) => isTableWithDelimiter(firstLines, delimiter)) ?? null;
}

function quoteCell(_match: string, separator: string, cell: string): string {
  return `${separator}"${cell.replaceAll('"', '""')}"`;
}

/** Returns the rows that are not empty, up to the first row with an unmatched quotation mark. */
export function splitRows(lines: readonly string[], delimiter: string): { rows: SheetRow[]; errors: OutlineError[] } {
  const text = lines.join('\n');
  const quotedText = delimiter === '\t' ? text.replace(CELL_WITH_LEADING_QUOTATION, quoteCell) : text;
  const { data, errors } = Papa.parse<string[]>(quotedText, { delimiter, newline: '\n' });

  const rows: SheetRow[] = [];
  let lineNumber = 1;
  for (const rawCells of data.slice(0, errors[0]?.row)) {
    const cells = rawCells.map(normalizeLine);
    if (!cells.every((cell) => MARKDOWN_TABLE_RULE.test(cell))) rows.push({ lineNumber, rawCells, cells });
    lineNumber += rawCells.join('').split('\n').length;
  }
  if (errors.length === 0) return { rows, errors: [] };
  return { rows, errors: [{ code: 'unmatchedQuote', lineNumber, value: normalizeLine(lines[lineNumber - 1] ?? '') }] };
}

function countLeadingEmptyCells(row: SheetRow): number {
  return row.cells.findIndex((cell) => cell !== '');
}

/**
 * In a typed list, a tab that indents a title also pushes its dates one column to the right. If a title shares a column
 * with a date, this moves the leading tabs of every row into its first cell, where they count as indentation.
 */
export function alignIndentedRows(rows: readonly SheetRow[]): readonly SheetRow[] {
  const firstDateColumn = Math.min(...rows.map((row) => row.cells.findIndex(isDateText)).filter((index) => index > 0));
  const hasTitleAmongDates = rows.some((row) => {
    const column = countLeadingEmptyCells(row);
    return column >= firstDateColumn && !isDateText(row.cells[column] ?? '');
  });
  if (!hasTitleAmongDates) return rows;
  return rows.map((row) => {
    const column = countLeadingEmptyCells(row);
    const rawCells = [row.rawCells.slice(0, column + 1).join('\t'), ...row.rawCells.slice(column + 1)];
    return { ...row, rawCells, cells: row.cells.slice(column) };
  });
}
