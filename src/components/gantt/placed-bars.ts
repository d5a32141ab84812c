import type { DayRange } from '@/domain/dates';
import { estimateTextWidth, getLabelPlacement, type LabelPlacement } from '@/domain/gantt/bar-layout';
import type { ItemRow } from '@/domain/gantt/rows';
import { shiftRange } from '@/domain/shift';

import type { ChartLayout, PlacedRow } from './chart-layout';
import type { ActiveDrag } from './use-bar-drag';

export interface PlacedBar {
  row: ItemRow;
  top: number;
  range: DayRange;
  labelPlacement: LabelPlacement;
  isLifted: boolean;
}

/** The unfinished subtasks of a dragged parent follow it, a day at a time. */
function getDisplayedRange(row: ItemRow, range: DayRange, activeDrag: ActiveDrag | null): DayRange {
  const followsDrag = activeDrag && row.node?.task.parentId === activeDrag.row.id && row.status !== 'completed';
  return followsDrag ? shiftRange(range, activeDrag.dayCount) : range;
}

/** Lists the bars of `placedRows`, on screen or not. */
export function placeBars(
  placedRows: readonly PlacedRow[],
  { timeline, visibleDays, rowScale }: ChartLayout,
  activeDrag: ActiveDrag | null,
): PlacedBar[] {
  return placedRows.flatMap(({ row, top }) => {
    if (row.kind === 'section' || !row.range) return [];
    const range = getDisplayedRange(row, row.range, activeDrag);
    const labelPlacement = row.progress
      ? 'none'
      : getLabelPlacement(timeline, range, visibleDays, estimateTextWidth(row.title) * rowScale);
    return { row, top, range, labelPlacement, isLifted: row === activeDrag?.row };
  });
}
