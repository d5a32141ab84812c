import { applyChanges, type ChangeSet, listOldItems, type RuleContext } from '@/domain/change-set';
import { addImpliedChanges } from '@/domain/implied-changes';
import type { Records } from '@/domain/records';
import { assertValidRecords, assertValidReferences } from '@/domain/validation';
import { writeChanges } from '@/storage/commit';

import { showErrorToast } from './error-toast';
import { type AppState, createSettingsState } from './state';
import type { StoreContext } from './store-context';
import { deleteFiles } from './stored-files';

/** Runs inside the storage lock, so `state` includes every earlier action. It may throw a RuleError. */
export type Rule = (state: AppState, ruleContext: RuleContext) => ChangeSet;

export interface Commit {
  changes: ChangeSet;
  previousRecords: Records;
  records: Records;
}

/** Data that was not loaded, or that a newer release wrote, must not be changed. */
export function assertWritable({ loadStatus }: AppState): void {
  if (loadStatus !== 'ready') throw new Error(`Cannot write while loadStatus is ${loadStatus}`);
}

async function runTransaction({ services, store, pageTables }: StoreContext, rule: Rule): Promise<Commit> {
  const state = store.getState();
  assertWritable(state);

  const timestamp = new Date().toISOString();
  const ruleChanges = rule(state, { timestamp, generateId: services.generateId });
  const changes = addImpliedChanges(state.records, state.settings, ruleChanges, timestamp);
  assertValidRecords(changes);
  const records = applyChanges(state.records, changes);
  assertValidReferences(state.records, changes, records);

  await writeChanges(services.keyValueStore, pageTables, changes);

  store.setState(({ toast }) => ({
    records,
    ...createSettingsState(changes.settings ?? state.settings),
    toast: toast?.actions && records.tasks !== state.records.tasks ? null : toast,
  }));
  return { changes, previousRecords: state.records, records };
}

/**
 * The only way to change stored data: validates the result of `rule`, writes it, updates the store and then deletes the
 * files of removed attachments. On failure it shows the cause, keeps the previous state and resolves with null.
 */
export function commitChanges(context: StoreContext, rule: Rule): Promise<Commit | null> {
  return context.storageLock.runExclusive(async () => {
    try {
      const commit = await runTransaction(context, rule);
      const removeIds = commit.changes.attachments?.removeIds;
      const removedAttachments = listOldItems(commit.previousRecords.attachments, { removeIds });
      await deleteFiles(
        context.services.fileStore,
        removedAttachments.map((attachment) => attachment.localUri),
      );
      return commit;
    } catch (error) {
      await showErrorToast(context, error);
      return null;
    }
  });
}
