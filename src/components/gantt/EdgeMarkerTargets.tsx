import { memo, type ReactElement } from 'react';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Touchable } from '@/components/ui/Touchable';
import type { EpochDay } from '@/domain/dates';
import type { EdgeMarker } from '@/domain/gantt/bar-layout';
import { useDictionary } from '@/hooks/use-app-store';
import { createThemedStyles } from '@/hooks/use-theme';

import type { ChartLayout } from './chart-layout';
import { formatMarkerDate } from './EdgeLayer';
import type { PositionedBar } from './positioned-bars';

const TARGET_WIDTH = 104;

interface MarkerTargetProps extends EdgeMarker {
  title: string;
  top: number;
  height: number;
  onScrollToDay: (day: EpochDay) => void;
}

const MarkerTarget = memo(function MarkerTarget(props: MarkerTargetProps): ReactElement {
  const { title, top, height, side, day, onScrollToDay } = props;
  const strings = useDictionary();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={strings.gantt.scrollToBar(title, formatMarkerDate(props, strings))}
      onPress={() => onScrollToDay(day)}
      pressedStyle={styles.pressed}
      style={[styles.target, styles[side], { top, height }]}
    />
  );
});

interface EdgeMarkerTargetsProps {
  bars: readonly PositionedBar[];
  layout: ChartLayout;
  scrollX: SharedValue<number>;
  onScrollToDay: (day: EpochDay) => void;
}

/** The buttons under the markers that EdgeLayer draws. They are inside the scroll view, so a swipe can start on one. */
export function EdgeMarkerTargets({ bars, layout, scrollX, onScrollToDay }: EdgeMarkerTargetsProps): ReactElement {
  const styles = useStyles();
  const viewportStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() }] }));
  return (
    <Animated.View style={[styles.viewport, { width: layout.viewportWidth }, viewportStyle]}>
      {bars.map(
        ({ row, top, marker }) =>
          marker && (
            <MarkerTarget
              key={row.id}
              {...marker}
              title={row.title}
              top={top}
              height={layout.rowHeight}
              onScrollToDay={onScrollToDay}
            />
          ),
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewport: { position: 'absolute', top: 0, bottom: 0, left: 0, pointerEvents: 'box-none' },
  target: { position: 'absolute', width: TARGET_WIDTH },
  left: { left: 0 },
  right: { right: 0 },
  pressed: { backgroundColor: colors.fillPressed },
}));
