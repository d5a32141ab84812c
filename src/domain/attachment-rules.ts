import type { ChangeSet, RuleContext } from './change-set';
import { MAX_ATTACHMENTS_PER_TASK } from './limits';
import { getTaskAttachments, getTaskNode, type Records } from './records';
import { RuleError } from './rule-error';
import type { Attachment } from './schemas';

/** A file that is in the documents directory and has no record yet. */
export type StoredFile = Omit<Attachment, 'taskId' | 'createdAt'>;

export function getRemainingCapacity(records: Records, taskId: string): number {
  return Math.max(MAX_ATTACHMENTS_PER_TASK - getTaskAttachments(records, taskId).length, 0);
}

/**
 * `createdAt` is the only stored sort key, and pages do not preserve insertion order. Each file therefore gets a later
 * millisecond than the attachment before it, even if the clock was set back.
 */
export function addAttachments(
  records: Records,
  taskId: string,
  files: readonly StoredFile[],
  { timestamp }: RuleContext,
): ChangeSet {
  const { task } = getTaskNode(records, taskId);
  if (files.length > getRemainingCapacity(records, task.id)) {
    throw new RuleError('invalidChange', `Task ${task.id} would exceed ${MAX_ATTACHMENTS_PER_TASK} attachments`);
  }
  const existingTimes = getTaskAttachments(records, task.id).map((attachment) => Date.parse(attachment.createdAt));
  const firstTime = Math.max(Date.parse(timestamp), ...existingTimes.map((time) => time + 1));
  const put = files.map((file, index) => ({ ...file, taskId, createdAt: new Date(firstTime + index).toISOString() }));
  return { attachments: { put } };
}
