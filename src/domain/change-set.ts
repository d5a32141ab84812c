import { compareStrings, groupBy } from './collections';
import { getTaskAttachments, getTaskTree, type Records } from './records';
import type { Attachment, Project, Settings, Task } from './schemas';
import { updateTaskTree } from './task-tree';

export interface CollectionChanges<Item> {
  put?: readonly Item[];
  removeIds?: readonly string[];
}

/** The result of a rule. The store writes one change set as one transaction. */
export interface ChangeSet {
  projects?: CollectionChanges<Project>;
  tasks?: CollectionChanges<Task>;
  attachments?: CollectionChanges<Attachment>;
  settings?: Settings;
}

/** What a rule needs to create records. */
export interface RuleContext {
  timestamp: string;
  generateId: () => string;
}

type ItemMap<Item> = ReadonlyMap<string, Item>;

export function listChangedIds({ put = [], removeIds = [] }: CollectionChanges<{ id: string }> = {}): string[] {
  return [...put.map((item) => item.id), ...removeIds];
}

/** Returns the current version of each item that `changes` replaces or removes. */
export function listOldItems<Item extends { id: string }>(
  items: ItemMap<Item>,
  changes?: CollectionChanges<Item>,
): Item[] {
  return listChangedIds(changes).flatMap((id) => items.get(id) ?? []);
}

function updateItems<Item extends { id: string }>(
  items: ItemMap<Item>,
  changes: CollectionChanges<Item> = {},
): ItemMap<Item> {
  const { put = [], removeIds = [] } = changes;
  if (put.length === 0 && removeIds.length === 0) return items;
  const nextItems = new Map(items);
  for (const item of put) nextItems.set(item.id, item);
  for (const id of removeIds) nextItems.delete(id);
  return nextItems;
}

/** Recomputes each entry of `index` whose key belongs to an old or a new item. Empty entries are removed. */
function updateIndex<Item, Entry extends readonly unknown[]>(
  index: ItemMap<Entry>,
  items: { old: readonly Item[]; new: readonly Item[] },
  getKey: (item: Item) => string,
  updateEntry: (key: string, oldItems: Item[], newItems: Item[]) => Entry,
): ItemMap<Entry> {
  const oldItemsByKey = groupBy(items.old, getKey);
  const newItemsByKey = groupBy(items.new, getKey);
  const changedKeys = new Set([...oldItemsByKey.keys(), ...newItemsByKey.keys()]);
  if (changedKeys.size === 0) return index;
  const nextIndex = new Map(index);
  for (const key of changedKeys) {
    const entry = updateEntry(key, oldItemsByKey.get(key) ?? [], newItemsByKey.get(key) ?? []);
    if (entry.length > 0) nextIndex.set(key, entry);
    else nextIndex.delete(key);
  }
  return nextIndex;
}

function compareAttachments(left: Attachment, right: Attachment): number {
  return compareStrings(left.createdAt, right.createdAt);
}

/** Whatever `changes` does not touch keeps its object identity. */
export function applyChanges(records: Records, changes: ChangeSet): Records {
  return {
    projects: updateItems(records.projects, changes.projects),
    tasks: updateItems(records.tasks, changes.tasks),
    attachments: updateItems(records.attachments, changes.attachments),
    treesByProjectId: updateIndex(
      records.treesByProjectId,
      { old: listOldItems(records.tasks, changes.tasks), new: changes.tasks?.put ?? [] },
      (task) => task.projectId,
      (projectId, oldTasks, newTasks) => updateTaskTree(getTaskTree(records, projectId), oldTasks, newTasks),
    ),
    attachmentsByTaskId: updateIndex(
      records.attachmentsByTaskId,
      { old: listOldItems(records.attachments, changes.attachments), new: changes.attachments?.put ?? [] },
      (attachment) => attachment.taskId,
      (taskId, oldAttachments, newAttachments) =>
        getTaskAttachments(records, taskId)
          .filter((attachment) => !oldAttachments.includes(attachment))
          .concat(newAttachments)
          .sort(compareAttachments),
    ),
  };
}
