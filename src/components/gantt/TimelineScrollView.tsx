import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import type { ChartLayout } from './chart-layout';
import { useTimelineScrollContext, useViewport } from './TimelineProvider';

interface TimelineScrollViewProps {
  layout: ChartLayout;
  children: ReactNode;
}

function PositionedScrollView({ layout, children }: TimelineScrollViewProps): ReactElement {
  const { scrollRef, onScroll } = useTimelineScrollContext();
  const { offset } = useViewport();
  // Both platforms scroll again whenever this prop changes.
  const [contentOffset] = useState({ x: offset, y: 0 });
  return (
    <Animated.ScrollView
      ref={scrollRef}
      testID="gantt-timeline"
      horizontal
      contentOffset={contentOffset}
      onScroll={onScroll}
      showsHorizontalScrollIndicator={false}
      scrollsToTop={false}
      keyboardShouldPersistTaps="handled"
      // The view is as tall as all rows together, and Android's stretch effect would redraw all of it.
      overScrollMode="never"
      style={[styles.scrollView, { left: layout.titleWidth }]}
      contentContainerStyle={[styles.content, { width: layout.timeline.width }]}
    >
      {children}
    </Animated.ScrollView>
  );
}

/**
 * Mounts a new scroll view whenever the content's origin or width changes. Android runs a scroll command before the views
 * of the same commit and clamps it to the old content, whereas a new view applies `contentOffset` with its first layout.
 */
export function TimelineScrollView({ layout, children }: TimelineScrollViewProps): ReactElement {
  const { timeline, viewportWidth } = layout;
  const key = timeline.width > viewportWidth ? `${timeline.originDay}:${timeline.width}` : 'fit';
  return (
    <PositionedScrollView key={key} layout={layout}>
      {children}
    </PositionedScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { position: 'absolute', top: 0, right: 0, bottom: 0 },
  content: { overflow: 'hidden' },
});
