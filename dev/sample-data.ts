import { type EpochDay, toIsoDate } from '@/domain/dates';
import type { Task, TaskFields } from '@/domain/schemas';
import type { Services } from '@/services/services';
import { type AppStore, createAppStore } from '@/store/create-app-store';

import { listSampleProjects, type SampleProject, type SampleTask } from './sample-projects';

function toTaskFields([title, startOffset, endOffset, status, memo]: SampleTask, today: EpochDay): TaskFields {
  const toDate = (offset?: number): string | null => (offset === undefined ? null : toIsoDate(today + offset));
  return {
    title,
    startDate: toDate(startOffset),
    endDate: toDate(endOffset),
    status: status ?? 'notStarted',
    memo: memo ?? '',
  };
}

async function addProject({ store, actions }: AppStore, { name, description, groups }: SampleProject): Promise<void> {
  const commit = await actions.createProject({ name, description });
  const projectId = commit?.changes.projects?.put?.[0]?.id;
  if (!projectId) return;
  for (const group of groups) {
    let parentId: string | null = null;
    for (const sampleTask of group) {
      const task: Task | null = await actions.addTask({
        projectId,
        parentId,
        ...toTaskFields(sampleTask, store.getState().today),
      });
      parentId ??= task?.id ?? null;
    }
  }
}

/** Adds the sample projects through the app's own actions, unless a project is already stored. */
export async function seedSampleData(services: Services): Promise<void> {
  const appStore = createAppStore(services);
  await appStore.actions.load();
  const { records, settings } = appStore.store.getState();
  if (records.projects.size > 0) return;
  for (const project of listSampleProjects(settings.language).reverse()) await addProject(appStore, project);
}
