import { MAX_MEMO_LENGTH, MAX_TASK_TITLE_LENGTH } from '@/domain/limits';
import type { FieldErrors, TaskFields } from '@/domain/schemas';
import type { Dictionary } from '@/i18n/dictionaries';

interface TaskErrorMessages {
  title?: string;
  dates?: string;
  memo?: string;
}

export function translateTaskErrors(errors: FieldErrors<TaskFields> | null, strings: Dictionary): TaskErrorMessages {
  const dateError = errors?.startDate ?? errors?.endDate;
  return {
    title:
      errors?.title &&
      (errors.title === 'required' ? strings.tasks.titleRequired : strings.common.tooLong(MAX_TASK_TITLE_LENGTH)),
    dates:
      dateError && (dateError === 'endBeforeStart' ? strings.errors.endBeforeStart : strings.errors.dateOutOfRange),
    memo: errors?.memo && strings.common.tooLong(MAX_MEMO_LENGTH),
  };
}
