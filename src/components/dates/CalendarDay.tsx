import { createContext, type ReactElement } from 'react';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { containsDay, type DayRange, type EpochDay, toEpochDay } from '@/domain/dates';
import { getDayKind, getHolidayName } from '@/domain/holidays';
import { useAppState, useDictionary } from '@/hooks/use-app-store';
import { useRequiredContext } from '@/hooks/use-required-context';
import { createThemedStyles } from '@/hooks/use-theme';
import { getDayTextColor } from '@/theme/day-colors';
import { BORDER_WIDTH, RADIUS, TOUCH_TARGET_SIZE } from '@/theme/metrics';

const CIRCLE_SIZE = 32;

export interface CalendarSelection {
  selectedDay: EpochDay | null;
  /** Tinted. */
  range: DayRange | null;
  onSelect: (day: EpochDay) => void;
}

/** The calendar library passes a day component only its date. */
export const CalendarSelectionContext = createContext<CalendarSelection | null>(null);

export function CalendarDay({ date }: { date?: DateData }): ReactElement | null {
  const strings = useDictionary();
  const styles = useStyles();
  const { selectedDay, range, onSelect } = useRequiredContext(CalendarSelectionContext, 'MonthCalendar');
  const today = useAppState((state) => state.today);
  const { language, showJapaneseHolidays } = useAppState((state) => state.settings);
  if (!date) return null;

  const day = toEpochDay(date.dateString);
  const isSelected = day === selectedDay;
  const isInRange = range !== null && containsDay(range, day);
  const labelParts = [
    strings.dates.formatDateWithWeekday(day),
    showJapaneseHolidays && getHolidayName(day, language),
    day === today && strings.common.today,
  ];

  return (
    <Touchable
      aria-label={strings.common.joinDetails(labelParts)}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onSelect(day)}
      style={styles.target}
    >
      {isInRange && (
        <View
          style={[styles.band, day === range.startDay && styles.bandStart, day === range.endDay && styles.bandEnd]}
        />
      )}
      <View style={[styles.circle, day === today && styles.today, isSelected && styles.selected]}>
        <AppText
          variant={isSelected ? 'strongBody' : 'body'}
          color={isSelected ? 'onAction' : getDayTextColor(getDayKind(day, showJapaneseHolidays), showJapaneseHolidays)}
          isScaleLimited
        >
          {date.day}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { alignSelf: 'stretch', height: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  band: { position: 'absolute', left: 0, right: 0, height: CIRCLE_SIZE, backgroundColor: colors.selected },
  bandStart: {
    left: '50%',
    marginLeft: -CIRCLE_SIZE / 2,
    borderTopLeftRadius: CIRCLE_SIZE / 2,
    borderBottomLeftRadius: CIRCLE_SIZE / 2,
  },
  bandEnd: {
    right: '50%',
    marginRight: -CIRCLE_SIZE / 2,
    borderTopRightRadius: CIRCLE_SIZE / 2,
    borderBottomRightRadius: CIRCLE_SIZE / 2,
  },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  today: { borderWidth: BORDER_WIDTH.medium, borderColor: colors.accent },
  selected: { backgroundColor: colors.action },
}));
