import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import type { DayRange } from '@/domain/dates';
import { listPeriods } from '@/domain/gantt/periods';
import { getHolidayName } from '@/domain/holidays';
import type { Language } from '@/domain/schemas';
import { useActions, useAppState, useDictionary } from '@/hooks/use-app-store';
import type { Dictionary } from '@/i18n/dictionaries';
import { SPACING } from '@/theme/metrics';

const CELL_HEIGHT = 44;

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

/** Names the holidays in `range`, to screen readers and on a tap. */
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

interface HeaderCellProps {
  left: number;
  width: number;
  rowScale: number;
  /** The cell's days, if one of them is a holiday. */
  holidayRange: DayRange | null;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A cell of the header's lower row. A screen reader gets the dates from the bars, so it skips a cell without a holiday. */
export function HeaderCell({ left, width, rowScale, holidayRange, style, children }: HeaderCellProps): ReactElement {
  const cellStyle = [styles.cell, style, { left, width, height: CELL_HEIGHT * rowScale }];
  return holidayRange ? (
    <HolidayButton range={holidayRange} style={cellStyle}>
      {children}
    </HolidayButton>
  ) : (
    <View aria-hidden style={cellStyle}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { position: 'absolute', bottom: 0, justifyContent: 'flex-end' },
});
