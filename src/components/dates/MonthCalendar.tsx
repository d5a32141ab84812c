import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { LiveText } from '@/components/ui/LiveText';
import { Touchable } from '@/components/ui/Touchable';
import { getFirstDayOfMonth, MONTHS_PER_YEAR } from '@/domain/months';
import { useDictionary } from '@/hooks/use-app-store';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/metrics';

import { type CalendarSelection, CalendarSelectionContext } from './CalendarDay';
import { MonthGrid } from './MonthGrid';
import { MonthOptions, OPTION_COUNT } from './MonthOptions';
import type { CalendarView } from './use-calendar-view';

/** Six weeks and the weekday labels, so the dialog keeps its height from month to month. */
const GRID_HEIGHT = 6 * TOUCH_TARGET_SIZE + SPACING.lg;

export function MonthCalendar({ selection, view }: { selection: CalendarSelection; view: CalendarView }): ReactElement {
  const { dates } = useDictionary();
  const { monthIndex, showMonth, pickerUnit, setPickerUnit } = view;
  const isChoosingYear = pickerUnit === 'year';
  const firstDay = getFirstDayOfMonth(monthIndex);
  const monthTitle = dates.formatMonthAndYear(firstDay);
  const step = isChoosingYear ? OPTION_COUNT * MONTHS_PER_YEAR : 1;

  function selectOption(nextIndex: number): void {
    showMonth(nextIndex);
    setPickerUnit(isChoosingYear ? 'month' : null);
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-left"
          label={isChoosingYear ? dates.previousYears : dates.previousMonth}
          onPress={() => showMonth(monthIndex - step)}
        />
        <Touchable
          aria-label={dates.chooseYear(monthTitle)}
          aria-expanded={pickerUnit !== null}
          onPress={() => setPickerUnit(pickerUnit ? null : 'year')}
          style={styles.title}
        >
          <LiveText variant="cardTitle">{monthTitle}</LiveText>
          <Icon name={pickerUnit ? 'arrow-drop-up' : 'arrow-drop-down'} />
        </Touchable>
        <IconButton
          icon="chevron-right"
          label={isChoosingYear ? dates.nextYears : dates.nextMonth}
          onPress={() => showMonth(monthIndex + step)}
        />
      </View>
      <View style={styles.grid}>
        <CalendarSelectionContext value={selection}>
          {pickerUnit ? (
            <MonthOptions unit={pickerUnit} monthIndex={monthIndex} onSelect={selectOption} />
          ) : (
            <MonthGrid firstDay={firstDay} />
          )}
        </CalendarSelectionContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Reaches into the dialog's padding, so seven days keep their full touch width in a 320-point window.
  calendar: { marginHorizontal: -(SPACING.md + SPACING.xxs) },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  title: { minHeight: TOUCH_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.sm },
  grid: { minHeight: GRID_HEIGHT },
});
