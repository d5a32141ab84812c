import { useState } from 'react';
import Animated, {
  type AnimatedRef,
  type ScrollHandlerProcessed,
  type SharedValue,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ROW_STEP } from '@/domain/gantt/mounted-window';

export interface RowScroll {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  onScroll: ScrollHandlerProcessed;
  /** The exact offset, on the UI thread. */
  scrollY: SharedValue<number>;
  /** The first visible row, rounded down to a multiple of ROW_STEP. */
  firstIndex: number;
  /** Centers the row in the top `uncoveredHeight` points of the viewport, unless it is already there. */
  revealRow: (rowIndex: number, uncoveredHeight: number) => void;
}

export function useRowScroll(rowHeight: number): RowScroll {
  // In points, because a change of the system font size changes rowHeight and keeps the scroll offset.
  const [steppedOffset, setSteppedOffset] = useState(0);
  const stepHeight = ROW_STEP * rowHeight;
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollY = useSharedValue(0);

  const onScroll = useAnimatedScrollHandler<{ offset?: number }>((event, reported) => {
    'worklet';
    scrollY.set(event.contentOffset.y);
    const offset = Math.floor(event.contentOffset.y / stepHeight) * stepHeight;
    if (offset === reported.offset) return;
    reported.offset = offset;
    scheduleOnRN(setSteppedOffset, offset);
  });

  function revealRow(rowIndex: number, uncoveredHeight: number): void {
    const rowTop = rowIndex * rowHeight;
    const viewportY = rowTop - scrollY.get();
    if (viewportY >= 0 && viewportY + rowHeight <= uncoveredHeight) return;
    scrollRef.current?.scrollTo({ y: Math.max(rowTop - (uncoveredHeight - rowHeight) / 2, 0), animated: false });
  }

  return { scrollRef, onScroll, scrollY, firstIndex: Math.round(steppedOffset / rowHeight), revealRow };
}
