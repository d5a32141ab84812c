import { RuleError } from '@/domain/rule-error';
import type { Dictionary } from '@/i18n/dictionaries';
import { isDiskFullError } from '@/storage/disk-space';

import type { StoreContext } from './store-context';

async function getErrorCode({ services }: StoreContext, error: unknown): Promise<keyof Dictionary['errors']> {
  if (error instanceof RuleError) return error.code;
  return (await isDiskFullError(error, services.fileStore)) ? 'diskFull' : 'writeFailed';
}

/** Tells the user why a change was not saved, and logs the causes that the message does not name. */
export async function showErrorToast(context: StoreContext, error: unknown): Promise<void> {
  const code = await getErrorCode(context, error);
  if (code === 'writeFailed' || code === 'invalidChange') console.warn('Commit failed:', error);
  context.services.haptics.play('error');
  context.store.setState({ toast: { message: (strings) => strings.errors[code], isError: true } });
}
