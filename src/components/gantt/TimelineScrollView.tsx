import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import type { TimelineScroll } from './use-timeline-scroll';

interface TimelineScrollViewProps extends Pick<TimelineScroll, 'scrollRef' | 'onScroll'> {
  left: number;
  contentWidth: number;
  initialOffset: number;
  children: ReactNode;
}

/**
 * Give it a new `key` whenever the content's origin or width changes. Android runs a scroll command before the views of
 * the same commit and clamps it to the old content, whereas a new view applies `contentOffset` with its first layout.
 */
export function TimelineScrollView(props: TimelineScrollViewProps): ReactElement {
  const { scrollRef, onScroll, left, contentWidth, initialOffset, children } = props;
  // Both platforms scroll again whenever this prop changes.
  const [contentOffset] = useState({ x: initialOffset, y: 0 });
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
      style={[styles.scrollView, { left }]}
      contentContainerStyle={[styles.content, { width: contentWidth }]}
    >
      {children}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { position: 'absolute', top: 0, right: 0, bottom: 0 },
  content: { overflow: 'hidden' },
});
