import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import type { DayRange } from '@/domain/dates';
import type { Drag } from '@/domain/gantt/drag';
import { getSpan } from '@/domain/gantt/timeline';
import { createThemedStyles } from '@/hooks/use-theme';
import { BORDER_WIDTH, RADIUS, TOUCH_TARGET_SIZE } from '@/theme/metrics';

import type { ChartLayout } from './chart-layout';
import { useTimelineScrollContext } from './TimelineProvider';
import { createDragPan } from './use-chart-gestures';
import type { DragTracker } from './use-drag-tracker';

export const HANDLE_SIZE = 14;
/** The part of a handle's touch target that lies over the bar, unless the bar is too short for it. */
const MAX_INNER_TARGET_WIDTH = 14;
/** Less than the distance at which a scroll view starts to scroll, so the handle gets the touch first. */
const ACTIVATION_DISTANCE = 2;

/** `left` or `right` is its offset within the parent. */
export function HandleKnob({ left, right }: { left?: number; right?: number }): ReactElement {
  const knobStyles = useKnobStyles();
  return <View style={[knobStyles.knob, { left, right }]} />;
}

interface ResizeHandlesProps {
  rowId: string;
  range: DayRange;
  top: number;
  layout: ChartLayout;
  /** During a drag the lifted bar draws the knobs. The targets stay mounted, because one of them has the touch. */
  isDragging: boolean;
  tracker: DragTracker;
  liftGesture: PanGesture;
}

function ResizeHandle(props: ResizeHandlesProps & { mode: 'resizeStart' | 'resizeEnd' }): ReactElement {
  const { rowId, range, mode, top, layout, isDragging, tracker, liftGesture } = props;
  const { scrollX } = useTimelineScrollContext();
  const { startDrag } = tracker;
  const drag: Drag = { rowId, mode, range };
  const bar = getSpan(layout.timeline, range);
  const innerWidth = Math.min(MAX_INNER_TARGET_WIDTH, bar.width / 4);
  const edgeX = mode === 'resizeStart' ? bar.left : bar.left + bar.width;
  const left = mode === 'resizeStart' ? edgeX + innerWidth - TOUCH_TARGET_SIZE : edgeX - innerWidth;

  const gesture = createDragPan(tracker)
    .withTestId(`gantt-${mode}`)
    .minDistance(ACTIVATION_DISTANCE)
    .blocksExternalGesture(liftGesture)
    .onStart(({ x }) => {
      'worklet';
      startDrag(drag, left + x - scrollX.get());
    });

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID={`gantt-handle-${mode}`}
        collapsable={false}
        style={[styles.target, { top, left, height: layout.rowHeight }]}
      >
        {!isDragging && <HandleKnob left={edgeX - left - HANDLE_SIZE / 2} />}
      </View>
    </GestureDetector>
  );
}

/** The two handles of the selected bar. Screen readers resize through the row's accessibility actions. */
export function ResizeHandles(props: ResizeHandlesProps): ReactElement {
  return (
    <>
      <ResizeHandle {...props} mode="resizeStart" />
      <ResizeHandle {...props} mode="resizeEnd" />
    </>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', width: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});

const useKnobStyles = createThemedStyles(({ colors }) => ({
  knob: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderWidth: BORDER_WIDTH.thick,
    borderRadius: RADIUS.pill,
    borderColor: colors.action,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
}));
