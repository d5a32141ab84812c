import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import type { DayRange } from '@/domain/dates';
import { getHeaderUnits } from '@/domain/gantt/periods';
import { getDayX } from '@/domain/gantt/timeline';
import { useAppState } from '@/hooks/use-app-store';
import { createThemedStyles } from '@/hooks/use-theme';
import { BORDER_WIDTH, RADIUS, SPACING } from '@/theme/metrics';

import { type ChartLayout, HEADER_HEIGHT } from './chart-layout';
import { DayCells } from './DayCells';
import { PeriodCells } from './PeriodCells';
import { useTimelineScrollContext } from './TimelineProvider';
import { PinnedUpperLabel, UpperLabels } from './UpperLabels';

const TODAY_DOT_SIZE = 10;

interface ChartHeaderProps {
  columnTitle: string;
  layout: ChartLayout;
  /** The days of a dragged bar. */
  markedRange: DayRange | null;
}

/** The dates follow the timeline's scroll offset on the UI thread. */
export function ChartHeader({ columnTitle, layout, markedRange }: ChartHeaderProps): ReactElement {
  const { timeline, titleWidth, rowScale } = layout;
  const styles = useStyles();
  const today = useAppState((state) => state.today);
  const { scrollX } = useTimelineScrollContext();
  const trackStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));
  const { upper: upperUnit, lower: lowerUnit } = getHeaderUnits(timeline.dayWidth / rowScale);
  const todayX = getDayX(timeline, today + 0.5);

  return (
    <View style={[styles.header, { height: HEADER_HEIGHT * rowScale }]}>
      <View style={[styles.corner, { width: titleWidth }]}>
        <AppText variant="caption" color="secondaryText" isScaleLimited numberOfLines={1}>
          {columnTitle}
        </AppText>
      </View>
      <View style={styles.viewport}>
        <Animated.View style={[styles.track, { width: timeline.width }, trackStyle]}>
          {upperUnit && <UpperLabels layout={layout} unit={upperUnit} />}
          {lowerUnit === 'day' ? (
            <>
              <DayCells layout={layout} markedRange={markedRange} />
              <View style={[styles.todayStem, { left: todayX - BORDER_WIDTH.thick / 2 }]} />
            </>
          ) : (
            <>
              <PeriodCells layout={layout} unit={lowerUnit} markedRange={markedRange} />
              <View style={[styles.todayDot, { left: todayX - TODAY_DOT_SIZE / 2 }]} />
            </>
          )}
        </Animated.View>
        {upperUnit && <PinnedUpperLabel layout={layout} unit={upperUnit} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { flexDirection: 'row', borderBottomWidth: BORDER_WIDTH.thin, borderColor: colors.border },
  corner: { justifyContent: 'flex-end', paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  viewport: { flex: 1, overflow: 'hidden' },
  track: { position: 'absolute', top: 0, bottom: 0, left: 0 },
  todayStem: {
    position: 'absolute',
    bottom: 0,
    width: BORDER_WIDTH.thick,
    height: SPACING.xs,
    backgroundColor: colors.accent,
  },
  todayDot: {
    position: 'absolute',
    bottom: 0,
    width: TODAY_DOT_SIZE,
    height: TODAY_DOT_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
