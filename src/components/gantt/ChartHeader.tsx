import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import type { DayRange } from '@/domain/dates';
import { getBarSpan } from '@/domain/gantt/bar-layout';
import { getHeaderUnits, getPeriod, listPeriods } from '@/domain/gantt/periods';
import { getDayX, getSpan } from '@/domain/gantt/timeline';
import { useAppState, useDictionary } from '@/hooks/use-app-store';
import { createThemedStyles } from '@/hooks/use-theme';
import type { Dictionary } from '@/i18n/dictionaries';
import { BORDER_WIDTH, RADIUS, SPACING } from '@/theme/metrics';

import { type ChartLayout, HEADER_HEIGHT } from './chart-layout';
import { DayCell, PeriodCell } from './HeaderCells';

const MIN_MONTH_AND_YEAR_WIDTH = 124;
const MIN_MONTH_WIDTH = 36;
const MIN_YEAR_WIDTH = 56;
const TODAY_DOT_SIZE = 10;
const MARKED_BAND_HEIGHT = 30;

/** Returns the longest label of the period at `day` that fits `width`. */
function getUpperLabel(day: number, unit: 'month' | 'year', width: number, { dates }: Dictionary): string {
  if (unit === 'year') return width >= MIN_YEAR_WIDTH ? dates.formatYear(day) : '';
  if (width >= MIN_MONTH_AND_YEAR_WIDTH) return dates.formatMonthAndYear(day);
  return width >= MIN_MONTH_WIDTH ? dates.formatMonth(day) : '';
}

interface ChartHeaderProps {
  columnTitle: string;
  layout: ChartLayout;
  scrollX: SharedValue<number>;
  /** The days of a dragged bar. */
  markedRange: DayRange | null;
}

/** The dates follow the timeline's scroll offset on the UI thread. The first visible month's label stays at the edge. */
export function ChartHeader({ columnTitle, layout, scrollX, markedRange }: ChartHeaderProps): ReactElement {
  const { timeline, titleWidth, rowScale, visibleDays, mountedDays } = layout;
  const strings = useDictionary();
  const styles = useStyles();
  const today = useAppState((state) => state.today);
  const showsHolidays = useAppState((state) => state.settings.showJapaneseHolidays);
  const trackStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));

  const { upper: upperUnit, lower: lowerUnit } = getHeaderUnits(timeline.dayWidth / rowScale);
  const upperPeriods = upperUnit ? listPeriods(mountedDays, upperUnit) : [];
  const pinnedEndDay = upperUnit ? getPeriod(visibleDays.startDay, upperUnit).endDay : visibleDays.startDay;
  const pinnedWidth = (pinnedEndDay - visibleDays.startDay) * timeline.dayWidth;
  const markedSpan = markedRange && lowerUnit !== 'day' && getBarSpan(timeline, markedRange, mountedDays);
  const todayX = getDayX(timeline, today + 0.5);

  function renderLowerCell(period: DayRange): ReactElement {
    const day = period.startDay;
    const span = getSpan(timeline, period);
    const cellProps = { ...span, rowScale, strings, showsHolidays };
    if (lowerUnit !== 'day') {
      // The timeline's ends can cut a period. A cut week has no label, which would seem to name the day below it.
      const left = lowerUnit === 'week' ? span.left : Math.max(span.left, 0);
      const width = Math.min(span.left + span.width, timeline.width) - left;
      const minWidth = lowerUnit === 'month' || lowerUnit === 'quarter' ? MIN_MONTH_WIDTH : MIN_YEAR_WIDTH;
      const hasLabel = left >= 0 && width >= Math.min(Math.floor(span.width), minWidth * rowScale);
      return (
        <PeriodCell
          key={day}
          {...cellProps}
          {...period}
          left={left}
          width={width}
          unit={lowerUnit}
          hasLabel={hasLabel}
        />
      );
    }
    const isMarked = markedRange !== null && day >= markedRange.startDay && day <= markedRange.endDay;
    return <DayCell key={day} {...cellProps} day={day} isToday={day === today} isMarked={isMarked} />;
  }

  function renderUpperLabel(period: DayRange): ReactElement | null {
    if (!upperUnit || period.startDay <= visibleDays.startDay) return null;
    const { left, width } = getSpan(timeline, period);
    const labelWidth = Math.min(width, timeline.width - left);
    return (
      <AppText
        key={period.startDay}
        variant="tab"
        numberOfLines={1}
        style={[styles.upperLabel, styles.upperDivider, { left }]}
      >
        {getUpperLabel(period.startDay, upperUnit, labelWidth / rowScale, strings)}
      </AppText>
    );
  }

  return (
    <View style={[styles.header, { height: HEADER_HEIGHT * rowScale }]}>
      <View style={[styles.corner, { width: titleWidth }]}>
        <AppText variant="caption" color="secondaryText" isScaleLimited numberOfLines={1}>
          {columnTitle}
        </AppText>
      </View>
      <View style={styles.viewport}>
        <Animated.View testID="gantt-header-dates" style={[styles.track, { width: timeline.width }, trackStyle]}>
          {markedSpan && <View style={[styles.markedBand, markedSpan]} />}
          {upperPeriods.map(renderUpperLabel)}
          {listPeriods(mountedDays, lowerUnit).map(renderLowerCell)}
          {lowerUnit === 'day' ? (
            <View style={[styles.todayStem, { left: todayX - BORDER_WIDTH.thick / 2 }]} />
          ) : (
            <View style={[styles.todayDot, { left: todayX - TODAY_DOT_SIZE / 2 }]} />
          )}
        </Animated.View>
        {upperUnit && (
          <AppText variant="tab" numberOfLines={1} style={styles.upperLabel}>
            {getUpperLabel(visibleDays.startDay, upperUnit, pinnedWidth / rowScale, strings)}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { flexDirection: 'row', borderBottomWidth: BORDER_WIDTH.thin, borderColor: colors.border },
  corner: { justifyContent: 'flex-end', paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  viewport: { flex: 1, overflow: 'hidden' },
  track: { position: 'absolute', top: 0, bottom: 0, left: 0 },
  upperLabel: { position: 'absolute', top: SPACING.xs + SPACING.xxs, paddingLeft: SPACING.sm + SPACING.xxs },
  upperDivider: { borderLeftWidth: BORDER_WIDTH.thin, borderColor: colors.border },
  markedBand: { position: 'absolute', bottom: 0, height: MARKED_BAND_HEIGHT, backgroundColor: colors.accentTint },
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
