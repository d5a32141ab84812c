import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, useFrameCallback } from 'react-native-reanimated';

import { BAR_ICON_SPACE, estimateTextWidth, getBarSpan } from '@/domain/gantt/bar-layout';
import { getDraggedRange } from '@/domain/gantt/drag';
import { getSpan } from '@/domain/gantt/timeline';
import { createThemedStyles } from '@/hooks/use-theme';
import { BORDER_WIDTH } from '@/theme/metrics';

import { BarShape } from './BarShape';
import { BAR_HEIGHT, type ChartLayout } from './chart-layout';
import { HANDLE_SIZE, HandleKnob } from './ResizeHandles';
import { useMountedDays } from './TimelineProvider';
import type { ActiveDrag } from './use-bar-drag';
import type { DragTracker } from './use-drag-tracker';

interface LiftedBarProps {
  activeDrag: ActiveDrag;
  layout: ChartLayout;
  tracker: DragTracker;
}

/** The copy of a bar that follows the finger on the UI thread. While it is mounted, the edges scroll the timeline. */
export function LiftedBar({ activeDrag, layout, tracker }: LiftedBarProps): ReactElement {
  const { drag, dayCount, row, rowIndex } = activeDrag;
  const { timeline, rowHeight, rowScale } = layout;
  const { dayOffset, scrollNearEdge } = tracker;
  const styles = useStyles();
  const mountedDays = useMountedDays();
  useFrameCallback(scrollNearEdge);

  const spanStyle = useAnimatedStyle(() => {
    const span = getBarSpan(timeline, getDraggedRange(drag, dayOffset.get()), mountedDays);
    return span ? { ...span, opacity: 1 } : { left: 0, width: 0, opacity: 0 };
  });
  const { width } = getSpan(timeline, getDraggedRange(drag, dayCount));
  const hasRoomForTitle = width - BAR_ICON_SPACE >= estimateTextWidth(row.title) * rowScale;

  return (
    <Animated.View
      testID="gantt-lifted-bar"
      aria-hidden
      style={[styles.frame, { top: rowIndex * rowHeight, height: rowHeight }, spanStyle]}
    >
      <BarShape
        row={row}
        width={width}
        height={BAR_HEIGHT * rowScale}
        completedWidth={0}
        content={hasRoomForTitle ? 'iconAndTitle' : 'icon'}
        style={styles.bar}
      />
      {!row.node?.hasDerivedRange && (
        <>
          <HandleKnob left={-HANDLE_SIZE / 2} />
          <HandleKnob right={-HANDLE_SIZE / 2} />
        </>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  frame: { position: 'absolute', justifyContent: 'center', pointerEvents: 'none' },
  bar: { borderWidth: BORDER_WIDTH.medium, borderColor: colors.action, boxShadow: shadows.popover },
}));
