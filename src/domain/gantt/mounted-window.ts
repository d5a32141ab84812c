import type { DayRange } from '@/domain/dates';
import { clamp } from '@/domain/numbers';

import { getDaysInSpan, type Span, type Timeline } from './timeline';

/** The mounted window moves in steps, so that most scroll events mount nothing. */
export const ROW_STEP = 4;
const ROW_OVERSCAN = 8;
const X_STEP = 180;
const X_OVERSCAN = 360;

/** `endIndex` is exclusive. */
interface IndexRange {
  startIndex: number;
  endIndex: number;
}

export function getMountedDays(timeline: Timeline, viewport: Span, hasOverscan: boolean): DayRange {
  if (!hasOverscan) return getDaysInSpan(timeline, viewport);
  const steppedLeft = Math.floor(viewport.left / X_STEP) * X_STEP;
  const left = Math.max(steppedLeft - X_OVERSCAN, 0);
  const right = Math.min(steppedLeft + X_STEP + viewport.width + X_OVERSCAN, timeline.width);
  return getDaysInSpan(timeline, { left, width: right - left });
}

interface RowViewport {
  /** The first visible row, rounded down to a multiple of ROW_STEP. */
  firstIndex: number;
  visibleCount: number;
  rowCount: number;
}

/** The result can extend past the last row, because the grid also fills the space below it. */
export function getMountedRows({ firstIndex, visibleCount, rowCount }: RowViewport, hasOverscan: boolean): IndexRange {
  // After rows are removed, the scroll event that corrects firstIndex arrives only after the render.
  const startIndex = clamp(firstIndex, 0, Math.max(rowCount - visibleCount, 0));
  if (!hasOverscan) return { startIndex, endIndex: startIndex + visibleCount };
  return {
    startIndex: Math.max(startIndex - ROW_OVERSCAN, 0),
    endIndex: startIndex + ROW_STEP + visibleCount + ROW_OVERSCAN,
  };
}
