import Papa from 'papaparse';

import { normalizeLine } from '@/domain/text';

import { isDateText } from './date-text';
import type { OutlineError } from './outline-types';

export interface SheetRow {
  /** The row's first line. A quoted cell can span several. */
  lineNumber: number;
  /** As pasted, with indentation and line breaks. */
  rawCells: readonly string[];
  /** Each as one trimmed line. */
  cells: readonly string[];
}

/** Google Sheets copies a cell such as `"Big" launch` without quoting it. */
const CELL_WITH_LEADING_QUOTATION = /(^|\t)("[^"\t\n]+" *[^"\s,;|][^\t\n]*)/gm;
const EMPTY_OR_MARKDOWN_RULE = /^(?::?-{3,}:?)?$/;

/** Returns an empty string if the sheet has no such column or the row ends before it. */
export function getCell(row: SheetRow, column: number | undefined): string {
  return column === undefined ? '' : (row.cells[column] ?? '');
}

export function countFilledCells(row: SheetRow): number {
  return row.cells.filter(Boolean).length;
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
    if (!cells.every((cell) => EMPTY_OR_MARKDOWN_RULE.test(cell))) rows.push({ lineNumber, rawCells, cells });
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
