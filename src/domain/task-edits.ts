import type { TaskFields } from './schemas';
import { isLeaf, type TaskNode } from './task-tree';
import { normalizeLine } from './text';

export type TaskEdits = Partial<TaskFields>;

function filterEdits(edits: TaskEdits, isKept: (field: keyof TaskFields) => boolean): TaskEdits {
  return Object.fromEntries(Object.entries(edits).filter(([field]) => isKept(field as keyof TaskFields)));
}

/** Returns the normalized edits that differ from the stored `task`. */
export function getEffectiveEdits(task: TaskFields, edits: TaskEdits): TaskEdits {
  const normalizedEdits = edits.title === undefined ? edits : { ...edits, title: normalizeLine(edits.title) };
  return filterEdits(normalizedEdits, (field) => normalizedEdits[field] !== task[field]);
}

/**
 * Drops the edits that a later change replaces: one by a badge or on the chart, or a subtask that makes the field derived.
 * The two dates count as one value.
 */
export function dropSupersededEdits(edits: TaskEdits, oldTask: TaskFields, node: TaskNode): TaskEdits {
  const { task } = node;
  const keepsDates = !node.hasDerivedRange && oldTask.startDate === task.startDate && oldTask.endDate === task.endDate;
  const keepsStatus = isLeaf(node) && oldTask.status === task.status;
  const isKeptByField = { title: true, memo: true, status: keepsStatus, startDate: keepsDates, endDate: keepsDates };
  return filterEdits(edits, (field) => isKeptByField[field]);
}
