import { getLocalDay } from '@/domain/dates';
import { createDefaultSettings } from '@/domain/settings';
import { createPageTables, writeChanges } from '@/storage/commit';
import { loadData } from '@/storage/load';

import { assertWritable } from './commit-changes';
import { showErrorToast } from './error-toast';
import { createInitialState, createSettingsState, type Toast } from './state';
import type { StoreContext } from './store-context';
import { deleteTemporaryFiles, deleteUnreferencedFiles } from './stored-files';

export interface AppActions {
  load(): Promise<void>;
  /** Blocks writes until the next load. */
  unload(): void;
  /** Removes every record and file, damaged ones included, and keeps the language. Resolves with false if nothing was removed. */
  deleteAllData(): Promise<boolean>;
  refreshToday(): void;
  showToast(toast: Toast): void;
  dismissToast(): void;
}

async function loadState(context: StoreContext): Promise<void> {
  const { services, store } = context;
  const data = await loadData(services.keyValueStore, createDefaultSettings(services.deviceLocale));
  if (!data) return store.setState({ loadStatus: 'newerFormat' });

  const { records, settings, skipReasons } = data;
  if (skipReasons.length > 0) console.warn(`Skipped while loading:\n${skipReasons.join('\n')}`);
  // A file may belong to a skipped record, or to a database that was lost, so it is deleted only after a complete load.
  if (data.hasSchemaVersion && skipReasons.length === 0) await deleteUnreferencedFiles(services.fileStore, records);
  // An interrupted import leaves its copies in the cache.
  await deleteTemporaryFiles(services.fileStore);

  context.pageTables = data.pageTables;
  // A toast's actions refer to the records that this load replaces.
  store.setState({
    loadStatus: 'ready',
    records,
    ...createSettingsState(settings),
    skippedCount: skipReasons.length,
    toast: null,
  });
}

async function clearStorage(context: StoreContext): Promise<void> {
  const { services, store } = context;
  assertWritable(store.getState());
  const settings = { ...createDefaultSettings(services.deviceLocale), language: store.getState().settings.language };
  await services.keyValueStore.clear();
  context.pageTables = createPageTables();
  store.setState({ ...createInitialState(settings), loadStatus: 'ready' });
  // This also restores schemaVersion, so the next launch deletes any file that remains. The data is gone even if it fails.
  await writeChanges(services.keyValueStore, context.pageTables, { settings }).catch((error) =>
    console.warn('Storing the language failed:', error),
  );
  await deleteUnreferencedFiles(services.fileStore, store.getState().records);
  await deleteTemporaryFiles(services.fileStore);
}

export function createAppActions(context: StoreContext): AppActions {
  const { store, storageLock } = context;
  return {
    async load() {
      try {
        await storageLock.runExclusive(() => loadState(context));
      } catch (error) {
        console.warn('Loading failed:', error);
        store.setState({ loadStatus: 'readFailed' });
      }
    },
    unload: () => store.setState({ loadStatus: 'loading' }),
    async deleteAllData() {
      try {
        await storageLock.runExclusive(() => clearStorage(context));
        return true;
      } catch (error) {
        await showErrorToast(context, error);
        return false;
      }
    },
    refreshToday: () => store.setState({ today: getLocalDay(new Date()) }),
    showToast: (toast) => store.setState({ toast }),
    dismissToast: () => store.setState({ toast: null }),
  };
}
