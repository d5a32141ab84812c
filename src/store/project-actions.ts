import { createProjectRecord, removeProject, updateProject } from '@/domain/project-rules';
import type { ProjectFields } from '@/domain/schemas';

import { type Commit, commitChanges } from './commit-changes';
import type { StoreContext } from './store-context';

export interface ProjectActions {
  createProject(fields: ProjectFields): Promise<Commit | null>;
  updateProject(projectId: string, fields: ProjectFields): Promise<Commit | null>;
  deleteProject(projectId: string): Promise<Commit | null>;
}

export function createProjectActions(context: StoreContext): ProjectActions {
  return {
    createProject: (fields) =>
      commitChanges(context, (_state, ruleContext) => ({
        projects: { put: [createProjectRecord(fields, ruleContext)] },
      })),
    updateProject: (projectId, fields) =>
      commitChanges(context, ({ records }) => updateProject(records, projectId, fields)),
    deleteProject: (projectId) => commitChanges(context, ({ records }) => removeProject(records, projectId)),
  };
}
