import type { ReactNode } from 'react';

import { getBarSpan, getCompletedWidth, getOutsideLabelWidth } from '@/domain/gantt/bar-layout';

import type { ChartLayout } from './chart-layout';
import { ChartBar } from './ChartBar';
import { getBarLabel, type PositionedBar } from './positioned-bars';
import type { RowHandlers } from './row-handlers';
import { useMountedDays, useViewport } from './TimelineProvider';

interface BarLayerProps extends RowHandlers {
  bars: readonly PositionedBar[];
  layout: ChartLayout;
}

/** Bars are clipped to the mounted days, because a view that spans years is costly to draw. */
export function BarLayer({ bars, layout, onOpenRow, onCommitDrag }: BarLayerProps): ReactNode {
  const { timeline, rowScale } = layout;
  const { visibleDays } = useViewport();
  const mountedDays = useMountedDays();
  return bars.map((bar) => {
    const { row, top, range, isLifted } = bar;
    const span = getBarSpan(timeline, range, mountedDays);
    if (!span) return null;
    const { placement, pinnedWidth } = getBarLabel(bar, layout, visibleDays);
    const completedRatio = row.progress ? row.progress.completedCount / row.progress.leafCount : 0;
    return (
      <ChartBar
        key={row.id}
        row={row}
        top={top}
        left={span.left}
        width={span.width}
        completedWidth={getCompletedWidth(timeline, range, span, completedRatio)}
        rowScale={rowScale}
        labelPlacement={placement}
        outsideLabelWidth={getOutsideLabelWidth(timeline, span, placement)}
        isContentPinned={pinnedWidth > 0}
        isLifted={isLifted}
        onOpenRow={onOpenRow}
        onCommitDrag={onCommitDrag}
      />
    );
  });
}
