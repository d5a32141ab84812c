import { memo, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import type { DayRange, EpochDay } from '@/domain/dates';
import { getDayOfMonth, listPeriods, type PeriodUnit } from '@/domain/gantt/periods';
import { getDayKind, getHolidayName } from '@/domain/holidays';
import type { Language } from '@/domain/schemas';
import { useActions, useAppState, useDictionary } from '@/hooks/use-app-store';
import { createThemedStyles } from '@/hooks/use-theme';
import type { Dictionary } from '@/i18n/dictionaries';
import { getDayTextColor } from '@/theme/day-colors';
import { BORDER_WIDTH, RADIUS, SPACING } from '@/theme/metrics';

const DAY_DISC_SIZE = 24;
const LOWER_ROW_HEIGHT = 44;
/** A narrower week is labeled with its day number alone. */
const MIN_MONTH_AND_DAY_WIDTH = 64;

function describeHolidays(range: DayRange, strings: Dictionary, language: Language): string {
  const descriptions = listPeriods(range, 'day').flatMap(({ startDay: day }) => {
    const name = getHolidayName(day, language);
    return name ? strings.gantt.holiday(strings.dates.formatMonthAndDay(day), name) : [];
  });
  return strings.common.joinDetails(descriptions);
}

interface HolidayButtonProps {
  range: DayRange;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A header cell that names the holidays in `range`, to screen readers and on a tap. */
function HolidayButton({ range, style, children }: HolidayButtonProps): ReactElement {
  const strings = useDictionary();
  const language = useAppState((state) => state.settings.language);
  const { showToast } = useActions();
  const description = describeHolidays(range, strings, language);
  return (
    <Touchable
      aria-label={description}
      hitSlop={SPACING.xs}
      onPress={() => showToast({ message: () => description })}
      style={style}
    >
      {children}
    </Touchable>
  );
}

interface CellProps {
  left: number;
  width: number;
  rowScale: number;
  strings: Dictionary;
  showsHolidays: boolean;
}

interface DayCellProps extends CellProps {
  day: EpochDay;
  isToday: boolean;
  /** True for the days of a dragged bar. */
  isMarked: boolean;
}

export const DayCell = memo(function DayCell(props: DayCellProps): ReactElement {
  const { day, left, width, rowScale, strings, showsHolidays, isToday, isMarked } = props;
  const styles = useStyles();
  const dayKind = getDayKind(day, showsHolidays);
  const color = getDayTextColor(dayKind, showsHolidays);
  const discSize = DAY_DISC_SIZE * rowScale;
  const cellStyle = [styles.dayCell, { left, width, height: LOWER_ROW_HEIGHT * rowScale }];
  const content = (
    <>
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
    </>
  );
  // A screen reader gets the dates from the bars, so it skips every header cell except those with a holiday.
  return dayKind === 'holiday' ? (
    <HolidayButton range={{ startDay: day, endDay: day }} style={cellStyle}>
      {content}
    </HolidayButton>
  ) : (
    <View aria-hidden style={cellStyle}>
      {content}
    </View>
  );
});

function getPeriodLabel(day: EpochDay, unit: PeriodUnit, width: number, { dates }: Dictionary): string {
  if (unit === 'week') return width >= MIN_MONTH_AND_DAY_WIDTH ? dates.formatMonthAndDay(day) : `${getDayOfMonth(day)}`;
  return unit === 'month' || unit === 'quarter' ? dates.formatMonth(day) : dates.formatYear(day);
}

interface PeriodCellProps extends CellProps, DayRange {
  unit: PeriodUnit;
  hasLabel: boolean;
}

/** A week, or a longer period in Fit. */
export const PeriodCell = memo(function PeriodCell(props: PeriodCellProps): ReactElement {
  const { startDay, endDay, unit, hasLabel, left, width, rowScale, strings, showsHolidays } = props;
  const styles = useStyles();
  const range = { startDay, endDay };
  const hasHoliday =
    unit === 'week' && listPeriods(range, 'day').some((day) => getDayKind(day.startDay, showsHolidays) === 'holiday');
  const cellStyle = [styles.periodCell, { left, width, height: LOWER_ROW_HEIGHT * rowScale }];
  const content = hasLabel && (
    <AppText variant="strongCaption" color="secondaryText" isScaleLimited numberOfLines={1} style={styles.periodLabel}>
      {getPeriodLabel(startDay, unit, width / rowScale, strings)}
    </AppText>
  );
  return hasHoliday ? (
    <HolidayButton range={range} style={cellStyle}>
      {content}
    </HolidayButton>
  ) : (
    <View aria-hidden style={cellStyle}>
      {content}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  dayCell: {
    position: 'absolute',
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: SPACING.xs,
  },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  marked: { backgroundColor: colors.accentTint },
  today: { backgroundColor: colors.accent },
  periodCell: { position: 'absolute', bottom: 0, justifyContent: 'flex-end' },
  periodLabel: {
    paddingLeft: SPACING.xs,
    paddingBottom: SPACING.md,
    borderLeftWidth: BORDER_WIDTH.thin,
    borderColor: colors.divider,
  },
}));
