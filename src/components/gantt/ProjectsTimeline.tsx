import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { mergeRanges } from '@/domain/dates';
import { getSectionId, type ItemRow, listProjectRows } from '@/domain/gantt/rows';
import { useDictionary } from '@/hooks/use-app-store';
import { useFocusedAppState } from '@/hooks/use-focused-app-state';
import { useContentWidth } from '@/hooks/use-task-detail';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { SPACING } from '@/theme/metrics';

import { ChartControls } from './ChartControls';
import { GanttChart } from './GanttChart';
import { type ColumnScale, useChartControls } from './use-chart-controls';

const SECTION_ID = getSectionId('projects');

interface ProjectsTimelineProps {
  onOpenProject: (projectId: string, taskId?: string) => void;
}

/** The read-only chart of all projects. Each project starts collapsed to its summary bar. */
export function ProjectsTimeline({ onOpenProject }: ProjectsTimelineProps): ReactElement {
  const strings = useDictionary();
  const records = useFocusedAppState((state) => state.records);
  const [columnScale, setColumnScale] = useState<ColumnScale>('week');
  const { chartRef, scale, selectScale, showToday } = useChartControls(columnScale, setColumnScale);
  const { gutter, isShort } = useWindowLayout();
  const { bottom } = useSafeAreaInsets();
  const width = useContentWidth() - 2 * gutter;
  const [expandedRowIds, setExpandedRowIds] = useState([SECTION_ID]);

  const isRowExpanded = (rowId: string): boolean => expandedRowIds.includes(rowId);
  const setRowExpanded = (rowId: string, isExpanded: boolean): void =>
    setExpandedRowIds((rowIds) => (isExpanded ? [...rowIds, rowId] : rowIds.filter((id) => id !== rowId)));
  const openRow = ({ id, node }: ItemRow): void => (node ? onOpenProject(node.task.projectId, id) : onOpenProject(id));

  const rows = listProjectRows(records, SECTION_ID, isRowExpanded);
  const spacing = isShort ? SPACING.xs : SPACING.md;

  return (
    <View
      style={[
        styles.timeline,
        { gap: spacing, paddingTop: spacing, paddingHorizontal: gutter, paddingBottom: bottom + spacing },
      ]}
    >
      <ChartControls scale={scale} onSelectScale={selectScale} onShowToday={showToday} />
      <GanttChart
        ref={chartRef}
        width={width}
        columnTitle={strings.gantt.projectColumn}
        rows={rows}
        barRange={mergeRanges(rows.map((row) => (row.kind === 'item' ? row.range : null)))}
        scale={scale}
        onSelectScale={selectScale}
        isRowExpanded={isRowExpanded}
        onSetRowExpanded={setRowExpanded}
        onOpenRow={openRow}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { flex: 1 },
});
