import type { Settings } from '@/domain/schemas';
import { collapseTasks, expandTasks } from '@/domain/settings';

import { type Commit, commitChanges } from './commit-changes';
import type { StoreContext } from './store-context';

export interface SettingsActions {
  updateSettings(edits: Partial<Settings>): Promise<Commit | null>;
  toggleLanguage(): Promise<Commit | null>;
  toggleTaskExpanded(taskId: string): Promise<Commit | null>;
  setTasksExpanded(taskIds: readonly string[], isExpanded: boolean): Promise<Commit | null>;
  setChartRowsCollapsed(rowIds: readonly string[], isCollapsed: boolean): void;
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
    setChartRowsCollapsed(rowIds, isCollapsed) {
      const collapsedChartRowIds = new Set(context.store.getState().collapsedChartRowIds);
      for (const rowId of rowIds) {
        if (isCollapsed) collapsedChartRowIds.add(rowId);
        else collapsedChartRowIds.delete(rowId);
      }
      context.store.setState({ collapsedChartRowIds });
    },
  };
}
