import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { containsDay, type DayRange, type EpochDay } from '@/domain/dates';
import { getDayOfMonth, listPeriods } from '@/domain/gantt/periods';
import { getDayX, isDayWhole, type Span } from '@/domain/gantt/timeline';
import { getDayKind } from '@/domain/holidays';
import { useAppState, useDictionary } from '@/hooks/use-app-store';
import { createThemedStyles } from '@/hooks/use-theme';
import { getDayTextColor } from '@/theme/day-colors';
import { RADIUS, SPACING } from '@/theme/metrics';

import type { ChartLayout } from './chart-layout';
import { HeaderCell } from './HeaderCell';
import { useMountedDays } from './TimelineProvider';

const DISC_SIZE = 24;

interface DayCellProps extends Span {
  day: EpochDay;
  rowScale: number;
  showsHolidays: boolean;
  isToday: boolean;
  isMarked: boolean;
}

const DayCell = memo(function DayCell(props: DayCellProps): ReactElement {
  const { day, left, width, rowScale, showsHolidays, isToday, isMarked } = props;
  const strings = useDictionary();
  const styles = useStyles();
  const dayKind = getDayKind(day, showsHolidays);
  const color = getDayTextColor(dayKind, showsHolidays);
  const discSize = DISC_SIZE * rowScale;
  return (
    <HeaderCell
      left={left}
      width={width}
      rowScale={rowScale}
      holidayRange={dayKind === 'holiday' ? { startDay: day, endDay: day } : null}
      style={styles.cell}
    >
      <AppText variant="micro" color={color === 'text' ? 'secondaryText' : color}>
        {strings.dates.formatWeekdayInitial(day)}
      </AppText>
      <View
        style={[styles.disc, { width: discSize, height: discSize }, isMarked && styles.marked, isToday && styles.today]}
      >
        <AppText variant="strongCaption" color={isToday ? 'onAccent' : isMarked ? 'text' : color} isScaleLimited>
          {getDayOfMonth(day)}
        </AppText>
      </View>
    </HeaderCell>
  );
});

interface DayCellsProps {
  layout: ChartLayout;
  /** The days of a dragged bar. */
  markedRange: DayRange | null;
}

/** The header's lower row when a day has room for its weekday and number. */
export function DayCells({ layout, markedRange }: DayCellsProps): ReactNode {
  const mountedDays = useMountedDays();
  const today = useAppState((state) => state.today);
  const showsHolidays = useAppState((state) => state.settings.showJapaneseHolidays);
  const days = listPeriods(mountedDays, 'day').filter(({ startDay }) => isDayWhole(layout.timeline, startDay));
  return days.map(({ startDay: day }) => (
    <DayCell
      key={day}
      day={day}
      left={getDayX(layout.timeline, day)}
      width={layout.timeline.dayWidth}
      rowScale={layout.rowScale}
      showsHolidays={showsHolidays}
      isToday={day === today}
      isMarked={markedRange !== null && containsDay(markedRange, day)}
    />
  ));
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { alignItems: 'center', paddingBottom: SPACING.xs },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  marked: { backgroundColor: colors.accentTint },
  today: { backgroundColor: colors.accent },
}));
