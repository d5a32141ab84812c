import type { TaskFields } from '@/domain/schemas';

/** One task that the text describes. */
export interface OutlineEntry {
  /** Starts at 1. */
  lineNumber: number;
  /** 0 for a parent task. Every greater depth becomes a subtask of the preceding entry of depth 0. */
  depth: number;
  fields: TaskFields;
}

export type DateErrorCode = 'unreadableDate' | 'ambiguousDate' | 'missingYear' | 'impossibleDate' | 'dateOutOfRange';

export type OutlineErrorCode =
  | DateErrorCode
  | 'endBeforeStart'
  | 'unknownStatus'
  | 'missingTitle'
  | 'titleTooLong'
  | 'memoTooLong'
  | 'unmatchedQuote';

/** Nothing is added while the text has an error. */
export interface OutlineError {
  code: OutlineErrorCode;
  lineNumber: number;
  /** The text that the user has to find and correct. */
  value: string;
}

export type OutlineWarningCode =
  | 'ignoredLines'
  | 'ignoredColumns'
  | 'startDatesOnly'
  | 'endDatesOnly'
  | 'flattenedLines'
  | 'datesInTitles'
  | 'derivedStatuses';

/** Tells the user that part of the text is left out, or is read in a way that they may not expect. */
export interface OutlineWarning {
  code: OutlineWarningCode;
  /** Line numbers, or the names or numbers of columns. */
  subjects: readonly (string | number)[];
}

export interface Outline {
  entries: OutlineEntry[];
  errors: OutlineError[];
  warnings: OutlineWarning[];
}

/** Returns no warning if `subjects` is empty. */
export function createWarnings(code: OutlineWarningCode, subjects: OutlineWarning['subjects']): OutlineWarning[] {
  return subjects.length > 0 ? [{ code, subjects }] : [];
}

export function listLineNumbers(lines: readonly { lineNumber: number }[]): number[] {
  return [...new Set(lines.map((line) => line.lineNumber))];
}
