import {
  containsDay,
  countDays,
  DAYS_PER_WEEK,
  type DayRange,
  type EpochDay,
  MAX_DAY,
  mergeRanges,
  MIN_DAY,
} from '@/domain/dates';
import { clamp } from '@/domain/numbers';

import { getPeriod } from './periods';

/** From the closest view to the widest. Only `day` and `week` are stored. */
export const CHART_SCALES = ['day', 'week', 'fit'] as const;
export type ChartScale = (typeof CHART_SCALES)[number];

const DAY_WIDTHS = { day: 36, week: 12 };
const MAX_FIT_DAY_WIDTH = 72;
/** Leaves room for the resize handles of the first and the last bar. */
const FIT_PADDING = 16;
/** Day and Week scroll at least this far past the bars and today. */
const MARGIN_DAY_COUNT = 182;

/** Maps days to x coordinates, in points from the start of the scrollable content. */
export interface Timeline {
  /** The day at x = 0. It can be fractional. */
  originDay: number;
  dayWidth: number;
  width: number;
}

/** A horizontal extent in points. */
export interface Span {
  left: number;
  width: number;
}

/** A scroll position that means the same at every scale and width: `day` lies at `ratio` of the viewport's width. */
export interface ScrollAnchor {
  day: number;
  ratio: number;
  /** Moves the position to the nearest one at which the viewport starts with a whole day. */
  snapsToDay?: boolean;
}

function createFitTimeline(range: DayRange, viewportWidth: number): Timeline {
  const dayCount = countDays(range);
  const dayWidth = Math.min(Math.max(viewportWidth - 2 * FIT_PADDING, 1) / dayCount, MAX_FIT_DAY_WIDTH);
  return { originDay: range.startDay - (viewportWidth / dayWidth - dayCount) / 2, dayWidth, width: viewportWidth };
}

/** `barRange` covers every bar, and is null if there is none. */
export function createTimeline(
  scale: ChartScale,
  barRange: DayRange | null,
  today: EpochDay,
  viewportWidth: number,
): Timeline {
  const todayRange = { startDay: today, endDay: today };
  if (scale === 'fit') return createFitTimeline(barRange ?? getPeriod(today, 'month'), viewportWidth);

  // Whole years keep the origin, and with it the scroll offset, unchanged by most edits.
  const { startDay, endDay } = mergeRanges([barRange, todayRange]) ?? todayRange;
  const range = {
    startDay: Math.max(getPeriod(startDay - MARGIN_DAY_COUNT, 'year').startDay, MIN_DAY),
    endDay: Math.min(getPeriod(endDay + MARGIN_DAY_COUNT, 'year').endDay, MAX_DAY),
  };
  const dayWidth = DAY_WIDTHS[scale];
  return { originDay: range.startDay, dayWidth, width: Math.max(countDays(range) * dayWidth, viewportWidth) };
}

/** Returns the x of the start of `day`. */
export function getDayX({ originDay, dayWidth }: Timeline, day: number): number {
  'worklet';
  return (day - originDay) * dayWidth;
}

/** Returns a fractional day. */
export function getDayAt({ originDay, dayWidth }: Timeline, x: number): number {
  'worklet';
  return originDay + x / dayWidth;
}

export function getSpan(timeline: Timeline, { startDay, endDay }: DayRange): Span {
  'worklet';
  return { left: getDayX(timeline, startDay), width: (endDay - startDay + 1) * timeline.dayWidth };
}

/** Returns the part of `range` within `bounds`, or null if they share no day. */
export function clipRange(range: DayRange, bounds: DayRange): DayRange | null {
  'worklet';
  const startDay = Math.max(range.startDay, bounds.startDay);
  const endDay = Math.min(range.endDay, bounds.endDay);
  return startDay <= endDay ? { startDay, endDay } : null;
}

/** Returns the days that `span` covers, partly covered ones included. */
export function getDaysInSpan(timeline: Timeline, { left, width }: Span): DayRange {
  'worklet';
  return { startDay: Math.floor(getDayAt(timeline, left)), endDay: Math.ceil(getDayAt(timeline, left + width)) - 1 };
}

/** False if an end of the timeline clips `day`, as in Fit. */
export function isDayWhole(timeline: Timeline, day: EpochDay): boolean {
  return getDayX(timeline, day) >= 0 && getDayX(timeline, day + 1) <= timeline.width;
}

/** Returns the first week that starts at or after `x`. */
export function getFirstWholeWeek(timeline: Timeline, x: number): DayRange {
  return getPeriod(Math.ceil(getDayAt(timeline, x)) + DAYS_PER_WEEK - 1, 'week');
}

/** Returns the whole-point scroll offset that comes closest to `anchor`. */
export function getScrollOffset(timeline: Timeline, viewportWidth: number, anchor: ScrollAnchor): number {
  const offset = getDayX(timeline, anchor.day) - anchor.ratio * viewportWidth;
  const step = anchor.snapsToDay ? timeline.dayWidth : 1;
  return clamp(Math.round(offset / step) * step, 0, timeline.width - viewportWidth);
}

/** Returns the anchor for the day that `viewport` shows at `ratio` of its width. */
export function createAnchor(timeline: Timeline, viewport: Span, ratio: number): ScrollAnchor {
  return { day: getDayAt(timeline, viewport.left + ratio * viewport.width), ratio };
}

/** Shows `day` left of the center, because what follows a day matters more than what precedes it. */
export function createDayAnchor(day: EpochDay): ScrollAnchor {
  return { day: day + 0.5, ratio: 0.3, snapsToDay: true };
}

/** The chart opens at today if today is within `barRange`, otherwise at the first bar. */
export function createInitialAnchor(barRange: DayRange | null, today: EpochDay): ScrollAnchor {
  const showsToday = barRange === null || containsDay(barRange, today);
  return showsToday ? createDayAnchor(today) : { day: barRange.startDay, ratio: 0.1, snapsToDay: true };
}

/** Returns the neighbor of `scale`, or `scale` itself at either end. */
export function getNextScale(scale: ChartScale, isZoomingIn: boolean): ChartScale {
  return CHART_SCALES[CHART_SCALES.indexOf(scale) + (isZoomingIn ? -1 : 1)] ?? scale;
}
