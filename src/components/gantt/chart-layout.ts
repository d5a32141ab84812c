import type { ChartRow } from '@/domain/gantt/rows';
import type { Timeline } from '@/domain/gantt/timeline';
import { ICON_SIZE } from '@/theme/metrics';

/** Heights are multiplied by the window's `rowScale`. */
export const ROW_HEIGHT = 44;
export const HEADER_HEIGHT = 68;
export const BAR_HEIGHT = 28;

const WIDE_TITLE_WIDTH = 240;
const NARROW_TITLE_WIDTH = 120;
const MIN_WIDE_CHART_WIDTH = 600;

/** Distances from the title column's left edge, except for `end` and `chevronSize`. */
interface TitleInsets {
  chevron: number;
  chevronSize: number;
  title: number;
  nestedTitle: number;
  end: number;
}

const WIDE_TITLE_INSETS: TitleInsets = { chevron: 9, chevronSize: ICON_SIZE.lg, title: 34, nestedTitle: 44, end: 12 };
const NARROW_TITLE_INSETS: TitleInsets = { chevron: 1, chevronSize: ICON_SIZE.md, title: 20, nestedTitle: 26, end: 4 };

/** The sizes that the chart's layers share. A scroll does not change them. */
export interface ChartLayout {
  timeline: Timeline;
  titleWidth: number;
  /** The size of the timeline's visible part. */
  viewportWidth: number;
  viewportHeight: number;
  rowScale: number;
  rowHeight: number;
  /** False before the first layout and while the tab is hidden. There is no overscan then, which shortens the first commit. */
  isMeasured: boolean;
}

/** A mounted row and its y in the scrollable content. */
export interface PositionedRow {
  row: ChartRow;
  top: number;
}

export function getTitleWidth(chartWidth: number): number {
  return chartWidth < MIN_WIDE_CHART_WIDTH ? NARROW_TITLE_WIDTH : WIDE_TITLE_WIDTH;
}

export function isNarrowTitleColumn(titleWidth: number): boolean {
  return titleWidth === NARROW_TITLE_WIDTH;
}

export function getTitleInsets(titleWidth: number): TitleInsets {
  return isNarrowTitleColumn(titleWidth) ? NARROW_TITLE_INSETS : WIDE_TITLE_INSETS;
}
