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

import type { EpochDay } from '@/domain/dates';
import {
  createAnchor,
  createDayAnchor,
  getDaysInSpan,
  getScrollOffset,
  type ScrollAnchor,
  type Timeline,
} from '@/domain/gantt/timeline';

/** Beyond this many viewports a scroll jumps, because an animation would outrun the mounted days. */
const MAX_ANIMATED_VIEWPORT_COUNT = 2;

interface TimelineScrollOptions {
  timeline: Timeline;
  viewportWidth: number;
  isMeasured: boolean;
  initialAnchor: ScrollAnchor;
}

export interface TimelineScroll {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  onScroll: ScrollHandlerProcessed;
  /** The exact offset, on the UI thread. */
  scrollX: SharedValue<number>;
  /** The offset as React knows it. It is updated only when a day enters or leaves the viewport. */
  offset: number;
  scrollToDay: (day: EpochDay) => void;
  /** Keeps the day at `viewportX` in place, instead of the center, through the next change of scale. */
  anchorAt: (viewportX: number) => void;
}

/** Holds the horizontal position as a date, and restores it whenever the scale, the range or the width changes. */
export function useTimelineScroll(options: TimelineScrollOptions): TimelineScroll {
  const { timeline, viewportWidth, isMeasured, initialAnchor } = options;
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
    const left = event.contentOffset.x;
    scrollX.set(left);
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
    const isNear = Math.abs(left - offset) <= MAX_ANIMATED_VIEWPORT_COUNT * viewportWidth;
    if (isNear && !isMotionReduced) scrollRef.current?.scrollTo({ x: left, animated: true });
    else jumpTo(left);
  }

  function anchorAt(viewportX: number): void {
    setAnchor(createAnchor(timeline, { left: scrollX.get(), width: viewportWidth }, viewportX / viewportWidth));
  }

  return { scrollRef, onScroll, scrollX, offset, scrollToDay, anchorAt };
}
