import { duplicateProject, duplicateTask, type ProjectCopyFields } from '@/domain/duplicate';
import { makeParentTask, moveTaskToParent } from '@/domain/move-task';
import { createOutlineTasks } from '@/domain/outline/outline-tasks';
import type { OutlineEntry } from '@/domain/outline/outline-types';
import { getTaskAttachments, getTaskNode, type Records } from '@/domain/records';
import type { Project, Settings, Task } from '@/domain/schemas';
import { expandTasks } from '@/domain/settings';
import { listTasks } from '@/domain/task-tree';

import { type Commit, commitChanges } from './commit-changes';
import type { Toast } from './state';
import type { StoreContext } from './store-context';
import { commitWithUndo } from './undo';

/** Each action expands the parents that receive subtasks. */
export interface StructureActions {
  moveTaskToParent(taskId: string, parentId: string, index?: number): Promise<Commit | null>;
  makeParentTask(taskId: string): Promise<Commit | null>;
  duplicateTask(taskId: string): Promise<Commit | null>;
  /** Resolves with the new project, or null if it was not saved. */
  duplicateProject(projectId: string, fields: ProjectCopyFields): Promise<Project | null>;
  /** Resolves with the first new task, or null if nothing was saved. */
  addOutline(projectId: string, entries: readonly OutlineEntry[]): Promise<Task | null>;
}

function expandParents(settings: Settings, tasks: readonly Task[] = []): Settings {
  const parentIds = tasks.flatMap((task) => task.parentId ?? []);
  return expandTasks(settings, parentIds);
}

function createDuplicatedToast(records: Records, taskId: string): Toast {
  const copiedTasks = listTasks([getTaskNode(records, taskId)]);
  const hasAttachments = copiedTasks.some((task) => getTaskAttachments(records, task.id).length > 0);
  return {
    message: ({ structure }) =>
      hasAttachments ? structure.taskDuplicatedWithoutAttachments : structure.taskDuplicated,
  };
}

export function createStructureActions(context: StoreContext): StructureActions {
  return {
    moveTaskToParent: (taskId, parentId, index) =>
      commitWithUndo(
        context,
        ({ records, settings }) => ({
          ...moveTaskToParent(records, taskId, parentId, index),
          settings: expandTasks(settings, [parentId]),
        }),
        () => ({ message: (strings) => strings.structure.movedToParent }),
      ),
    makeParentTask: (taskId) =>
      commitWithUndo(
        context,
        ({ records }) => makeParentTask(records, taskId),
        () => ({ message: (strings) => strings.structure.madeParent }),
      ),
    async duplicateTask(taskId) {
      const commit = await commitChanges(context, ({ records, settings, dictionary }, ruleContext) => {
        const tasks = duplicateTask(records, taskId, dictionary.structure.copySuffix, ruleContext);
        return { tasks: { put: tasks }, settings: expandParents(settings, tasks) };
      });
      if (commit) context.store.setState({ toast: createDuplicatedToast(commit.records, taskId) });
      return commit;
    },
    async duplicateProject(projectId, fields) {
      const commit = await commitChanges(context, ({ records, settings }, ruleContext) => {
        const changes = duplicateProject(records, projectId, fields, ruleContext);
        return { ...changes, settings: expandParents(settings, changes.tasks?.put) };
      });
      return commit?.changes.projects?.put?.[0] ?? null;
    },
    async addOutline(projectId, entries) {
      const commit = await commitChanges(context, ({ records, settings }, ruleContext) => {
        const tasks = createOutlineTasks(records, projectId, entries, ruleContext);
        return { tasks: { put: tasks }, settings: expandParents(settings, tasks) };
      });
      if (commit) context.store.setState({ toast: { message: (strings) => strings.outline.added(entries.length) } });
      return commit?.changes.tasks?.put?.[0] ?? null;
    },
  };
}
