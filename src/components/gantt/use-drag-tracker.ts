import { type FrameInfo, scrollTo, type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { type Drag, getAutoScrollSpeed, limitDayCount } from '@/domain/gantt/drag';
import type { Timeline } from '@/domain/gantt/timeline';
import { clamp } from '@/domain/numbers';

import { useTimelineScrollContext } from './TimelineProvider';

interface DragTrackerOptions {
  timeline: Timeline;
  viewportWidth: number;
  onStart: (drag: Drag) => void;
  onSnap: (dayCount: number) => void;
  onDrop: (drag: Drag, dayCount: number) => void;
  onCancel: () => void;
}

/** Every function is a worklet. */
export interface DragTracker {
  /** The distance of the drag in fractional days. */
  dayOffset: SharedValue<number>;
  /** `fingerX` is relative to the timeline's viewport. */
  startDrag: (drag: Drag, fingerX: number) => void;
  updateDrag: (translationX: number) => void;
  endDrag: (isDropped: boolean) => void;
  scrollNearEdge: (frame: FrameInfo) => void;
}

interface TrackedDrag {
  drag: Drag;
  startFingerX: number;
  startScrollX: number;
}

/** Follows a dragging finger on the UI thread, and calls React only when the snapped day changes. */
export function useDragTracker(options: DragTrackerOptions): DragTracker {
  const { timeline, viewportWidth, onStart, onSnap, onDrop, onCancel } = options;
  const { scrollRef, scrollX } = useTimelineScrollContext();
  const trackedDrag = useSharedValue<TrackedDrag | null>(null);
  const lastTranslationX = useSharedValue(0);
  const dayOffset = useSharedValue(0);

  const startDrag = (drag: Drag, fingerX: number): void => {
    'worklet';
    trackedDrag.set({ drag, startFingerX: fingerX, startScrollX: scrollX.get() });
    lastTranslationX.set(0);
    dayOffset.set(0);
    scheduleOnRN(onStart, drag);
  };

  const updateDrag = (translationX: number): void => {
    'worklet';
    const tracked = trackedDrag.get();
    if (!tracked) return;
    const distance = translationX + scrollX.get() - tracked.startScrollX;
    const offset = limitDayCount(tracked.drag, distance / timeline.dayWidth);
    if (Math.round(offset) !== Math.round(dayOffset.get())) scheduleOnRN(onSnap, Math.round(offset));
    lastTranslationX.set(translationX);
    dayOffset.set(offset);
  };

  const endDrag = (isDropped: boolean): void => {
    'worklet';
    const tracked = trackedDrag.get();
    if (!tracked) return;
    const dayCount = Math.round(dayOffset.get());
    trackedDrag.set(null);
    dayOffset.set(dayCount);
    if (isDropped) scheduleOnRN(onDrop, tracked.drag, dayCount);
    else scheduleOnRN(onCancel);
  };

  const scrollNearEdge = ({ timeSincePreviousFrame }: FrameInfo): void => {
    'worklet';
    const tracked = trackedDrag.get();
    if (!tracked) return;
    const translationX = lastTranslationX.get();
    const speed = getAutoScrollSpeed(tracked.startFingerX + translationX, translationX, viewportWidth);
    const left = clamp(scrollX.get() + speed * (timeSincePreviousFrame ?? 0), 0, timeline.width - viewportWidth);
    if (left === scrollX.get()) return;
    scrollX.set(left);
    scrollTo(scrollRef, left, 0, false);
    updateDrag(translationX);
  };

  return { dayOffset, startDrag, updateDrag, endDrag, scrollNearEdge };
}
