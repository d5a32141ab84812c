import { type ReactElement, type Ref, useImperativeHandle } from 'react';

import { getDraggedRange } from '@/domain/gantt/drag';
import { type ChartScale, getNextScale } from '@/domain/gantt/timeline';
import { useAppState } from '@/hooks/use-app-store';

import type { ChartLayout } from './chart-layout';
import { ChartBody, type ChartRowsProps } from './ChartBody';
import { ChartHeader } from './ChartHeader';
import { useTimelineScrollContext } from './TimelineProvider';
import { useBarDrag } from './use-bar-drag';
import type { ChartHandle } from './use-chart-controls';
import { type RevealRequest, useRowReveal } from './use-row-reveal';
import { useRowScroll } from './use-row-scroll';

export interface ChartContentProps extends ChartRowsProps {
  ref: Ref<ChartHandle>;
  layout: ChartLayout;
  columnTitle: string;
  scale: ChartScale;
  onSelectScale: (scale: ChartScale) => void;
  revealRequest?: RevealRequest | null;
}

/** Connects the header and the body to the vertical position, the drag and the commands that move the viewport. */
export function ChartContent(props: ChartContentProps): ReactElement {
  const { ref, layout, columnTitle, scale, onSelectScale, revealRequest = null, ...rowsProps } = props;
  const { rows, bottomInset = 0, onCommitDrag } = rowsProps;
  const today = useAppState((state) => state.today);
  const { scrollToDay, revealRange, anchorAt } = useTimelineScrollContext();
  const rowScroll = useRowScroll(layout.rowHeight);
  const barDrag = useBarDrag({ rows, layout, scrollY: rowScroll.scrollY, onCommitDrag });
  const { activeDrag } = barDrag;

  useImperativeHandle(ref, () => ({ scrollToToday: () => scrollToDay(today) }));

  useRowReveal(layout.isMeasured ? revealRequest : null, rows, (rowIndex) => {
    rowScroll.revealRow(rowIndex, layout.viewportHeight - bottomInset);
    const row = rows[rowIndex];
    if (row?.kind === 'item' && row.range) revealRange(row.range);
  });

  function stepScale(isZoomingIn: boolean, focalX: number): void {
    const nextScale = getNextScale(scale, isZoomingIn);
    if (nextScale === scale) return;
    anchorAt(Math.max(focalX - layout.titleWidth, 0));
    onSelectScale(nextScale);
  }

  return (
    <>
      <ChartHeader
        columnTitle={columnTitle}
        layout={layout}
        markedRange={activeDrag && getDraggedRange(activeDrag.drag, activeDrag.dayCount)}
      />
      <ChartBody {...rowsProps} layout={layout} rowScroll={rowScroll} barDrag={barDrag} onPinchStep={stepScale} />
    </>
  );
}
