import { MAX_OUTLINE_LENGTH, MAX_OUTLINE_LINE_COUNT } from '@/domain/limits';
import { findFieldErrors, taskFieldsSchema } from '@/domain/schemas';
import { deriveParentStatus } from '@/domain/status';
import { countCharacters } from '@/domain/text';

import { containsDate } from './date-text';
import { groupEntries } from './outline-tasks';
import {
  createWarnings,
  listLineNumbers,
  type Outline,
  type OutlineEntry,
  type OutlineError,
  type OutlineErrorCode,
} from './outline-types';
import { readNote } from './read-note';
import { readSheet } from './read-sheet';
import { detectDelimiter } from './sheet-rows';

export interface ParsedOutline extends Outline {
  /** If set, the text was not read. */
  exceededLimit?: 'length' | 'lineCount';
}

const LINE_BREAKS = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/g;
/** Zero-width spaces, direction marks, the byte order mark and control characters other than whitespace. */
const INVISIBLE_CHARACTERS = /[\u0000-\u0008\u000E-\u001F\u200B\u200E\u200F\u2060\uFEFF]/g;
const NO_BREAK_SPACES = /[\u00A0\u202F]/g;
const CODE_FENCES = /^```\w*$/gm;
const EMPTY_OUTLINE: Outline = { entries: [], errors: [], warnings: [] };

function validateEntry({ lineNumber, fields }: OutlineEntry): OutlineError[] {
  const fieldErrors = findFieldErrors(taskFieldsSchema, fields);
  const codes: OutlineErrorCode[] = [];
  if (fieldErrors?.title) codes.push('titleTooLong');
  if (fieldErrors?.endDate) codes.push('endBeforeStart');
  if (fieldErrors?.memo) codes.push('memoTooLong');
  return codes.map((code) => ({ code, lineNumber, value: fields.title }));
}

/** Lists the parents that the text marks as started or Completed, but whose subtasks give another status. */
function listParentsWithDerivedStatus(entries: readonly OutlineEntry[]): OutlineEntry[] {
  return groupEntries(entries).flatMap(({ parent, subtasks }) => {
    if (subtasks.length === 0 || parent.fields.status === 'notStarted') return [];
    return deriveParentStatus(subtasks.map(({ fields }) => fields.status)) === parent.fields.status ? [] : parent;
  });
}

/** Reads a note or spreadsheet rows. It never throws: whatever it cannot read is in `errors` or `warnings`. */
export function parseOutline(text: string): ParsedOutline {
  if (countCharacters(text) > MAX_OUTLINE_LENGTH) return { ...EMPTY_OUTLINE, exceededLimit: 'length' };
  const lines = text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(NO_BREAK_SPACES, ' ')
    .replace(CODE_FENCES, '')
    .split(LINE_BREAKS);
  const filledLineCount = lines.filter((line) => line.trim() !== '').length;
  if (filledLineCount > MAX_OUTLINE_LINE_COUNT) return { ...EMPTY_OUTLINE, exceededLimit: 'lineCount' };

  const delimiter = detectDelimiter(lines);
  const { entries, errors, warnings } = delimiter === null ? readNote(lines) : readSheet(lines, delimiter);
  const undatedEntries = entries.filter(({ fields }) => fields.startDate === null && fields.endDate === null);
  return {
    entries,
    errors: [...errors, ...entries.flatMap(validateEntry)].sort((left, right) => left.lineNumber - right.lineNumber),
    warnings: [
      ...warnings,
      ...createWarnings('flattenedLines', listLineNumbers(entries.filter((entry) => entry.depth > 1))),
      ...createWarnings(
        'datesInTitles',
        listLineNumbers(undatedEntries.filter(({ fields }) => containsDate(fields.title))),
      ),
      ...createWarnings('derivedStatuses', listLineNumbers(listParentsWithDerivedStatus(entries))),
    ],
  };
}

export function canAddOutline({ entries, errors }: Outline): boolean {
  return entries.length > 0 && errors.length === 0;
}

export interface TextRange {
  start: number;
  end: number;
}

/** Returns the UTF-16 offsets in `text` of the error's value, or the start of its line if the value is not found there. */
export function findErrorRange(text: string, { lineNumber, value }: OutlineError): TextRange {
  const lineBreaks = [...text.matchAll(LINE_BREAKS)];
  const previousBreak = lineBreaks[lineNumber - 2];
  const lineStart = previousBreak ? previousBreak.index + previousBreak[0].length : 0;
  const valueIndex = text.slice(lineStart, lineBreaks[lineNumber - 1]?.index).indexOf(value);
  if (valueIndex === -1) return { start: lineStart, end: lineStart };
  return { start: lineStart + valueIndex, end: lineStart + valueIndex + value.length };
}
