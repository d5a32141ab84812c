import type { ChangeSet, RuleContext } from './change-set';
import { NO_DATES } from './dates';
import { getChildNodes, getTaskAttachments, getTaskNode, type Records } from './records';
import type { Task, TaskFields } from './schemas';
import { getNextStatus } from './status';
import { getNextSortIndex } from './task-order';
import { isLeaf, listTasks, type TaskNode } from './task-tree';

export type NewTask = Pick<Task, 'projectId' | 'parentId' | 'title'> & Partial<TaskFields>;

export const DEFAULT_TASK_FIELDS: TaskFields = { title: '', status: 'notStarted', ...NO_DATES, memo: '' };

export function createTaskRecord(newTask: NewTask, sortIndex: number, { generateId, timestamp }: RuleContext): Task {
  return {
    ...DEFAULT_TASK_FIELDS,
    ...newTask,
    id: generateId(),
    sortIndex,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

/** Creates a task that follows its last sibling. */
export function createLastTask(records: Records, newTask: NewTask, context: RuleContext): Task {
  return createTaskRecord(
    newTask,
    getNextSortIndex(getChildNodes(records, newTask.projectId, newTask.parentId)),
    context,
  );
}

export function updateTask(records: Records, taskId: string, edits: Partial<TaskFields>): ChangeSet {
  return { tasks: { put: [{ ...getTaskNode(records, taskId).task, ...edits }] } };
}

/** A parent with subtasks has a derived status, so it does not change. */
export function cycleTaskStatus(records: Records, taskId: string): ChangeSet {
  const node = getTaskNode(records, taskId);
  return isLeaf(node) ? { tasks: { put: [{ ...node.task, status: getNextStatus(node.status) }] } } : {};
}

/** Removes `nodes` with their subtasks and attachments. */
export function removeTaskNodes(records: Records, nodes: readonly TaskNode[]): ChangeSet {
  const taskIds = listTasks(nodes).map((task) => task.id);
  const attachments = taskIds.flatMap((taskId) => getTaskAttachments(records, taskId));
  return { tasks: { removeIds: taskIds }, attachments: { removeIds: attachments.map((attachment) => attachment.id) } };
}
