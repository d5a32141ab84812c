// These checks run for every step. node:assert is used because Jest's matchers are several times slower.
import assert from 'node:assert/strict';

import { MAX_ATTACHMENTS_PER_TASK } from '@/domain/limits';

import { listOversizedKeys } from '../../support/storage';

const sortById = (records) => [...records].sort((left, right) => left.id.localeCompare(right.id));
const listIds = ({ projects, tasks, attachments }) => [...projects, ...tasks, ...attachments].map(({ id }) => id);
const omitUpdateTime = (tasks) => tasks.map((task) => ({ ...task, updatedAt: null }));

/** The model is the state as plain data. It includes the indexes, which a load builds anew and a commit updates. */
export function toModel({ records, settings }) {
  return {
    // A stored project has no `description` key where the one in memory may have an undefined value.
    projects: sortById(records.projects.values()).map((project) => ({ description: undefined, ...project })),
    tasks: sortById(records.tasks.values()),
    attachments: sortById(records.attachments.values()),
    treesByProjectId: records.treesByProjectId,
    attachmentsByTaskId: records.attachmentsByTaskId,
    settings,
  };
}

export function assertPredictedEffect(previousModel, model, { removedIds, addedCount }) {
  const [previousIds, ids] = [previousModel, model].map((state) => new Set(listIds(state)));
  assert.deepEqual(new Set([...previousIds].filter((id) => !ids.has(id))), new Set(removedIds));
  assert.equal([...ids].filter((id) => !previousIds.has(id)).length, addedCount);
}

export function assertRestoredTasks(model, expectedTasks) {
  assert.deepEqual(omitUpdateTime(model.tasks), omitUpdateTime(expectedTasks));
}

export function assertValidStructure({ projects, tasks, attachments, attachmentsByTaskId, settings }) {
  const tasksById = new Map(tasks.map((task) => [task.id, task]));
  for (const task of tasks) {
    assert(
      projects.some(({ id }) => id === task.projectId),
      `Task ${task.id} has no project`,
    );
    if (task.parentId === null) continue;
    assert.equal(tasksById.get(task.parentId)?.parentId, null, `Task ${task.id} has no top-level parent`);
    assert.equal(tasksById.get(task.parentId).projectId, task.projectId);
  }
  const positions = new Set(tasks.map((task) => `${task.projectId} ${task.parentId} ${task.sortIndex}`));
  assert.equal(positions.size, tasks.length, 'Two siblings have the same sortIndex');
  for (const taskId of [...attachments.map((attachment) => attachment.taskId), ...settings.expandedTaskIds]) {
    assert(tasksById.has(taskId), `Task ${taskId} is referenced but does not exist`);
  }
  for (const taskAttachments of attachmentsByTaskId.values())
    assert(taskAttachments.length <= MAX_ATTACHMENTS_PER_TASK);
}

/** Each record is stored exactly once on a page of legal size, and each attachment has its whole file. */
export function assertDiskHolds({ entries, files }, model) {
  const pages = [...entries].filter(([key]) => key !== 'settings' && key !== 'schemaVersion');
  const storedIds = pages.flatMap(([, json]) => JSON.parse(json).map(({ id }) => id));
  assert.deepEqual(storedIds.sort(), listIds(model).sort());
  assert.deepEqual(listOversizedKeys(pages), []);
  for (const { localUri, sizeBytes } of model.attachments) assert.equal(files.get(localUri), sizeBytes);
}

export function listUnreferencedUris({ files }, { attachments }) {
  return [...files.keys()].filter((localUri) => !attachments.some((attachment) => attachment.localUri === localUri));
}
