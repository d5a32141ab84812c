import type { EpochDay } from '@/domain/dates';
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
  | 'wrongWeekdays'
  | 'flattenedLines'
  | 'datesInTitles'
  | 'derivedStatuses';

/** Tells the user that part of the text is left out, or is read in a way that they may not expect. */
export interface OutlineWarning {
  code: OutlineWarningCode;
  /** Line numbers, or the names or numbers of columns. */
  subjects: readonly (string | number)[];
}

/** Asks which date `cell` means. The answer gives the year and the order of every incomplete date in the sheet. */
export interface DateQuestion {
  cell: string;
  /** As YYYY-MM-DD. */
  options: readonly string[];
  /** One of `options`, or null while the question is unanswered. */
  selectedDate: string | null;
}

export interface DateAnswer {
  /** The cell of the DateQuestion that was answered. */
  cell: string;
  /** As YYYY-MM-DD. */
  date: string;
}

export interface DateChoice {
  /** The years around it are offered. */
  today: EpochDay;
  /** It has no effect unless the current DateQuestion has its cell and offers its date. */
  answer: DateAnswer | null;
}

export interface OutlineOptions {
  /** Without it, an incomplete date is an error and there is no DateQuestion. */
  dateChoice?: DateChoice;
  /** True to read the caption of a sheet without a header as a task. */
  includesCaption?: boolean;
}

export interface Outline {
  entries: OutlineEntry[];
  errors: OutlineError[];
  warnings: OutlineWarning[];
  dateQuestion?: DateQuestion;
  /** Set if the first row of a sheet without a header appears to name the sheet. */
  captionLineNumber?: number;
}

/** True for the errors that the date question resolves. */
export function isIncompleteDateError(code: OutlineErrorCode | undefined): boolean {
  return code === 'missingYear' || code === 'ambiguousDate';
}
