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

export interface PositionedBar {
  row: ItemRow;
  top: number;
  range: DayRange;
  labelPlacement: LabelPlacement;
  /** Above 0 if the bar's icon and inner title stay at the viewport's left edge, in this width. */
  pinnedWidth: number;
  marker: EdgeMarker | null;
  isLifted: boolean;
}

/** The unfinished subtasks of a dragged parent follow it, a day at a time. */
function getDisplayedRange(row: ItemRow, range: DayRange, activeDrag: ActiveDrag | null): DayRange {
  const followsDrag = activeDrag && row.node?.task.parentId === activeDrag.row.id && row.status !== 'completed';
  return followsDrag ? shiftRange(range, activeDrag.dayCount) : range;
}

/** Lists the bars of `positionedRows`, on screen or not. */
export function positionBars(
  positionedRows: readonly PositionedRow[],
  { timeline, visibleDays, viewportWidth, rowScale }: ChartLayout,
  activeDrag: ActiveDrag | null,
): PositionedBar[] {
  return positionedRows.flatMap(({ row, top }): PositionedBar | [] => {
    if (row.kind === 'section' || !row.range) return [];
    const range = getDisplayedRange(row, row.range, activeDrag);
    const isLifted = row === activeDrag?.row;
    const bar = { row, top, range, isLifted, marker: isLifted ? null : getEdgeMarker(range, visibleDays) };
    if (row.progress) return { ...bar, labelPlacement: 'none', pinnedWidth: 0 };
    const pinnedWidth = Math.min(getPinnedWidth(timeline, range, visibleDays) ?? 0, viewportWidth);
    return {
      ...bar,
      labelPlacement: getLabelPlacement(timeline, range, visibleDays, estimateTextWidth(row.title) * rowScale),
      pinnedWidth: pinnedWidth >= BAR_ICON_SPACE ? pinnedWidth : 0,
    };
  });
}
