import { memo, type ReactElement, type ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Touchable } from '@/components/ui/Touchable';
import type { EpochDay } from '@/domain/dates';
import type { EdgeMarker } from '@/domain/gantt/bar-layout';
import { useDictionary } from '@/hooks/use-app-store';
import { createThemedStyles } from '@/hooks/use-theme';

import type { ChartLayout } from './chart-layout';
import { formatMarkerDate } from './EdgeLayer';
import { getBarMarker, type PositionedBar } from './positioned-bars';
import { useTimelineScrollContext, useViewport } from './TimelineProvider';

const TARGET_WIDTH = 104;

interface MarkerTargetProps extends EdgeMarker {
  title: string;
  top: number;
  width: number;
  height: number;
  onScrollToDay: (day: EpochDay) => void;
}

const MarkerTarget = memo(function MarkerTarget(props: MarkerTargetProps): ReactElement {
  const { title, top, width, height, side, day, onScrollToDay } = props;
  const strings = useDictionary();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={strings.gantt.scrollToBar(title, formatMarkerDate(props, strings))}
      onPress={() => onScrollToDay(day)}
      pressedStyle={styles.pressed}
      style={[styles.target, styles[side], { top, width, height }]}
    />
  );
});

interface MarkerTargetsProps {
  bars: readonly PositionedBar[];
  layout: ChartLayout;
}

function MarkerTargets({ bars, layout }: MarkerTargetsProps): ReactNode {
  const { scrollToDay } = useTimelineScrollContext();
  const { visibleDays } = useViewport();
  return bars.map((bar) => {
    const marker = getBarMarker(bar, visibleDays);
    return (
      marker && (
        <MarkerTarget
          key={bar.row.id}
          {...marker}
          title={bar.row.title}
          top={bar.top}
          width={TARGET_WIDTH * layout.rowScale}
          height={layout.rowHeight}
          onScrollToDay={scrollToDay}
        />
      )
    );
  });
}

/** The buttons under the markers that EdgeLayer draws. They are inside the scroll view, so a swipe can start on one. */
export function EdgeMarkerTargets({ bars, layout }: MarkerTargetsProps): ReactElement {
  const { scrollX } = useTimelineScrollContext();
  const styles = useStyles();
  const viewportStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() }] }));
  return (
    <Animated.View style={[styles.viewport, { width: layout.viewportWidth }, viewportStyle]}>
      <MarkerTargets bars={bars} layout={layout} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewport: { position: 'absolute', top: 0, bottom: 0, left: 0, pointerEvents: 'box-none' },
  target: { position: 'absolute' },
  left: { left: 0 },
  right: { right: 0 },
  pressed: { backgroundColor: colors.fillPressed },
}));
