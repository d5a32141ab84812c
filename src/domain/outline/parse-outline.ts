import { MAX_OUTLINE_LENGTH, MAX_OUTLINE_LINE_COUNT } from '@/domain/limits';
import { findFieldErrors, taskFieldsSchema } from '@/domain/schemas';
import { deriveParentStatus } from '@/domain/status';
import { countCharacters } from '@/domain/text';

import { containsDate } from './date-text';
import { splitLines } from './outline-lines';
import { groupEntries } from './outline-tasks';
import type { Outline, OutlineEntry, OutlineError, OutlineErrorCode, OutlineOptions } from './outline-types';
import { readNote } from './read-note';
import { readSheet } from './read-sheet';
import { detectDelimiter } from './sheet-delimiter';
import { createLineWarnings } from './warnings';

export interface ParsedOutline extends Outline {
  /** If set, the text was not read. */
  exceededLimit?: 'length' | 'lineCount';
}

const EMPTY_OUTLINE: Outline = { entries: [], errors: [], warnings: [] };
const MARKDOWN_BOLD = /^\*\*([^*\s][^*]*)\*\*$/;
const MARKDOWN_LINK = /^\[([^[\]\s][^[\]]*)\]\((\w+:\/\/\S+)\)$/;

/** Notion copies a bold title as `**title**` and a page as `[title](address)`. The address moves to the memo. */
function unwrapMarkdownTitle(entry: OutlineEntry): OutlineEntry {
  const plainTitle = entry.fields.title.replace(MARKDOWN_BOLD, '$1');
  const [, title = plainTitle, address] = MARKDOWN_LINK.exec(plainTitle) ?? [];
  const memo = [entry.fields.memo, address].filter(Boolean).join('\n');
  return { ...entry, fields: { ...entry.fields, title: title.trim(), memo } };
}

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

function hasDateOnlyInTitle({ fields }: OutlineEntry): boolean {
  return fields.startDate === null && fields.endDate === null && containsDate(fields.title);
}

/** Reads a note or spreadsheet rows. It never throws: whatever it cannot read is in `errors` or `warnings`. */
export function parseOutline(text: string, options: OutlineOptions = {}): ParsedOutline {
  if (countCharacters(text) > MAX_OUTLINE_LENGTH) return { ...EMPTY_OUTLINE, exceededLimit: 'length' };
  const lines = splitLines(text);
  const filledLineCount = lines.filter((line) => line.trim() !== '').length;
  if (filledLineCount > MAX_OUTLINE_LINE_COUNT) return { ...EMPTY_OUTLINE, exceededLimit: 'lineCount' };

  const delimiter = detectDelimiter(lines);
  const outline = delimiter === null ? readNote(lines) : readSheet(lines, delimiter, options);
  const entries = outline.entries.map(unwrapMarkdownTitle);
  const errors = [...outline.errors, ...entries.flatMap(validateEntry)];
  const flattenedEntries = entries.filter((entry) => entry.depth > 1);
  return {
    ...outline,
    entries,
    errors: errors.sort((left, right) => left.lineNumber - right.lineNumber),
    warnings: [
      ...outline.warnings,
      ...createLineWarnings('flattenedLines', flattenedEntries),
      ...createLineWarnings('datesInTitles', entries.filter(hasDateOnlyInTitle)),
      ...createLineWarnings('derivedStatuses', listParentsWithDerivedStatus(entries)),
    ],
  };
}

export function canAddOutline({ entries, errors }: Outline): boolean {
  return entries.length > 0 && errors.length === 0;
}
