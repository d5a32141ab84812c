import type { RuleContext } from '@/domain/change-set';
import { EMPTY_RECORDS, getTaskTree, type Records } from '@/domain/records';
import type { Task } from '@/domain/schemas';
import { getNextSortIndex, SORT_INDEX_STEP } from '@/domain/task-order';
import { createTaskRecord } from '@/domain/task-rules';
import { buildTaskTree, type TaskTree } from '@/domain/task-tree';

import type { OutlineEntry } from './outline-types';

export interface EntryGroup {
  parent: OutlineEntry;
  subtasks: OutlineEntry[];
}

/** Reduces any depth to two levels. */
export function groupEntries(entries: readonly OutlineEntry[]): EntryGroup[] {
  const groups: EntryGroup[] = [];
  for (const entry of entries) {
    const lastGroup = groups.at(-1);
    if (lastGroup && entry.depth > 0) lastGroup.subtasks.push(entry);
    else groups.push({ parent: entry, subtasks: [] });
  }
  return groups;
}

/** Creates one task for each entry, in the same order, after the project's existing tasks. */
export function createOutlineTasks(
  records: Records,
  projectId: string,
  entries: readonly OutlineEntry[],
  context: RuleContext,
): Task[] {
  const firstSortIndex = getNextSortIndex(getTaskTree(records, projectId));
  return groupEntries(entries).flatMap((group, groupIndex) => {
    const sortIndex = firstSortIndex + groupIndex * SORT_INDEX_STEP;
    const parent = createTaskRecord({ ...group.parent.fields, projectId, parentId: null }, sortIndex, context);
    const subtasks = group.subtasks.map(({ fields }, index) =>
      createTaskRecord({ ...fields, projectId, parentId: parent.id }, (index + 1) * SORT_INDEX_STEP, context),
    );
    return [parent, ...subtasks];
  });
}

/** Builds the tree that `entries` would add, with the derived statuses and dates of its parents. */
export function buildPreviewTree(entries: readonly OutlineEntry[]): TaskTree {
  let lastId = 0;
  const context: RuleContext = { timestamp: '', generateId: () => String((lastId += 1)) };
  return buildTaskTree(createOutlineTasks(EMPTY_RECORDS, '', entries, context));
}
