import type { ReactElement } from 'react';
import { View } from 'react-native';

import { containsDay } from '@/domain/dates';
import { listDaysOff } from '@/domain/gantt/days-off';
import { getHeaderUnits, listPeriods } from '@/domain/gantt/periods';
import { getDayX, getSpan } from '@/domain/gantt/timeline';
import { useAppState } from '@/hooks/use-app-store';
import { createThemedStyles } from '@/hooks/use-theme';
import { withOpacity } from '@/theme/colors';
import { BORDER_WIDTH } from '@/theme/metrics';

import type { ChartLayout } from './chart-layout';
import { useMountedDays } from './TimelineProvider';

const WEEKEND_OPACITY = 0.04;
const HOLIDAY_OPACITY = 0.09;

interface ChartGridProps {
  layout: ChartLayout;
  /** The mounted rows. */
  top: number;
  height: number;
}

/** Weekends, holidays, period lines and the today line, behind the bars. */
export function ChartGrid({ layout, top, height }: ChartGridProps): ReactElement {
  const { timeline, rowScale } = layout;
  const styles = useStyles();
  const mountedDays = useMountedDays();
  const today = useAppState((state) => state.today);
  const showsHolidays = useAppState((state) => state.settings.showJapaneseHolidays);
  const gridUnit = getHeaderUnits(timeline.dayWidth / rowScale).grid;
  const daysOff = gridUnit === 'week' ? listDaysOff(mountedDays, showsHolidays) : [];

  return (
    <View testID="gantt-grid" style={[styles.grid, { top, height }]}>
      {daysOff.map((run) => (
        <View key={run.startDay} style={[run.isHoliday ? styles.holiday : styles.weekend, getSpan(timeline, run)]} />
      ))}
      {listPeriods(mountedDays, gridUnit).map((period) => (
        <View key={period.startDay} style={[styles.line, { left: getDayX(timeline, period.startDay) }]} />
      ))}
      {containsDay(mountedDays, today) && (
        <View
          testID="gantt-today-line"
          style={[styles.todayLine, { left: getDayX(timeline, today + 0.5) - BORDER_WIDTH.thick / 2 }]}
        />
      )}
    </View>
  );
}

const COLUMN = { position: 'absolute', top: 0, bottom: 0 } as const;

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  weekend: { ...COLUMN, backgroundColor: withOpacity(colors.text, WEEKEND_OPACITY) },
  holiday: { ...COLUMN, backgroundColor: withOpacity(colors.danger, HOLIDAY_OPACITY) },
  line: { ...COLUMN, width: BORDER_WIDTH.thin, backgroundColor: colors.divider },
  todayLine: { ...COLUMN, width: BORDER_WIDTH.thick, backgroundColor: colors.accent },
}));
