import type { ChangeSet, RuleContext } from './change-set';
import { compareStrings } from './collections';
import { getProject, getTaskTree, type Records } from './records';
import type { Project, ProjectFields } from './schemas';
import { removeTaskNodes } from './task-rules';

export function createProjectRecord(fields: ProjectFields, { generateId, timestamp }: RuleContext): Project {
  return { id: generateId(), ...fields, createdAt: timestamp, updatedAt: timestamp };
}

export function updateProject(records: Records, projectId: string, fields: ProjectFields): ChangeSet {
  return { projects: { put: [{ ...getProject(records, projectId), ...fields }] } };
}

export function removeProject(records: Records, projectId: string): ChangeSet {
  return { ...removeTaskNodes(records, getTaskTree(records, projectId)), projects: { removeIds: [projectId] } };
}

/** Sorts by last update, newest first. */
export function sortProjects(projects: Iterable<Project>): Project[] {
  return [...projects].sort(
    (left, right) => compareStrings(right.updatedAt, left.updatedAt) || compareStrings(left.id, right.id),
  );
}
