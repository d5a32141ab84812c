import type { ChangeSet } from './change-set';
import { getChildNodes, getTaskNode, type Records } from './records';
import type { Task } from './schemas';
import type { TaskNode } from './task-tree';

export const SORT_INDEX_STEP = 10;

/** Returns the sortIndex that appends a task to `siblings`. */
export function getNextSortIndex(siblings: readonly TaskNode[]): number {
  return (siblings.at(-1)?.task.sortIndex ?? 0) + SORT_INDEX_STEP;
}

/** Numbers `siblings` 10, 20, 30… in array order, and returns those whose sortIndex changes. */
export function renumberTasks(siblings: readonly Task[]): Task[] {
  return siblings.flatMap((task, index) => {
    const sortIndex = (index + 1) * SORT_INDEX_STEP;
    return task.sortIndex === sortIndex ? [] : { ...task, sortIndex };
  });
}

/** Returns a copy of `items` in which the item at `fromIndex` is at `toIndex`. */
function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const movedItems = [...items];
  movedItems.splice(toIndex, 0, ...movedItems.splice(fromIndex, 1));
  return movedItems;
}

/** Moves a task to `toIndex` among its siblings. */
export function reorderTask(records: Records, taskId: string, toIndex: number): ChangeSet {
  const { task } = getTaskNode(records, taskId);
  const siblings = getChildNodes(records, task.projectId, task.parentId).map((node) => node.task);
  const fromIndex = siblings.indexOf(task);
  if (toIndex === fromIndex || toIndex < 0 || toIndex >= siblings.length) return {};
  return { tasks: { put: renumberTasks(moveItem(siblings, fromIndex, toIndex)) } };
}

function listRowsAboveDrop(rows: readonly TaskNode[], fromRowIndex: number, toRowIndex: number): TaskNode[] {
  return moveItem(rows, fromRowIndex, toRowIndex).slice(0, toRowIndex);
}

/** Converts a drop in the flat list of `rows` to an index among the dragged task's siblings. */
export function getDropSiblingIndex(rows: readonly TaskNode[], fromRowIndex: number, toRowIndex: number): number {
  const draggedRow = rows[fromRowIndex];
  const rowsAboveDrop = listRowsAboveDrop(rows, fromRowIndex, toRowIndex);
  return rowsAboveDrop.filter((row) => row.task.parentId === draggedRow?.task.parentId).length;
}

export interface CrossParentDrop {
  parent: Task;
  /** Among the subtasks of `parent`. Not set if they are collapsed. */
  index?: number;
}

/** Returns where a subtask was dropped, if that is under another parent than its own. */
export function findCrossParentDrop(
  rows: readonly TaskNode[],
  fromRowIndex: number,
  toRowIndex: number,
): CrossParentDrop | null {
  const ownParentId = rows[fromRowIndex]?.task.parentId;
  const tasksAboveDrop = listRowsAboveDrop(rows, fromRowIndex, toRowIndex).map((row) => row.task);
  const parent = tasksAboveDrop.filter((task) => task.parentId === null).at(-1);
  if (!ownParentId || !parent || parent.id === ownParentId) return null;
  if (!rows.some((row) => row.task.parentId === parent.id)) return { parent };
  return { parent, index: tasksAboveDrop.filter((task) => task.parentId === parent.id).length };
}
