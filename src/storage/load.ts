import type { z } from 'zod';

import { applyChanges } from '@/domain/change-set';
import { EMPTY_RECORDS, type Records } from '@/domain/records';
import { attachmentSchema, projectSchema, type Settings, taskSchema } from '@/domain/schemas';
import { parseSettings } from '@/domain/settings';
import { describeIssues, hasValidTaskReferences } from '@/domain/validation';
import type { KeyValueStore } from '@/services/key-value-store';

import type { PageTables } from './commit';
import {
  type CollectionName,
  parseJson,
  parsePageIndex,
  SCHEMA_VERSION,
  SCHEMA_VERSION_KEY,
  SETTINGS_KEY,
} from './format';
import { createPageTable, type PageEntry, type PageTable, setPage } from './pages';

/** Each key is one SQL variable, and older Android versions allow 999. */
const READ_BATCH_SIZE = 500;

interface LoadedData {
  records: Records;
  settings: Settings;
  pageTables: PageTables;
  /** One line for each skipped record or page, without user text. */
  skipReasons: string[];
  hasSchemaVersion: boolean;
}

type StoredValues = Record<string, string | null>;

interface StoredRecord {
  id: string;
  createdAt: string;
  updatedAt?: string;
}

async function readAllValues(keyValueStore: KeyValueStore): Promise<StoredValues> {
  const keys = await keyValueStore.getAllKeys();
  const values: StoredValues = {};
  for (let offset = 0; offset < keys.length; offset += READ_BATCH_SIZE) {
    Object.assign(values, await keyValueStore.getMany(keys.slice(offset, offset + READ_BATCH_SIZE)));
  }
  return values;
}

function listPages(values: StoredValues, collectionName: CollectionName): { key: string; pageIndex: number }[] {
  return Object.keys(values)
    .flatMap((key) => {
      const pageIndex = parsePageIndex(collectionName, key);
      return pageIndex === null ? [] : { key, pageIndex };
    })
    .sort((left, right) => left.pageIndex - right.pageIndex);
}

function getUpdateTime(record: StoredRecord): number {
  return Date.parse(record.updatedAt ?? record.createdAt);
}

function parseCollection<Item extends StoredRecord>(
  values: StoredValues,
  collectionName: CollectionName,
  schema: z.ZodType<Item>,
  skipReasons: string[],
): { items: Map<string, Item>; table: PageTable } {
  const items = new Map<string, Item>();
  const table = createPageTable();

  function parseEntry(key: string, value: unknown, entryIndex: number): PageEntry {
    const { data: item, error } = schema.safeParse(value);
    if (error) {
      skipReasons.push(`${key}[${entryIndex}] fails its schema (${describeIssues(error)})`);
      return { id: null, value };
    }
    const duplicate = items.get(item.id);
    if (!duplicate || getUpdateTime(item) > getUpdateTime(duplicate)) items.set(item.id, item);
    return { id: item.id, value };
  }

  for (const { key, pageIndex } of listPages(values, collectionName)) {
    const page = parseJson(values[key]);
    if (Array.isArray(page)) {
      const entries = page.map((value, entryIndex) => parseEntry(key, value, entryIndex));
      setPage(table, pageIndex, entries);
    } else {
      skipReasons.push(`${key} is not a JSON array`);
      // No new page may take this index.
      table.nextPageIndex = pageIndex + 1;
    }
  }
  return { items, table };
}

function removeDanglingItems<Item>(
  items: Map<string, Item>,
  hasValidReferences: (item: Item) => boolean,
  skipReasons: string[],
): void {
  for (const [id, item] of items) {
    if (hasValidReferences(item)) continue;
    items.delete(id);
    skipReasons.push(`Record ${id} has an invalid reference`);
  }
}

/** Rejects if a read fails. Returns null if a newer release wrote the data. */
export async function loadData(keyValueStore: KeyValueStore, defaultSettings: Settings): Promise<LoadedData | null> {
  const values = await readAllValues(keyValueStore);
  const schemaVersion = Number(parseJson(values[SCHEMA_VERSION_KEY]));
  if (schemaVersion > SCHEMA_VERSION) return null;

  const skipReasons: string[] = [];
  const projects = parseCollection(values, 'projects', projectSchema, skipReasons);
  const tasks = parseCollection(values, 'tasks', taskSchema, skipReasons);
  const attachments = parseCollection(values, 'attachments', attachmentSchema, skipReasons);
  const recordMaps = { projects: projects.items, tasks: tasks.items };
  removeDanglingItems(tasks.items, (task) => hasValidTaskReferences(task, recordMaps), skipReasons);
  removeDanglingItems(attachments.items, (attachment) => tasks.items.has(attachment.taskId), skipReasons);

  return {
    records: applyChanges(EMPTY_RECORDS, {
      projects: { put: [...projects.items.values()] },
      tasks: { put: [...tasks.items.values()] },
      attachments: { put: [...attachments.items.values()] },
    }),
    settings: parseSettings(parseJson(values[SETTINGS_KEY]), defaultSettings),
    pageTables: { projects: projects.table, tasks: tasks.table, attachments: attachments.table },
    skipReasons,
    hasSchemaVersion: schemaVersion === SCHEMA_VERSION,
  };
}
