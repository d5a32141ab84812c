import type { z } from 'zod';

import { type ChangeSet, listChangedIds, listOldItems } from './change-set';
import { getTaskAttachments, getTaskTree, type RecordMaps, type Records } from './records';
import { RuleError } from './rule-error';
import { type Attachment, attachmentSchema, projectSchema, settingsSchema, type Task, taskSchema } from './schemas';
import { listTasks } from './task-tree';

/** A task needs its project. A subtask also needs a top-level parent in that project. */
export function hasValidTaskReferences(task: Task, { projects, tasks }: Omit<RecordMaps, 'attachments'>): boolean {
  if (!projects.has(task.projectId)) return false;
  if (task.parentId === null) return true;
  const parent = tasks.get(task.parentId);
  return parent?.parentId === null && parent.projectId === task.projectId;
}

/** Describes the issues without any field value, so that a log holds no user text. */
export function describeIssues(error: z.ZodError): string {
  return error.issues.map((issue) => `${issue.path.join('.') || 'record'}: ${issue.code}`).join(', ');
}

function assertSchema(schema: z.ZodType, values: readonly unknown[] = []): void {
  for (const value of values) {
    const { error } = schema.safeParse(value);
    if (!error) continue;
    const code = error.issues[0]?.message;
    const isDateError = code === 'dateOutOfRange' || code === 'endBeforeStart';
    throw new RuleError(isDateError ? code : 'invalidChange', `Record fails its schema (${describeIssues(error)})`);
  }
}

/** Lists the changed tasks, and those whose parent or project is changed in a way that can break the reference. */
function listTaskIdsToCheck(records: Records, changes: ChangeSet): string[] {
  const oldParents = listOldItems(records.tasks, changes.tasks).filter((task) => task.parentId === null);
  const oldParentIds = new Set(oldParents.map((task) => task.id));
  const parentNodes = [...new Set(oldParents.map((task) => task.projectId))]
    .flatMap((projectId) => getTaskTree(records, projectId))
    .filter((node) => oldParentIds.has(node.task.id));
  const removedProjectNodes = (changes.projects?.removeIds ?? []).flatMap((projectId) =>
    getTaskTree(records, projectId),
  );
  return [
    ...listChangedIds(changes.tasks),
    ...listTasks([...parentNodes, ...removedProjectNodes]).map((task) => task.id),
  ];
}

function listAttachmentsToCheck(nextRecords: Records, changes: ChangeSet): Attachment[] {
  const removedTaskIds = changes.tasks?.removeIds ?? [];
  return [
    ...(changes.attachments?.put ?? []),
    ...removedTaskIds.flatMap((taskId) => getTaskAttachments(nextRecords, taskId)),
  ];
}

/** The pages and the in-memory indexes would resolve two changes to one id differently. */
function assertUniqueIds(changedIds: readonly string[]): void {
  if (new Set(changedIds).size < changedIds.length) {
    throw new RuleError('invalidChange', 'An id appears more than once in put and removeIds');
  }
}

/** Throws a RuleError if a record in `changes` fails its schema or is changed twice. */
export function assertValidRecords(changes: ChangeSet): void {
  assertUniqueIds(listChangedIds(changes.projects));
  assertUniqueIds(listChangedIds(changes.tasks));
  assertUniqueIds(listChangedIds(changes.attachments));
  assertSchema(projectSchema, changes.projects?.put);
  assertSchema(taskSchema, changes.tasks?.put);
  assertSchema(attachmentSchema, changes.attachments?.put);
  assertSchema(settingsSchema, changes.settings && [changes.settings]);
}

/** Throws a RuleError if `nextRecords`, the result of `changes`, has a dangling reference or a third level. */
export function assertValidReferences(records: Records, changes: ChangeSet, nextRecords: Records): void {
  for (const taskId of listTaskIdsToCheck(records, changes)) {
    const task = nextRecords.tasks.get(taskId);
    if (task && !hasValidTaskReferences(task, nextRecords)) {
      throw new RuleError('invalidChange', `Task ${taskId} has an invalid projectId or parentId`);
    }
  }
  for (const attachment of listAttachmentsToCheck(nextRecords, changes)) {
    if (!nextRecords.tasks.has(attachment.taskId)) {
      throw new RuleError('invalidChange', `Attachment ${attachment.id} has an invalid taskId`);
    }
  }
}
