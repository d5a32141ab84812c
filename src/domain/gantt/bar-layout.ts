import type { DayRange, EpochDay } from '@/domain/dates';
import { clamp } from '@/domain/numbers';

import { getPeriod } from './periods';
import { clipRange, getSpan, type Span, type Timeline } from './timeline';

const MIN_BAR_WIDTH = 3;
/** The space inside a bar that its padding and status icon take. */
export const BAR_ICON_SPACE = 32;
export const OUTSIDE_LABEL_GAP = 10;
const MAX_OUTSIDE_LABEL_WIDTH = 240;
/** With this much room a title stays inside its bar, truncated if it is longer. */
const MIN_TRUNCATED_LABEL_WIDTH = 200;

/** Averages for the 12-point caption font. Text cannot be measured before it is laid out. */
const NARROW_CHARACTER_WIDTH = 6.6;
const WIDE_CHARACTER_WIDTH = 12;
const FIRST_WIDE_CODE_POINT = 0x1100;

export type LabelPlacement = 'inside' | 'before' | 'after' | 'none';

type OffscreenSide = 'left' | 'right';

/** Points to an off-screen bar from the viewport's edge. */
export interface EdgeMarker {
  side: OffscreenSide;
  /** The bar's day that is nearest to the viewport. */
  day: EpochDay;
  /** True if `day` is in another year than the first visible day. */
  hasYear: boolean;
}

export function estimateTextWidth(text: string): number {
  let width = 0;
  for (const character of text) {
    width += character.charCodeAt(0) >= FIRST_WIDE_CODE_POINT ? WIDE_CHARACTER_WIDTH : NARROW_CHARACTER_WIDTH;
  }
  return width;
}

/** Returns the part of a bar within `mountedDays`, or null if there is none. */
export function getBarSpan(timeline: Timeline, range: DayRange, mountedDays: DayRange): Span | null {
  'worklet';
  const mountedRange = clipRange(range, mountedDays);
  if (!mountedRange) return null;
  const { left, width } = getSpan(timeline, mountedRange);
  return { left, width: Math.max(width, MIN_BAR_WIDTH) };
}

/** Returns the width of the solid part of a summary bar, measured from the start of its mounted `span`. */
export function getCompletedWidth(timeline: Timeline, range: DayRange, span: Span, completedRatio: number): number {
  if (completedRatio === 1) return span.width;
  const { left, width } = getSpan(timeline, range);
  return clamp(left + width * completedRatio - span.left, 0, span.width);
}

export function getOffscreenSide(range: DayRange, visibleDays: DayRange): OffscreenSide | null {
  if (range.endDay < visibleDays.startDay) return 'left';
  return range.startDay > visibleDays.endDay ? 'right' : null;
}

export function getEdgeMarker(range: DayRange, visibleDays: DayRange): EdgeMarker | null {
  const side = getOffscreenSide(range, visibleDays);
  if (!side) return null;
  const day = side === 'left' ? range.endDay : range.startDay;
  const visibleYear = getPeriod(visibleDays.startDay, 'year');
  return { side, day, hasYear: day < visibleYear.startDay || day > visibleYear.endDay };
}

/**
 * Returns the width from the viewport's left edge to the end of a bar whose start is scrolled away, or null if its
 * start is visible. The first visible day can be partly scrolled away, so it does not count.
 */
export function getPinnedWidth(timeline: Timeline, range: DayRange, visibleDays: DayRange): number | null {
  const isStartHidden = range.startDay <= visibleDays.startDay && range.endDay >= visibleDays.startDay;
  return isStartHidden ? (range.endDay - visibleDays.startDay) * timeline.dayWidth : null;
}

/** Returns the width of a label beside the bar at `span`. It ends within the timeline, which does not scroll in Fit. */
export function getOutsideLabelWidth(timeline: Timeline, span: Span, placement: LabelPlacement): number {
  const space = placement === 'before' ? span.left : timeline.width - span.left - span.width;
  return clamp(space - OUTSIDE_LABEL_GAP, 0, MAX_OUTSIDE_LABEL_WIDTH);
}

/** A label is `none` where it would reach from an off-screen bar into the viewport, over the bar's edge marker. */
export function getLabelPlacement(
  timeline: Timeline,
  range: DayRange,
  visibleDays: DayRange,
  textWidth: number,
): LabelPlacement {
  const offscreenSide = getOffscreenSide(range, visibleDays);
  if (offscreenSide === 'left') return 'none';

  const { left, width } = getSpan(timeline, range);
  const innerWidth = (getPinnedWidth(timeline, range, visibleDays) ?? width) - BAR_ICON_SPACE;
  if (innerWidth >= Math.min(textWidth, MIN_TRUNCATED_LABEL_WIDTH)) return 'inside';

  const spaceAfter = timeline.width - left - width;
  const outsideWidth = Math.min(textWidth, MAX_OUTSIDE_LABEL_WIDTH) + OUTSIDE_LABEL_GAP;
  if (spaceAfter >= outsideWidth || spaceAfter >= left) return 'after';
  return offscreenSide === 'right' ? 'none' : 'before';
}
