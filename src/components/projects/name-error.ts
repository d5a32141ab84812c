import { MAX_PROJECT_NAME_LENGTH } from '@/domain/limits';
import type { FieldErrorCode } from '@/domain/schemas';
import type { Dictionary } from '@/i18n/dictionaries';

export function translateNameError(code: FieldErrorCode | undefined, strings: Dictionary): string | undefined {
  return (
    code && (code === 'required' ? strings.projects.nameRequired : strings.common.tooLong(MAX_PROJECT_NAME_LENGTH))
  );
}
