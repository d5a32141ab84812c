import { Platform } from 'react-native';
import { Gesture, type PanGesture, type PinchGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { type Drag, findDrag, getDragTarget } from '@/domain/gantt/drag';
import type { ChartRow } from '@/domain/gantt/rows';
import { DURATION, TOUCH_TARGET_SIZE } from '@/theme/metrics';

import type { ChartLayout } from './chart-layout';
import { useTimelineScrollContext } from './TimelineProvider';
import type { DragTracker } from './use-drag-tracker';

/** The factor by which the fingers must spread or close to step the scale. */
const PINCH_STEP_FACTOR = 1.3;
/** On Android a scroll view would take the touch, and cancel the pinch, before the fingers have spread enough. */
const ACTIVATES_PINCH_ON_TOUCH = Platform.OS === 'android';

/** A one-finger pan that moves and ends the tracked drag. The caller adds its activation and `onStart`. */
export function createDragPan({ updateDrag, endDrag }: DragTracker): PanGesture {
  return Gesture.Pan()
    .maxPointers(1)
    .onUpdate(({ translationX }) => {
      'worklet';
      updateDrag(translationX);
    })
    .onEnd((_, isDropped) => {
      'worklet';
      endDrag(isDropped);
    });
}

interface LiftGestureOptions {
  isEnabled: boolean;
  mountedRows: readonly ChartRow[];
  firstMountedIndex: number;
  layout: ChartLayout;
  scrollY: SharedValue<number>;
  tracker: DragTracker;
}

/**
 * One long press for every bar, on the view around both scroll views. A finger that moves before the delay fails the
 * pan, so a swipe scrolls. Once the pan is active, both platforms withhold the touch from the scroll views.
 */
export function useLiftGesture(options: LiftGestureOptions): PanGesture {
  const { isEnabled, mountedRows, firstMountedIndex, layout, scrollY, tracker } = options;
  const { timeline, titleWidth, rowHeight } = layout;
  const { startDrag } = tracker;
  const { scrollX } = useTimelineScrollContext();
  const targets = mountedRows.map(getDragTarget);

  const findDragAt = ({ x, y }: { x: number; y: number }): Drag | null => {
    'worklet';
    const target = targets[Math.floor((y + scrollY.get()) / rowHeight) - firstMountedIndex];
    if (!target || x < titleWidth) return null;
    return findDrag(target, timeline, x - titleWidth + scrollX.get(), TOUCH_TARGET_SIZE);
  };

  return createDragPan(tracker)
    .withTestId('gantt-lift')
    .enabled(isEnabled)
    .activateAfterLongPress(DURATION.longPress)
    .onTouchesDown(({ changedTouches }, stateManager) => {
      'worklet';
      // Away from a bar, a finger that rests before it swipes must still scroll.
      if (!changedTouches.some(findDragAt)) stateManager.fail();
    })
    .onStart((event) => {
      'worklet';
      const drag = findDragAt(event);
      if (drag) startDrag(drag, event.x - titleWidth);
    });
}

/** Calls `onStep` at most once per pinch. `focalX` is relative to the view that has the gesture. */
export function usePinchGesture(onStep: (isZoomingIn: boolean, focalX: number) => void): PinchGesture {
  const hasStepped = useSharedValue(false);
  const focalX = useSharedValue(0);
  return Gesture.Pinch()
    .withTestId('gantt-pinch')
    .onTouchesDown(({ numberOfTouches }, stateManager) => {
      'worklet';
      if (ACTIVATES_PINCH_ON_TOUCH && numberOfTouches === 2) stateManager.activate();
    })
    .onTouchesMove(({ allTouches: [first, second] }) => {
      'worklet';
      // A touch is relative to the view on every platform, which the pinch's own focal point is not.
      if (first && second) focalX.set((first.x + second.x) / 2);
    })
    .onUpdate(({ scale }) => {
      'worklet';
      if (hasStepped.get() || (scale < PINCH_STEP_FACTOR && scale > 1 / PINCH_STEP_FACTOR)) return;
      hasStepped.set(true);
      scheduleOnRN(onStep, scale > 1, focalX.get());
    })
    .onFinalize(() => {
      'worklet';
      hasStepped.set(false);
    });
}
