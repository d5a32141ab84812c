import type { ChangeSet } from './change-set';
import { getChildNodes, getTaskNode, getTaskTree, type Records } from './records';
import { RuleError } from './rule-error';
import type { Task } from './schemas';
import { getNextSortIndex, renumberTasks } from './task-order';
import { isLeaf, type TaskNode } from './task-tree';

/** Returns `task` with the sortIndex for `insertIndex`, then the siblings that are renumbered for it. */
function insertTask(records: Records, task: Task, insertIndex: number): Task[] {
  const siblings = getChildNodes(records, task.projectId, task.parentId).map((node) => node.task);
  const renumberedTasks = renumberTasks([...siblings.slice(0, insertIndex), task, ...siblings.slice(insertIndex)]);
  const insertedTask = renumberedTasks.find(({ id }) => id === task.id) ?? task;
  return [insertedTask, ...renumberedTasks.filter(({ id }) => id !== task.id)];
}

export function insertTaskAfter(records: Records, task: Task, previousTask: Task): Task[] {
  const siblings = getChildNodes(records, previousTask.projectId, previousTask.parentId);
  return insertTask(records, task, siblings.findIndex((node) => node.task === previousTask) + 1);
}

/** Lists the parents that a task can move to. A task with subtasks has none, because they would be a third level. */
export function listParentCandidates(records: Records, node: TaskNode): TaskNode[] {
  if (!isLeaf(node)) return [];
  const { id, projectId, parentId } = node.task;
  return getTaskTree(records, projectId).filter(({ task }) => task.id !== id && task.id !== parentId);
}

/** Makes a task a subtask of `parentId`: the one at `index`, or else the last. */
export function moveTaskToParent(records: Records, taskId: string, parentId: string, index?: number): ChangeSet {
  const node = getTaskNode(records, taskId);
  const parent = listParentCandidates(records, node).find(({ task }) => task.id === parentId);
  if (!parent) throw new RuleError('invalidChange', `Task ${parentId} is not a valid new parent of task ${taskId}`);
  const task = { ...node.task, parentId, sortIndex: getNextSortIndex(parent.subtasks) };
  return { tasks: { put: index === undefined ? [task] : insertTask(records, task, index) } };
}

/** Makes a subtask the parent task that follows its former parent. */
export function makeParentTask(records: Records, taskId: string): ChangeSet {
  const { task } = getTaskNode(records, taskId);
  if (task.parentId === null) return {};
  const formerParent = getTaskNode(records, task.parentId).task;
  return { tasks: { put: insertTaskAfter(records, { ...task, parentId: null }, formerParent) } };
}
