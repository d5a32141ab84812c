import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type CalendarProps } from 'react-native-calendars';

import { AppText } from '@/components/ui/AppText';
import { DAYS_PER_WEEK, type EpochDay, getWeekdayIndex, toIsoDate } from '@/domain/dates';
import { useDictionary } from '@/hooks/use-app-store';

import { CalendarDay } from './CalendarDay';

const MONDAY = 1;
const CALENDAR_THEME: CalendarProps['theme'] = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

function WeekdayHeader(): ReactElement {
  const strings = useDictionary();
  const anyMonday = -getWeekdayIndex(0);
  return (
    <View aria-hidden style={styles.weekdays}>
      {Array.from({ length: DAYS_PER_WEEK }, (_, index) => (
        <AppText key={index} variant="micro" color="secondaryText" style={styles.weekday}>
          {strings.dates.formatWeekdayInitial(anyMonday + index)}
        </AppText>
      ))}
    </View>
  );
}

/** The library only lays out the weeks. All text is the app's own, so it follows the language switch. */
export function MonthGrid({ firstDay }: { firstDay: EpochDay }): ReactElement {
  return (
    <Calendar
      // A mounted Calendar announces each new month in English.
      key={firstDay}
      current={toIsoDate(firstDay)}
      firstDay={MONDAY}
      hideExtraDays
      customHeader={WeekdayHeader}
      dayComponent={CalendarDay}
      theme={CALENDAR_THEME}
      style={styles.calendar}
    />
  );
}

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  weekdays: { flexDirection: 'row' },
  weekday: { flex: 1, textAlign: 'center' },
});
