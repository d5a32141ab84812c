import { useEffectEvent, useLayoutEffect, useState } from 'react';
import Animated, {
  type AnimatedRef,
  type ScrollHandlerProcessed,
  type SharedValue,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { DayRange, EpochDay } from '@/domain/dates';
import { getOffscreenSide } from '@/domain/gantt/bar-layout';
import {
  createAnchor,
  createDayAnchor,
  getDaysInSpan,
  getScrollOffset,
  type ScrollAnchor,
} from '@/domain/gantt/timeline';

import type { ChartLayout } from './chart-layout';

/** Beyond this many viewports a scroll jumps, because an animation would outrun the mounted days. */
const MAX_ANIMATED_VIEWPORT_COUNT = 2;

/** Keeps its identity during a scroll. */
export interface TimelineScroll {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  onScroll: ScrollHandlerProcessed;
  /** The exact offset, on the UI thread. */
  scrollX: SharedValue<number>;
  scrollToDay: (day: EpochDay) => void;
  /** Scrolls to the start of `range`, unless a part of it is visible. */
  revealRange: (range: DayRange) => void;
  /** Keeps the day at `viewportX` in place, instead of the center, through the next change of scale. */
  anchorAt: (viewportX: number) => void;
}

interface TimelineScrollState {
  timelineScroll: TimelineScroll;
  /** The offset as React knows it. It is updated only when a day enters or leaves the viewport. */
  offset: number;
}

/** Holds the horizontal position as a date, and restores it whenever the scale, the range or the width changes. */
export function useTimelineScroll(layout: ChartLayout, initialAnchor: ScrollAnchor): TimelineScrollState {
  const { timeline, viewportWidth, isMeasured } = layout;
  const [anchor, setAnchor] = useState(initialAnchor);
  const offset = getScrollOffset(timeline, viewportWidth, anchor);
  const isScrollable = timeline.width > viewportWidth;
  const isMotionReduced = useReducedMotion();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollX = useSharedValue(offset);

  /** Fit does not scroll, so leaving it returns to the date that was centered before. */
  function anchorAtCenter(left: number): void {
    if (isMeasured && isScrollable) setAnchor(createAnchor(timeline, { left, width: viewportWidth }, 0.5));
  }

  const onScroll = useAnimatedScrollHandler<{ startDay?: EpochDay; endDay?: EpochDay }>((event, reportedDays) => {
    'worklet';
    // A late event from a scroll view that a change of scale has removed has no size, and an offset of 0.
    if (event.layoutMeasurement.width === 0) return;
    scrollX.set(event.contentOffset.x);
    // React derives its days from a whole offset, and a device reports fractions.
    const left = Math.round(event.contentOffset.x);
    const { startDay, endDay } = getDaysInSpan(timeline, { left, width: viewportWidth });
    if (startDay === reportedDays.startDay && endDay === reportedDays.endDay) return;
    Object.assign(reportedDays, { startDay, endDay });
    scheduleOnRN(anchorAtCenter, left);
  });

  function jumpTo(left: number): void {
    scrollX.set(left);
    scrollRef.current?.scrollTo({ x: left, animated: false });
    anchorAtCenter(left);
  }

  const restoreOffset = useEffectEvent(() => jumpTo(offset));
  // eslint-disable-next-line react-hooks/set-state-in-effect -- The anchor is re-centered once the scroll view is in place.
  useLayoutEffect(() => restoreOffset(), [timeline.originDay, timeline.width, viewportWidth, isMeasured]);

  function scrollToDay(day: EpochDay): void {
    const dayAnchor = createDayAnchor(day);
    if (!isScrollable) return setAnchor(dayAnchor);
    const left = getScrollOffset(timeline, viewportWidth, dayAnchor);
    const isNear = Math.abs(left - scrollX.get()) <= MAX_ANIMATED_VIEWPORT_COUNT * viewportWidth;
    if (isNear && !isMotionReduced) scrollRef.current?.scrollTo({ x: left, animated: true });
    else jumpTo(left);
  }

  function revealRange(range: DayRange): void {
    const visibleDays = getDaysInSpan(timeline, { left: scrollX.get(), width: viewportWidth });
    if (getOffscreenSide(range, visibleDays)) scrollToDay(range.startDay);
  }

  function anchorAt(viewportX: number): void {
    setAnchor(createAnchor(timeline, { left: scrollX.get(), width: viewportWidth }, viewportX / viewportWidth));
  }

  return { timelineScroll: { scrollRef, onScroll, scrollX, scrollToDay, revealRange, anchorAt }, offset };
}
