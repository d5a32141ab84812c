import { memoizeByIdentity, sumBy } from './collections';
import { RuleError } from './rule-error';
import type { Attachment, Project, Task } from './schemas';
import { EMPTY_TREE, getLeafNode, type TaskNode, type TaskTree } from './task-tree';

/** Every record by id. */
export interface RecordMaps {
  projects: ReadonlyMap<string, Project>;
  tasks: ReadonlyMap<string, Task>;
  attachments: ReadonlyMap<string, Attachment>;
}

/** The immutable in-memory state: the records and two indexes over them. */
export interface Records extends RecordMaps {
  treesByProjectId: ReadonlyMap<string, TaskTree>;
  attachmentsByTaskId: ReadonlyMap<string, readonly Attachment[]>;
}

export const EMPTY_RECORDS: Records = {
  projects: new Map(),
  tasks: new Map(),
  attachments: new Map(),
  treesByProjectId: new Map(),
  attachmentsByTaskId: new Map(),
};

const NO_ATTACHMENTS: readonly Attachment[] = [];

export function getProject(records: Records, projectId: string): Project {
  const project = records.projects.get(projectId);
  if (!project) throw new RuleError('recordNotFound', `Project ${projectId} does not exist`);
  return project;
}

export function getTaskTree(records: Records, projectId: string): TaskTree {
  return records.treesByProjectId.get(projectId) ?? EMPTY_TREE;
}

const indexParents = memoizeByIdentity((tree: TaskTree) => new Map(tree.map((node) => [node.task.id, node])));

/** Returns the subtasks of `parentId`, or the project's parent tasks if it is null. */
export function getChildNodes(records: Records, projectId: string, parentId: string | null): TaskTree {
  const tree = getTaskTree(records, projectId);
  return parentId === null ? tree : (indexParents(tree).get(parentId)?.subtasks ?? EMPTY_TREE);
}

export function findTaskNode(records: Records, taskId: string): TaskNode | undefined {
  const task = records.tasks.get(taskId);
  if (!task) return undefined;
  return task.parentId === null ? indexParents(getTaskTree(records, task.projectId)).get(taskId) : getLeafNode(task);
}

export function getTaskNode(records: Records, taskId: string): TaskNode {
  const node = findTaskNode(records, taskId);
  if (!node) throw new RuleError('recordNotFound', `Task ${taskId} does not exist`);
  return node;
}

/** Returns a task's attachments, oldest first. */
export function getTaskAttachments(records: Records, taskId: string): readonly Attachment[] {
  return records.attachmentsByTaskId.get(taskId) ?? NO_ATTACHMENTS;
}

export function sumAttachmentBytes(attachments: Iterable<Attachment>): number {
  return sumBy([...attachments], (attachment) => attachment.sizeBytes);
}
