import { countDays, type DayRange } from '@/domain/dates';

import { clipRange, getSpan, type Span, type Timeline } from './timeline';

export const MIN_BAR_WIDTH = 3;
/** The space inside a bar that its padding and status icon take. */
export const BAR_ICON_SPACE = 32;
export const OUTSIDE_LABEL_GAP = 8;
export const MAX_OUTSIDE_LABEL_WIDTH = 240;
/** With this much room a title stays inside its bar, truncated if it is longer. */
const MIN_TRUNCATED_LABEL_WIDTH = 200;

/** Averages for the 12-point caption font. Text cannot be measured before it is laid out. */
const NARROW_CHARACTER_WIDTH = 6.6;
const WIDE_CHARACTER_WIDTH = 12;
const FIRST_WIDE_CODE_POINT = 0x1100;

/** `pinned` is inside the bar at the viewport's left edge, for a bar whose start is scrolled away. */
export type LabelPlacement = 'inside' | 'pinned' | 'before' | 'after' | 'none';

export type OffscreenSide = 'left' | 'right';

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
  return Math.min(Math.max(left + width * completedRatio - span.left, 0), span.width);
}

export function getOffscreenSide(range: DayRange, visibleDays: DayRange): OffscreenSide | null {
  if (range.endDay < visibleDays.startDay) return 'left';
  return range.startDay > visibleDays.endDay ? 'right' : null;
}

export function getLabelPlacement(
  timeline: Timeline,
  range: DayRange,
  visibleDays: DayRange,
  textWidth: number,
): LabelPlacement {
  if (getOffscreenSide(range, visibleDays)) return 'none';

  // The first visible day can be partly scrolled away, so it does not count as room.
  const isStartHidden = range.startDay <= visibleDays.startDay;
  const dayCount = isStartHidden ? range.endDay - visibleDays.startDay : countDays(range);
  const innerWidth = dayCount * timeline.dayWidth - BAR_ICON_SPACE;
  if (innerWidth >= Math.min(textWidth, MIN_TRUNCATED_LABEL_WIDTH)) return isStartHidden ? 'pinned' : 'inside';

  const { left, width } = getSpan(timeline, range);
  const spaceAfter = timeline.width - left - width;
  const outsideWidth = Math.min(textWidth, MAX_OUTSIDE_LABEL_WIDTH) + OUTSIDE_LABEL_GAP;
  return spaceAfter >= outsideWidth || spaceAfter >= left ? 'after' : 'before';
}
