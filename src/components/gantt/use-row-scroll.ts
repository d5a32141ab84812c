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
  const [firstIndex, setFirstIndex] = useState(0);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollY = useSharedValue(0);

  const onScroll = useAnimatedScrollHandler<{ index?: number }>((event, reported) => {
    'worklet';
    scrollY.set(event.contentOffset.y);
    const index = Math.floor(event.contentOffset.y / rowHeight / ROW_STEP) * ROW_STEP;
    if (index === reported.index) return;
    reported.index = index;
    scheduleOnRN(setFirstIndex, index);
  });

  function revealRow(rowIndex: number, uncoveredHeight: number): void {
    const rowTop = rowIndex * rowHeight;
    const viewportY = rowTop - scrollY.get();
    if (viewportY >= 0 && viewportY + rowHeight <= uncoveredHeight) return;
    scrollRef.current?.scrollTo({ y: Math.max(rowTop - (uncoveredHeight - rowHeight) / 2, 0), animated: false });
  }

  return { scrollRef, onScroll, scrollY, firstIndex, revealRow };
}
