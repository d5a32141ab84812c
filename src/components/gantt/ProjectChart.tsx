import { type ReactElement, type Ref, useEffect } from 'react';

import { type Drag, getDraggedRange } from '@/domain/gantt/drag';
import { getSectionId, type ItemRow, listFilteredTaskRows, listTaskRows } from '@/domain/gantt/rows';
import type { ChartScale } from '@/domain/gantt/timeline';
import { summarizeProject } from '@/domain/project-summary';
import { useAppState, useAppStore, useDictionary } from '@/hooks/use-app-store';
import { useContentBottomInset } from '@/hooks/use-content-bottom-inset';
import { useProjectView } from '@/hooks/use-project-view';
import { useOpenTask, useOpenTaskId } from '@/hooks/use-task-detail';

import { GanttChart } from './GanttChart';
import type { ChartHandle } from './use-chart-controls';
import type { RevealRequest } from './use-row-reveal';

interface ProjectChartProps {
  ref: Ref<ChartHandle>;
  width: number;
  scale: ChartScale;
  onSelectScale: (scale: ChartScale) => void;
  revealRequest: RevealRequest | null;
}

/** Expands whatever hides the requested task's row. */
function useExpandForReveal(request: RevealRequest | null, sectionId: string): void {
  const { store, actions } = useAppStore();
  useEffect(() => {
    const task = request && store.getState().records.tasks.get(request.taskId);
    if (!task) return;
    const containerId = task.startDate === null && task.endDate === null ? sectionId : task.parentId;
    if (containerId !== null) actions.setChartRowsCollapsed([containerId], false);
  }, [request, sectionId, store, actions]);
}

/** The editable chart of the open project. */
export function ProjectChart(props: ProjectChartProps): ReactElement {
  const strings = useDictionary();
  const { actions } = useAppStore();
  const { projectId, tree, visibleTree, isFiltered } = useProjectView();
  const collapsedRowIds = useAppState((state) => state.collapsedChartRowIds);
  const openTask = useOpenTask();
  const openTaskId = useOpenTaskId();
  const bottomInset = useContentBottomInset();
  const sectionId = getSectionId(projectId);
  useExpandForReveal(props.revealRequest, sectionId);

  const isRowExpanded = (rowId: string): boolean => !collapsedRowIds.has(rowId);
  const setRowExpanded = (rowId: string, isExpanded: boolean): void =>
    actions.setChartRowsCollapsed([rowId], !isExpanded);
  const openRow = (row: ItemRow): void => openTask(row.id);
  const commitDrag = (drag: Drag, dayCount: number): Promise<unknown> =>
    drag.mode === 'move'
      ? actions.moveTaskDates(drag.rowId, dayCount)
      : actions.setTaskRange(drag.rowId, getDraggedRange(drag, dayCount));

  const rows = isFiltered
    ? listFilteredTaskRows(tree, visibleTree, sectionId, isRowExpanded)
    : listTaskRows(tree, sectionId, isRowExpanded);

  return (
    <GanttChart
      {...props}
      columnTitle={strings.gantt.taskColumn}
      rows={rows}
      barRange={summarizeProject(tree).range}
      highlightedRowId={openTaskId}
      bottomInset={bottomInset}
      isRowExpanded={isRowExpanded}
      onSetRowExpanded={setRowExpanded}
      onOpenRow={openRow}
      onCommitDrag={commitDrag}
    />
  );
}
