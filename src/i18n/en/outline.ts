import { MAX_MEMO_LENGTH, MAX_OUTLINE_LENGTH, MAX_OUTLINE_LINE_COUNT, MAX_TASK_TITLE_LENGTH } from '@/domain/limits';
import type { OutlineErrorCode, OutlineWarning, OutlineWarningCode } from '@/domain/outline/outline-types';
import { formatCount, formatNumber } from '@/i18n/numbers';

import { errors } from './common';

type Subjects = OutlineWarning['subjects'];

export const MAX_LISTED_SUBJECT_COUNT = 5;

/** Returns "line 3", or "lines 1, 2, 3, 4, 5 and 7 more". */
function formatSubjects(noun: string, subjects: Subjects): string {
  const names = subjects
    .slice(0, MAX_LISTED_SUBJECT_COUNT)
    .map((subject) => (typeof subject === 'string' ? `“${subject}”` : subject));
  const otherCount = subjects.length - names.length;
  const list = otherCount > 0 ? `${names.join(', ')} and ${formatNumber(otherCount)} more` : names.join(', ');
  return `${noun}${subjects.length > 1 ? 's' : ''} ${list}`;
}

const errorMessages: Record<OutlineErrorCode, string> = {
  unreadableDate: 'This is not a date. Write it like 2026-06-01.',
  ambiguousDate: 'The day and month could be either way round. Put the year first, like 2026-06-01.',
  missingYear: 'This date needs a four-digit year, like 2026-06-01.',
  impossibleDate: 'This date does not exist.',
  dateOutOfRange: errors.dateOutOfRange,
  endBeforeStart: 'The end is before the start. If the task runs into the next year, write both years.',
  unknownStatus: 'This is not a status. Use Not Started, In Progress or Completed.',
  missingTitle: 'This row has a date but no title.',
  titleTooLong: `Shorten this title to ${formatNumber(MAX_TASK_TITLE_LENGTH)} characters or fewer.`,
  memoTooLong: `Shorten this task’s memo to ${formatNumber(MAX_MEMO_LENGTH)} characters or fewer.`,
  unmatchedQuote: 'A quotation mark is not closed. Close it or remove it.',
};

const warningMessages: Record<OutlineWarningCode, (subjects: Subjects) => string> = {
  ignoredLines: (lines) => `Not added: ${formatSubjects('line', lines)}.`,
  ignoredColumns: (columns) => `Not used: ${formatSubjects('column', columns)}.`,
  startDatesOnly: ([column]) => `Column ${column} is read as start dates. A header row can change that.`,
  endDatesOnly: ([column]) => `Column ${column} is read as end dates. A header row can change that.`,
  wrongWeekdays: (lines) => `The weekday does not match the date on ${formatSubjects('line', lines)}.`,
  flattenedLines: (lines) => `Deeper levels become subtasks: ${formatSubjects('line', lines)}.`,
  datesInTitles: (lines) =>
    `Dates stay in the title on ${formatSubjects('line', lines)}. To set dates, paste them in their own columns.`,
  derivedStatuses: (lines) => `A parent’s status follows its subtasks: ${formatSubjects('line', lines)}.`,
};

export const outline = {
  title: 'Paste outline',
  input: 'Outline',
  example: 'Design\n    Measure the room\n    Sketch layouts\nInstallation\n    Fit the cabinets',
  preview: 'Preview',
  summary: (parentCount: number, subtaskCount: number) =>
    subtaskCount === 0
      ? formatCount(parentCount, 'task')
      : `${formatCount(parentCount, 'parent task')}, ${formatCount(subtaskCount, 'subtask')}`,
  noteHelpTitle: 'From a note',
  noteHelp: 'One task per line. Indent a line, or number it 1.1, to make it a subtask. [x] marks it Completed.',
  sheetHelpTitle: 'From a spreadsheet',
  sheetHelp: 'Copy rows with a title, or a parent and a subtask, then start, end and status. A header row is optional.',
  errorCount: (count: number) => `Fix ${formatCount(count, 'problem')} to continue`,
  chooseDate: 'Choose a date to continue',
  dateQuestion: (cell: string) => `Which date is “${cell}”?`,
  dateQuestionHelp: 'The other dates follow your choice.',
  resolvedRange: (range: string) => `All tasks: ${range}`,
  captionFound: (lineNumber: number) => `Line ${lineNumber} looks like the title of the sheet.`,
  includeCaption: 'Add it as a task',
  errorLocation: (lineNumber: number, value: string) => `Line ${lineNumber}: ${value}`,
  selectErrorHint: 'Selects this text in the outline',
  errors: errorMessages,
  warnings: warningMessages,
  limits: {
    length: `Paste up to ${formatNumber(MAX_OUTLINE_LENGTH)} characters at a time.`,
    lineCount: `Paste up to ${formatNumber(MAX_OUTLINE_LINE_COUNT)} lines at a time.`,
  },
  subtaskLabel: (description: string) => `Subtask, ${description}`,
  submit: (count: number) => (count === 0 ? 'Add tasks' : `Add ${formatCount(count, 'task')}`),
  added: (count: number) => `${formatCount(count, 'task')} added`,
};
