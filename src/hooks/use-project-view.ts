import { createContext } from 'react';

import type { TaskFilter } from '@/domain/task-filter';
import type { TaskTree } from '@/domain/task-tree';

import { useRequiredContext } from './use-required-context';
import { useTaskEditor } from './use-task-detail';

/** What the List and Gantt tabs of one project share. It changes with every edit, so rows do not read it. */
export interface ProjectView {
  projectId: string;
  tree: TaskTree;
  /** `tree` after search and filter. */
  visibleTree: TaskTree;
  filter: TaskFilter;
  isFiltered: boolean;
  setFilter: (filter: TaskFilter) => void;
  clearFilter: () => void;
  /** A new object whenever a task should be scrolled into view. */
  revealRequest: { taskId: string } | null;
  revealTask: (taskId: string) => void;
}

export const ProjectViewContext = createContext<ProjectView | null>(null);

export function useProjectView(): ProjectView & { openComposer: () => void } {
  const view = useRequiredContext(ProjectViewContext, 'ProjectViewProvider');
  const { showComposer } = useTaskEditor();
  const { projectId } = view;
  const openComposer = (): void => showComposer({ projectId, parentId: null });
  return { ...view, openComposer };
}
