import { type DayRange, mergeRanges } from '@/domain/dates';
import { clamp } from '@/domain/numbers';

import type { ChartRow } from './rows';
import { getDayAt, getSpan, type Timeline } from './timeline';

/** The finger scrolls the timeline within this distance of an edge, fastest at the edge itself. */
const AUTO_SCROLL_ZONE_WIDTH = 48;
const MAX_AUTO_SCROLL_POINTS_PER_MS = 0.6;

/** `schedule` draws the first range of an undated task, from the pressed day to the finger. */
export type DragMode = 'move' | 'resizeStart' | 'resizeEnd' | 'schedule';

export interface Drag {
  rowId: string;
  mode: DragMode;
  /** The dragged days before the drag. */
  range: DayRange;
}

/** What a long press in a row can drag. It is plain data, because the UI thread gets a copy. */
interface DragTarget {
  rowId: string;
  /** Null for an undated task. */
  barRange: DayRange | null;
  movableRange: DayRange | null;
}

/** A parent whose dates follow its subtasks moves only the unfinished ones, and nothing if there are none. */
export function getMovableRange(row: ChartRow): DayRange | null {
  if (row.kind === 'section') return null;
  if (!row.node?.hasDerivedRange) return row.range;
  return mergeRanges(row.node.subtasks.map(({ status, range }) => (status === 'completed' ? null : range)));
}

export function isResizable(row: ChartRow): boolean {
  return row.kind === 'item' && row.range !== null && !row.node?.hasDerivedRange;
}

export function getDragTarget(row: ChartRow): DragTarget | null {
  return row.kind === 'item' ? { rowId: row.id, barRange: row.range, movableRange: getMovableRange(row) } : null;
}

/** Returns the drag that a long press at content coordinate `x` starts. A short bar counts as `minTargetWidth` wide. */
export function findDrag(target: DragTarget, timeline: Timeline, x: number, minTargetWidth: number): Drag | null {
  'worklet';
  const { rowId, barRange, movableRange } = target;
  if (!barRange) {
    const day = Math.floor(getDayAt(timeline, x));
    return { rowId, mode: 'schedule', range: { startDay: day, endDay: day } };
  }
  const { left, width } = getSpan(timeline, barRange);
  const isOnBar = Math.abs(x - (left + width / 2)) <= Math.max(width, minTargetWidth) / 2;
  return isOnBar && movableRange ? { rowId, mode: 'move', range: movableRange } : null;
}

/** Limits `dayCount` so that a resize leaves at least one day. */
export function limitDayCount({ mode, range }: Drag, dayCount: number): number {
  'worklet';
  if (mode === 'resizeStart') return Math.min(dayCount, range.endDay - range.startDay);
  return mode === 'resizeEnd' ? Math.max(dayCount, range.startDay - range.endDay) : dayCount;
}

/** `dayCount` is fractional while the bar follows the finger. */
export function getDraggedRange(drag: Drag, dayCount: number): DayRange {
  'worklet';
  const { startDay, endDay } = drag.range;
  const offset = limitDayCount(drag, dayCount);
  switch (drag.mode) {
    case 'move':
      return { startDay: startDay + offset, endDay: endDay + offset };
    case 'resizeStart':
      return { startDay: startDay + offset, endDay };
    case 'resizeEnd':
      return { startDay, endDay: endDay + offset };
    case 'schedule':
      return { startDay: startDay + Math.min(offset, 0), endDay: endDay + Math.max(offset, 0) };
  }
}

/**
 * Returns points per millisecond, negative towards earlier days. `fingerX` is relative to the viewport. Only the edge
 * that the finger has moved towards scrolls, so a bar can be lifted next to an edge.
 */
export function getAutoScrollSpeed(fingerX: number, translationX: number, viewportWidth: number): number {
  'worklet';
  const edgeDistance = translationX < 0 ? fingerX : viewportWidth - fingerX;
  const depth = Math.min(AUTO_SCROLL_ZONE_WIDTH - edgeDistance, Math.abs(translationX));
  return Math.sign(translationX) * clamp(depth / AUTO_SCROLL_ZONE_WIDTH, 0, 1) * MAX_AUTO_SCROLL_POINTS_PER_MS;
}
