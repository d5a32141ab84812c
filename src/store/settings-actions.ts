import type { Settings } from '@/domain/schemas';
import { collapseTasks, expandTasks } from '@/domain/settings';

import { type Commit, commitChanges } from './commit-changes';
import type { StoreContext } from './store-context';

export interface SettingsActions {
  updateSettings(edits: Partial<Settings>): Promise<Commit | null>;
  toggleLanguage(): Promise<Commit | null>;
  toggleTaskExpanded(taskId: string): Promise<Commit | null>;
  setTasksExpanded(taskIds: readonly string[], isExpanded: boolean): Promise<Commit | null>;
}

export function createSettingsActions(context: StoreContext): SettingsActions {
  function commitSettings(update: (settings: Settings) => Settings): Promise<Commit | null> {
    return commitChanges(context, ({ settings }) => ({ settings: update(settings) }));
  }

  return {
    updateSettings: (edits) => commitSettings((settings) => ({ ...settings, ...edits })),
    toggleLanguage: () =>
      commitSettings((settings) => ({ ...settings, language: settings.language === 'ja' ? 'en' : 'ja' })),
    toggleTaskExpanded: (taskId) =>
      commitSettings((settings) =>
        (settings.expandedTaskIds.includes(taskId) ? collapseTasks : expandTasks)(settings, [taskId]),
      ),
    setTasksExpanded: (taskIds, isExpanded) =>
      commitSettings((settings) => (isExpanded ? expandTasks : collapseTasks)(settings, taskIds)),
  };
}
