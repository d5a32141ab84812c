import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { clampMonthIndex, getFirstDayOfMonth, MONTHS_PER_YEAR } from '@/domain/months';
import { useDictionary } from '@/hooks/use-app-store';
import { SPACING } from '@/theme/metrics';

export const OPTION_COUNT = 12;
const YEARS_BEFORE_SELECTION = 4;

interface MonthOptionsProps {
  /** `year` offers the same month in the years around `monthIndex`, and `month` the months of its year. */
  unit: 'year' | 'month';
  monthIndex: number;
  onSelect: (monthIndex: number) => void;
}

export function MonthOptions({ unit, monthIndex, onSelect }: MonthOptionsProps): ReactElement {
  const { dates } = useDictionary();
  const formatOption = unit === 'year' ? dates.formatYear : dates.formatMonth;
  const options = Array.from({ length: OPTION_COUNT }, (_, index) =>
    unit === 'year'
      ? monthIndex + (index - YEARS_BEFORE_SELECTION) * MONTHS_PER_YEAR
      : monthIndex - (monthIndex % MONTHS_PER_YEAR) + index,
  );
  return (
    <View role="radiogroup" style={styles.grid}>
      {options
        .filter((option) => option === clampMonthIndex(option))
        .map((option) => (
          <View key={option} style={styles.cell}>
            <Chip
              label={formatOption(getFirstDayOfMonth(option))}
              isSelected={option === monthIndex}
              onPress={() => onSelect(option)}
            />
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.sm },
  cell: { width: '33.3%', paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xxs },
});
