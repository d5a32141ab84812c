import { formatNumber } from '@/i18n/numbers';

export const common = {
  add: 'Add',
  back: 'Back',
  cancel: 'Cancel',
  clear: 'Clear',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  retry: 'Retry',
  save: 'Save',
  undo: 'Undo',
  today: 'Today',
  overdue: 'Overdue',
  noDates: 'No dates',
  /** Joins the parts of an accessibility label, and omits the empty ones. */
  joinDetails: (details: readonly (string | false | null | undefined)[]) => details.filter(Boolean).join(', '),
  menuFor: (name: string) => `Menu for ${name}`,
  characterCount: (count: number, maxCount: number) => `${formatNumber(count)} / ${formatNumber(maxCount)}`,
  tooLong: (maxCount: number) => `Use ${formatNumber(maxCount)} characters or fewer.`,
  unsavedTitle: 'Save your changes?',
  unsavedMessage: 'Your changes will be lost if you leave without saving.',
  discard: 'Discard',
  keepEditing: 'Keep editing',
};

export const statuses = { notStarted: 'Not Started', inProgress: 'In Progress', completed: 'Completed' };

export const errors = {
  diskFull: 'Not enough storage space',
  writeFailed: 'The change could not be saved. Please try again.',
  invalidChange: 'That change is not possible. Nothing was saved.',
  recordNotFound: 'This item no longer exists.',
  dateOutOfRange: 'Dates must be between Jan 1, 1900 and Dec 31, 2100.',
  endBeforeStart: 'End date must be on or after start date.',
};

export const startup = {
  readFailedTitle: 'Your data could not be opened',
  readFailedMessage: 'Nothing has been changed or deleted.\nPlease try again.',
  newerFormatTitle: 'Update Nidan to continue',
  newerFormatMessage: 'Your data was saved by a newer version of the app. It is safe and unchanged.',
  crashTitle: 'Something went wrong',
  crashMessage: 'Everything you saved is still on this device.',
};
