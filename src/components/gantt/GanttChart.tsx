import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { DayRange } from '@/domain/dates';
import { createInitialAnchor } from '@/domain/gantt/timeline';
import { useAppState } from '@/hooks/use-app-store';
import { createThemedStyles } from '@/hooks/use-theme';
import { BORDER_WIDTH, RADIUS } from '@/theme/metrics';

import { ChartContent, type ChartContentProps } from './ChartContent';
import { TimelineProvider } from './TimelineProvider';
import { useChartLayout } from './use-chart-layout';

interface GanttChartProps extends Omit<ChartContentProps, 'layout'> {
  /** Given instead of measured, so that the first commit already has bars. The chart fills the available height. */
  width: number;
  /** Covers every bar, hidden ones included. Null if nothing has dates. */
  barRange: DayRange | null;
}

/** The chart of a project and of all projects. It mounts only the rows and days in and around its viewport. */
export function GanttChart({ width, barRange, ...contentProps }: GanttChartProps): ReactElement {
  const styles = useStyles();
  const today = useAppState((state) => state.today);
  const { layout, onLayout } = useChartLayout(width, contentProps.scale, barRange);
  return (
    <Card testID="gantt-chart" onLayout={onLayout} style={[styles.card, { width }]}>
      <View style={styles.clip}>
        <View style={[styles.columnDivider, { left: layout.titleWidth - BORDER_WIDTH.thin }]} />
        <TimelineProvider layout={layout} initialAnchor={createInitialAnchor(barRange, today)}>
          <ChartContent {...contentProps} layout={layout} />
        </TimelineProvider>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flex: 1, alignSelf: 'center' },
  clip: { flex: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
  columnDivider: { position: 'absolute', top: 0, bottom: 0, width: BORDER_WIDTH.thin, backgroundColor: colors.border },
}));
