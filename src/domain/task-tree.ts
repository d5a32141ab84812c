import { compareStrings, groupBy, memoizeByIdentity } from './collections';
import { type DayRange, type EpochDay, mergeRanges, toDayRange } from './dates';
import type { Task, TaskStatus } from './schemas';
import { deriveParentStatus, type Progress } from './status';

/** A task with its derived values. A node keeps its identity until the task or one of its subtasks changes. */
export interface TaskNode {
  task: Task;
  /** Derived from the subtasks if there are any. */
  status: TaskStatus;
  /** The effective dates: those of the dated subtasks, otherwise the task's own. */
  range: DayRange | null;
  hasDerivedRange: boolean;
  /** Null for a leaf task. */
  subtaskProgress: Progress | null;
  subtasks: readonly TaskNode[];
}

/** The parent tasks of one project, in their set order. */
export type TaskTree = readonly TaskNode[];

export const EMPTY_TREE: TaskTree = [];

export const getLeafNode = memoizeByIdentity((task: Task): TaskNode => ({
  task,
  status: task.status,
  range: toDayRange(task),
  hasDerivedRange: false,
  subtaskProgress: null,
  subtasks: EMPTY_TREE,
}));

function compareNodes({ task: left }: TaskNode, { task: right }: TaskNode): number {
  return left.sortIndex - right.sortIndex || compareStrings(left.id, right.id);
}

function createParentNode(task: Task, subtaskRecords: readonly Task[]): TaskNode {
  if (subtaskRecords.length === 0) return getLeafNode(task);
  const subtasks = subtaskRecords.map(getLeafNode).sort(compareNodes);
  const statuses = subtasks.map((subtask) => subtask.status);
  const subtaskRange = mergeRanges(subtasks.map((subtask) => subtask.range));
  return {
    task,
    status: deriveParentStatus(statuses),
    range: subtaskRange ?? toDayRange(task),
    hasDerivedRange: subtaskRange !== null,
    subtaskProgress: {
      completedCount: statuses.filter((status) => status === 'completed').length,
      leafCount: subtasks.length,
    },
    subtasks,
  };
}

export function buildTaskTree(tasks: readonly Task[]): TaskTree {
  const tasksByParentId = groupBy(tasks, (task) => task.parentId);
  const parents = tasksByParentId.get(null) ?? [];
  return parents.map((parent) => createParentNode(parent, tasksByParentId.get(parent.id) ?? [])).sort(compareNodes);
}

/** Replaces `oldTasks` with `newTasks`, and rebuilds only the parent nodes that contain one of them. */
export function updateTaskTree(tree: TaskTree, oldTasks: readonly Task[], newTasks: readonly Task[]): TaskTree {
  const oldTaskIds = new Set(oldTasks.map((task) => task.id));
  const changedParentIds = new Set([...oldTasks, ...newTasks].map((task) => task.parentId ?? task.id));
  const changedNodes = tree.filter((node) => changedParentIds.has(node.task.id));
  const unchangedNodes = tree.filter((node) => !changedParentIds.has(node.task.id));
  const remainingTasks = listTasks(changedNodes).filter((task) => !oldTaskIds.has(task.id));
  return [...unchangedNodes, ...buildTaskTree([...remainingTasks, ...newTasks])].sort(compareNodes);
}

/** Lists each parent, followed by its subtasks if `isExpanded` accepts it. */
export function flattenTree(tree: TaskTree, isExpanded: (parent: TaskNode) => boolean = () => true): TaskNode[] {
  const nodes: TaskNode[] = [];
  for (const parent of tree) {
    nodes.push(parent);
    if (isExpanded(parent)) for (const subtask of parent.subtasks) nodes.push(subtask);
  }
  return nodes;
}

export function listTasks(tree: TaskTree): Task[] {
  return flattenTree(tree).map((node) => node.task);
}

export function isLeaf(node: TaskNode): boolean {
  return node.subtaskProgress === null;
}

export function isUnfinished(node: TaskNode): boolean {
  return node.status !== 'completed';
}

/** True if both trees have the same tasks in the same positions. */
export function hasSameStructure(left: TaskTree, right: TaskTree): boolean {
  if (left === right) return true;
  if (left.length !== right.length) return false;
  return left.every((node, index) => {
    const other = right[index];
    return node === other || (node.task.id === other?.task.id && hasSameStructure(node.subtasks, other.subtasks));
  });
}

export function listLeaves(tree: TaskTree): TaskNode[] {
  return flattenTree(tree).filter(isLeaf);
}

/** Ignores the status. Returns 0 if the leaf task has no end date, or one that is not before `today`. */
export function countDaysPastEnd({ task, range }: TaskNode, today: EpochDay): number {
  return task.endDate === null || range === null ? 0 : Math.max(0, today - range.endDay);
}

/** Returns 0 unless `node` is an unfinished leaf task whose end date is before `today`. */
export function countOverdueDays(node: TaskNode, today: EpochDay): number {
  return isLeaf(node) && isUnfinished(node) ? countDaysPastEnd(node, today) : 0;
}
