import { type ReactElement, type Ref, useImperativeHandle } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { DayRange } from '@/domain/dates';
import { getOffscreenSide } from '@/domain/gantt/bar-layout';
import { getDraggedRange } from '@/domain/gantt/drag';
import { getMountedDays, getMountedRows } from '@/domain/gantt/mounted-window';
import {
  type ChartScale,
  createInitialAnchor,
  createTimeline,
  getDaysInSpan,
  getNextScale,
} from '@/domain/gantt/timeline';
import { useAppState } from '@/hooks/use-app-store';
import { createThemedStyles } from '@/hooks/use-theme';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { BORDER_WIDTH, RADIUS } from '@/theme/metrics';

import { type ChartLayout, getTitleWidth, HEADER_HEIGHT, ROW_HEIGHT } from './chart-layout';
import { ChartBody, type ChartContentProps } from './ChartBody';
import { ChartHeader } from './ChartHeader';
import { useBarDrag } from './use-bar-drag';
import type { ChartHandle } from './use-chart-controls';
import { useChartHeight } from './use-chart-height';
import { type RevealRequest, useRowReveal } from './use-row-reveal';
import { useRowScroll } from './use-row-scroll';
import { useTimelineScroll } from './use-timeline-scroll';

interface GanttChartProps extends ChartContentProps {
  ref: Ref<ChartHandle>;
  /** Given instead of measured, so that the first commit already has bars. The chart fills the available height. */
  width: number;
  columnTitle: string;
  /** Covers every bar, hidden ones included. Null if nothing has dates. */
  barRange: DayRange | null;
  scale: ChartScale;
  onSelectScale: (scale: ChartScale) => void;
  revealRequest?: RevealRequest | null;
}

/** The chart of a project and of all projects. It mounts only the rows and days in and around its viewport. */
export function GanttChart(props: GanttChartProps): ReactElement {
  const { ref, width, columnTitle, barRange, scale, onSelectScale, revealRequest = null, ...contentProps } = props;
  const { rows, bottomInset = 0, onCommitDrag } = contentProps;
  const styles = useStyles();
  const today = useAppState((state) => state.today);
  const { rowScale } = useWindowLayout();
  const { height, isMeasured, onLayout } = useChartHeight();

  const titleWidth = getTitleWidth(width);
  const viewportWidth = width - titleWidth;
  const viewportHeight = height - HEADER_HEIGHT * rowScale;
  const rowHeight = ROW_HEIGHT * rowScale;
  const timeline = createTimeline(scale, barRange, today, viewportWidth);
  const initialAnchor = createInitialAnchor(barRange, today);

  const timelineScroll = useTimelineScroll({ timeline, viewportWidth, isMeasured, initialAnchor });
  const { scrollRef, scrollX, offset, scrollToDay, anchorAt } = timelineScroll;
  const rowScroll = useRowScroll(rowHeight);
  const { scrollY, firstIndex, revealRow } = rowScroll;
  const barDrag = useBarDrag({ rows, timeline, viewportWidth, scrollRef, scrollX, scrollY, onCommitDrag });
  const { activeDrag } = barDrag;

  // The first commit has no overscan, which shortens the time to the first frame.
  const viewport = { left: offset, width: viewportWidth };
  const visibleDays = getDaysInSpan(timeline, viewport);
  const mountedDays = getMountedDays(timeline, viewport, isMeasured);
  const visibleCount = Math.ceil(viewportHeight / rowHeight);
  const mountedRange = getMountedRows({ firstIndex, visibleCount, rowCount: rows.length }, isMeasured);
  const layout: ChartLayout = { timeline, titleWidth, viewportWidth, rowScale, rowHeight, visibleDays, mountedDays };

  useImperativeHandle(ref, () => ({ scrollToToday: () => scrollToDay(today) }));

  useRowReveal(isMeasured ? revealRequest : null, rows, (rowIndex) => {
    revealRow(rowIndex, viewportHeight - bottomInset);
    const row = rows[rowIndex];
    if (row?.kind === 'item' && row.range && getOffscreenSide(row.range, visibleDays)) scrollToDay(row.range.startDay);
  });

  function stepScale(isZoomingIn: boolean, focalX: number): void {
    const nextScale = getNextScale(scale, isZoomingIn);
    if (nextScale === scale) return;
    anchorAt(Math.max(focalX - titleWidth, 0));
    onSelectScale(nextScale);
  }

  return (
    <Card testID="gantt-chart" onLayout={onLayout} style={[styles.card, { width }]}>
      <View style={styles.clip}>
        <View style={[styles.columnDivider, { left: titleWidth - BORDER_WIDTH.thin }]} />
        <ChartHeader
          columnTitle={columnTitle}
          layout={layout}
          scrollX={scrollX}
          markedRange={activeDrag && getDraggedRange(activeDrag.drag, activeDrag.dayCount)}
        />
        <ChartBody
          {...contentProps}
          layout={layout}
          mountedRange={mountedRange}
          timelineScroll={timelineScroll}
          rowScroll={rowScroll}
          barDrag={barDrag}
          onPinchStep={stepScale}
        />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flex: 1, alignSelf: 'center' },
  clip: { flex: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
  columnDivider: { position: 'absolute', top: 0, bottom: 0, width: BORDER_WIDTH.thin, backgroundColor: colors.border },
}));
