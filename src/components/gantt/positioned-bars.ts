import type { DayRange } from '@/domain/dates';
import {
  BAR_ICON_SPACE,
  type EdgeMarker,
  estimateTextWidth,
  getEdgeMarker,
  getLabelPlacement,
  getPinnedWidth,
  type LabelPlacement,
} from '@/domain/gantt/bar-layout';
import type { ItemRow } from '@/domain/gantt/rows';
import { shiftRange } from '@/domain/shift';

import type { ChartLayout, PositionedRow } from './chart-layout';
import type { ActiveDrag } from './use-bar-drag';

/** No title is wider than this multiple of its estimated width. */
const MAX_TEXT_WIDTH_RATIO = 2;

/** The bar of a mounted row. Nothing in it depends on the horizontal position. */
export interface PositionedBar {
  row: ItemRow;
  top: number;
  range: DayRange;
  isLifted: boolean;
}

interface BarLabel {
  placement: LabelPlacement;
  /** Above 0 if the bar's icon and inner title stay at the viewport's left edge, in this width. */
  pinnedWidth: number;
}

/** The unfinished subtasks of a dragged parent follow it, a day at a time. */
function getDisplayedRange(row: ItemRow, range: DayRange, activeDrag: ActiveDrag | null): DayRange {
  const followsDrag = activeDrag && row.node?.task.parentId === activeDrag.row.id && row.status !== 'completed';
  return followsDrag ? shiftRange(range, activeDrag.dayCount) : range;
}

/** Lists the bars of `positionedRows`, on screen or not. */
export function positionBars(positionedRows: readonly PositionedRow[], activeDrag: ActiveDrag | null): PositionedBar[] {
  return positionedRows.flatMap(({ row, top }) => {
    if (row.kind === 'section' || !row.range) return [];
    return { row, top, range: getDisplayedRange(row, row.range, activeDrag), isLifted: row === activeDrag?.row };
  });
}

export function getBarMarker({ range, isLifted }: PositionedBar, visibleDays: DayRange): EdgeMarker | null {
  return isLifted ? null : getEdgeMarker(range, visibleDays);
}

/** A summary bar has no label, and a lifted bar's label is on the copy that follows the finger. */
export function getBarLabel(bar: PositionedBar, layout: ChartLayout, visibleDays: DayRange): BarLabel {
  const { row, range, isLifted } = bar;
  const { timeline, viewportWidth, rowScale } = layout;
  if (row.progress || isLifted) return { placement: 'none', pinnedWidth: 0 };
  const textWidth = estimateTextWidth(row.title) * rowScale;
  const placement = getLabelPlacement(timeline, range, visibleDays, textWidth);
  // Limited to what the content can fill, the width stays the same for most scrolled days.
  const maxContentWidth = BAR_ICON_SPACE + (placement === 'inside' ? textWidth * MAX_TEXT_WIDTH_RATIO : 0);
  const pinnedWidth = Math.min(getPinnedWidth(timeline, range, visibleDays) ?? 0, viewportWidth, maxContentWidth);
  return { placement, pinnedWidth: pinnedWidth >= BAR_ICON_SPACE ? pinnedWidth : 0 };
}
