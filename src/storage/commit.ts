import type { ChangeSet } from '@/domain/change-set';
import type { KeyValueStore } from '@/services/key-value-store';

import { type CollectionName, getPageKey, SCHEMA_VERSION, SCHEMA_VERSION_KEY, SETTINGS_KEY } from './format';
import { createPageTable, type PageTable, planPageWrites, serializePage, setPage } from './pages';

export type PageTables = Record<CollectionName, PageTable>;

const COLLECTION_NAMES: CollectionName[] = ['projects', 'tasks', 'attachments'];

export function createPageTables(): PageTables {
  return { projects: createPageTable(), tasks: createPageTable(), attachments: createPageTable() };
}

/** Writes the changed pages in one transaction. `pageTables` is updated only if the write succeeds. */
export async function writeChanges(
  keyValueStore: KeyValueStore,
  pageTables: PageTables,
  changes: ChangeSet,
): Promise<void> {
  const pageWrites = COLLECTION_NAMES.flatMap((name) =>
    [...planPageWrites(pageTables[name], changes[name])].map(([pageIndex, entries]) => ({ name, pageIndex, entries })),
  );
  if (pageWrites.length === 0 && !changes.settings) return;

  const values: Record<string, string> = { [SCHEMA_VERSION_KEY]: JSON.stringify(SCHEMA_VERSION) };
  if (changes.settings) values[SETTINGS_KEY] = JSON.stringify(changes.settings);
  for (const { name, pageIndex, entries } of pageWrites) values[getPageKey(name, pageIndex)] = serializePage(entries);
  await keyValueStore.setMany(values);

  for (const { name, pageIndex, entries } of pageWrites) setPage(pageTables[name], pageIndex, entries);
}
