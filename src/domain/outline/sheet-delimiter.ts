import { normalizeLine } from '@/domain/text';

import { isDateText, parseDateText } from './date-text';
import { parseStatusText } from './keywords';
import { removeListMarker } from './note-markers';
import { countColumnNames, MAX_HEADER_ROW_COUNT } from './sheet-columns';

/** CSV files and Markdown tables. These also occur in titles, so they need more evidence than a tab. */
const OTHER_DELIMITERS = [',', ';', '|'];

/** Word and Apple Notes put a tab after a bullet, so a list item is a row only if a date or status follows its title. */
function isTabSeparatedRow(line: string): boolean {
  const trimmedLine = line.trim();
  const lineWithoutMarker = removeListMarker(trimmedLine);
  const [, ...otherCells] = lineWithoutMarker.split(/\t+/).map(normalizeLine);
  if (lineWithoutMarker === trimmedLine) return otherCells.length > 0;
  return otherCells.some((cell) => isDateText(cell) || parseStatusText(cell) !== undefined);
}

/**
 * True if one of `lines` is a header above rows of several cells. Without a header, every line other than a caption needs
 * three cells, and one cell must be a complete date.
 */
function isTableWithDelimiter(lines: readonly string[], delimiter: string): boolean {
  const rows = lines.map((line) => line.replaceAll('"', '').split(delimiter));
  const headerIndex = rows.findIndex((cells) => countColumnNames(cells) > 1);
  if (headerIndex !== -1) {
    const bodyRows = rows.slice(headerIndex + 1);
    return bodyRows.filter((cells) => cells.length > 1).length > bodyRows.length / 2;
  }
  const bodyRows = rows[0]?.length === 1 ? rows.slice(1) : rows;
  return bodyRows.every((cells) => cells.length > 2) && bodyRows.flat().some((cell) => parseDateText(cell).date);
}

/** Returns null if the text is a note. */
export function detectDelimiter(lines: readonly string[]): string | null {
  const filledLines = lines.filter((line) => line.trim() !== '');
  if (filledLines.some(isTabSeparatedRow)) return '\t';
  const firstLines = filledLines.slice(0, MAX_HEADER_ROW_COUNT);
  return OTHER_DELIMITERS.find((delimiter) => isTableWithDelimiter(firstLines, delimiter)) ?? null;
}
