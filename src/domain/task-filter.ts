import { memoizeByIdentity } from './collections';
import type { EpochDay } from './dates';
import type { Task, TaskStatus } from './schemas';
import { countOverdueDays, type TaskNode, type TaskTree } from './task-tree';
import { foldText, normalizeLine } from './text';

export type StatusFilter = 'all' | TaskStatus | 'overdue';

export interface TaskFilter {
  query: string;
  status: StatusFilter;
}

export const NO_FILTER: TaskFilter = { query: '', status: 'all' };

const getSearchText = memoizeByIdentity((task: Task) => foldText(`${task.title}\n${task.memo}`));

function splitQuery(query: string): string[] {
  return foldText(normalizeLine(query)).split(/\s+/).filter(Boolean);
}

export function isFilterActive({ query, status }: TaskFilter): boolean {
  return status !== 'all' || splitQuery(query).length > 0;
}

function matchesStatus(node: TaskNode, status: StatusFilter, today: EpochDay): boolean {
  if (status === 'all') return true;
  return status === 'overdue' ? countOverdueDays(node, today) > 0 : node.status === status;
}

/** A task matches if it has the status and its title or memo contains every word of the query. */
export function findMatchingTaskIds(tree: TaskTree, filter: TaskFilter, today: EpochDay): string[] {
  const words = splitQuery(filter.query);
  const matchingIds: string[] = [];
  function collectMatch(node: TaskNode): void {
    const isMatch =
      matchesStatus(node, filter.status, today) && words.every((word) => getSearchText(node.task).includes(word));
    if (isMatch) matchingIds.push(node.task.id);
    node.subtasks.forEach(collectMatch);
  }
  tree.forEach(collectMatch);
  return matchingIds;
}

/** Keeps the tasks in `taskIds` and their parents. A parent's status, dates and progress still cover all its subtasks. */
export function filterTaskTree(tree: TaskTree, taskIds: ReadonlySet<string>): TaskTree {
  return tree.flatMap((parent) => {
    const subtasks = parent.subtasks.filter((subtask) => taskIds.has(subtask.task.id));
    if (subtasks.length === 0 && !taskIds.has(parent.task.id)) return [];
    return subtasks.length === parent.subtasks.length ? parent : { ...parent, subtasks };
  });
}
