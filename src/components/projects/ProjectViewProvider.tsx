import { type ReactElement, type ReactNode, useDeferredValue, useState } from 'react';

import { getTaskTree } from '@/domain/records';
import { filterTaskTree, findMatchingTaskIds, isFilterActive, NO_FILTER } from '@/domain/task-filter';
import { useAppState } from '@/hooks/use-app-store';
import { type ProjectView, ProjectViewContext } from '@/hooks/use-project-view';
import { useRetainedIds } from '@/hooks/use-retained-ids';

interface ProjectViewProviderProps {
  projectId: string;
  initialTaskId?: string;
  children: ReactNode;
}

export function ProjectViewProvider({ projectId, initialTaskId, children }: ProjectViewProviderProps): ReactElement {
  const tree = useAppState((state) => getTaskTree(state.records, projectId));
  const today = useAppState((state) => state.today);
  const [revealRequest, setRevealRequest] = useState(initialTaskId ? { taskId: initialTaskId } : null);
  const [filter, setFilter] = useState(NO_FILTER);

  // The rows follow the search field at a lower priority, so typing stays responsive in a large plan.
  const deferredFilter = useDeferredValue(filter);
  const isFiltered = isFilterActive(filter) && isFilterActive(deferredFilter);
  const visibleIds = useRetainedIds(isFiltered ? findMatchingTaskIds(tree, deferredFilter, today) : [], deferredFilter);

  const clearFilter = (): void => setFilter(NO_FILTER);

  function revealTask(taskId: string): void {
    setFilter(NO_FILTER);
    setRevealRequest({ taskId });
  }

  const view: ProjectView = {
    projectId,
    tree,
    visibleTree: isFiltered ? filterTaskTree(tree, visibleIds) : tree,
    filter,
    isFiltered,
    setFilter,
    clearFilter,
    revealRequest,
    revealTask,
  };
  return <ProjectViewContext value={view}>{children}</ProjectViewContext>;
}
