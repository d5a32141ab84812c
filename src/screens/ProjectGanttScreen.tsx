import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChartControls } from '@/components/gantt/ChartControls';
import { NoDatesNotice } from '@/components/gantt/NoDatesNotice';
import { ProjectChart } from '@/components/gantt/ProjectChart';
import { useChartControls } from '@/components/gantt/use-chart-controls';
import type { RevealRequest } from '@/components/gantt/use-row-reveal';
import { ProjectHeader } from '@/components/projects/ProjectHeader';
import { NoResults } from '@/components/tasks/NoResults';
import { NoTasks } from '@/components/tasks/NoTasks';
import { summarizeProject } from '@/domain/project-summary';
import { useActions, useAppState, useDictionary } from '@/hooks/use-app-store';
import { useTabBottomInset } from '@/hooks/use-content-bottom-inset';
import { useProjectPaneWidth } from '@/hooks/use-project-pane-width';
import { useProjectView } from '@/hooks/use-project-view';
import type { RootScreenProps } from '@/navigation/routes';
import { SPACING } from '@/theme/metrics';

const CHART_MARGIN = SPACING.md;

/** Leaves out a request that the List tab made before the chart first opened, so that it still opens at today. */
function useChartRevealRequest(): RevealRequest | null {
  const { revealRequest } = useProjectView();
  const stack = useNavigation().getParent<RootScreenProps<'Project'>['navigation']>();
  const [listRequest] = useState(() => {
    const hasChartTarget = stack.getState().routes.some(({ params }) => params && 'chartTarget' in params);
    return hasChartTarget ? null : revealRequest;
  });
  return revealRequest === listRequest ? null : revealRequest;
}

export function ProjectGanttScreen(): ReactElement {
  const strings = useDictionary();
  const { tree, visibleTree } = useProjectView();
  const { updateSettings } = useActions();
  const storedScale = useAppState((state) => state.settings.ganttScale);
  const { chartRef, scale, selectScale, showToday } = useChartControls(storedScale, (ganttScale) =>
    updateSettings({ ganttScale }),
  );
  const revealRequest = useChartRevealRequest();
  const width = useProjectPaneWidth() - 2 * CHART_MARGIN;
  const marginBottom = useTabBottomInset();
  const hasTasks = tree.length > 0;
  const emptyState = hasTasks ? (
    <NoResults />
  ) : (
    <NoTasks icon="event" title={strings.gantt.emptyTitle} message={strings.gantt.noTasksMessage} />
  );

  return (
    <>
      <ProjectHeader
        tab="gantt"
        controls={hasTasks && <ChartControls scale={scale} onSelectScale={selectScale} onShowToday={showToday} />}
      />
      {visibleTree.length > 0 ? (
        <View style={[styles.content, { marginBottom }]}>
          {summarizeProject(tree).range === null && <NoDatesNotice />}
          <ProjectChart
            ref={chartRef}
            width={width}
            scale={scale}
            onSelectScale={selectScale}
            revealRequest={revealRequest}
          />
        </View>
      ) : (
        emptyState
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.sm, paddingHorizontal: CHART_MARGIN, paddingBottom: SPACING.sm },
});
