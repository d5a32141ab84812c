import { getChildNodes, getTaskNode } from '@/domain/records';
import type { Task, TaskFields } from '@/domain/schemas';
import { expandTasks } from '@/domain/settings';
import { reorderTask } from '@/domain/task-order';
import { createLastTask, cycleTaskStatus, type NewTask, removeTaskNodes, updateTask } from '@/domain/task-rules';

import { type Commit, commitChanges, type Rule } from './commit-changes';
import type { StoreContext } from './store-context';
import { commitWithUndo } from './undo';

export interface TaskActions {
  /** Resolves with the new task, or null if it was not saved. Adding a subtask expands its parent. */
  addTask(newTask: NewTask): Promise<Task | null>;
  updateTask(taskId: string, edits: Partial<TaskFields>): Promise<Commit | null>;
  cycleTaskStatus(taskId: string): Promise<Commit | null>;
  reorderTask(taskId: string, toIndex: number): Promise<Commit | null>;
  /** Moves a task up (negative `offset`) or down among its siblings. */
  reorderTaskBy(taskId: string, offset: number): Promise<Commit | null>;
  deleteTask(taskId: string): Promise<Commit | null>;
}

export function createTaskActions(context: StoreContext): TaskActions {
  function commitReorder(rule: Rule): Promise<Commit | null> {
    return commitWithUndo(context, rule, () => ({ message: (strings) => strings.tasks.reordered }));
  }

  return {
    async addTask(newTask) {
      const commit = await commitChanges(context, ({ records, settings }, ruleContext) => ({
        tasks: { put: [createLastTask(records, newTask, ruleContext)] },
        settings: newTask.parentId === null ? settings : expandTasks(settings, [newTask.parentId]),
      }));
      return commit?.changes.tasks?.put?.[0] ?? null;
    },
    updateTask: (taskId, edits) => commitChanges(context, ({ records }) => updateTask(records, taskId, edits)),
    cycleTaskStatus: (taskId) => commitChanges(context, ({ records }) => cycleTaskStatus(records, taskId)),
    reorderTask: (taskId, toIndex) => commitReorder(({ records }) => reorderTask(records, taskId, toIndex)),
    reorderTaskBy: (taskId, offset) =>
      commitReorder(({ records }) => {
        const node = getTaskNode(records, taskId);
        const fromIndex = getChildNodes(records, node.task.projectId, node.task.parentId).indexOf(node);
        return reorderTask(records, taskId, fromIndex + offset);
      }),
    deleteTask: (taskId) =>
      commitChanges(context, ({ records }) => removeTaskNodes(records, [getTaskNode(records, taskId)])),
  };
}
