import { type ChangeSet, listOldItems } from './change-set';
import type { Records } from './records';
import type { Project, Settings } from './schemas';
import { collapseTasks } from './settings';

function listChangedProjects(records: Records, changes: ChangeSet): Project[] {
  const attachments = [...listOldItems(records.attachments, changes.attachments), ...(changes.attachments?.put ?? [])];
  const tasks = [
    ...listOldItems(records.tasks, changes.tasks),
    ...(changes.tasks?.put ?? []),
    ...attachments.flatMap((attachment) => records.tasks.get(attachment.taskId) ?? []),
  ];
  const projectIds = new Set(tasks.map((task) => task.projectId));
  const putProjects = changes.projects?.put ?? [];
  for (const project of putProjects) projectIds.delete(project.id);
  for (const projectId of changes.projects?.removeIds ?? []) projectIds.delete(projectId);
  return [...putProjects, ...[...projectIds].flatMap((projectId) => records.projects.get(projectId) ?? [])];
}

/**
 * Adds what every change implies, so that no rule repeats it: a new `updatedAt` on each changed task and on the project
 * of each changed record, and the removal of deleted tasks from `expandedTaskIds`.
 */
export function addImpliedChanges(
  records: Records,
  settings: Settings,
  changes: ChangeSet,
  updatedAt: string,
): ChangeSet {
  const nextSettings = collapseTasks(changes.settings ?? settings, changes.tasks?.removeIds ?? []);
  return {
    projects: {
      ...changes.projects,
      put: listChangedProjects(records, changes).map((project) => ({ ...project, updatedAt })),
    },
    tasks: { ...changes.tasks, put: changes.tasks?.put?.map((task) => ({ ...task, updatedAt })) },
    attachments: changes.attachments,
    settings: nextSettings === settings ? undefined : nextSettings,
  };
}
