import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { useDictionary } from '@/hooks/use-app-store';
import { SPACING } from '@/theme/metrics';

import { clampMonthIndex, getFirstDayOfMonth, MONTHS_PER_YEAR } from '@/domain/months';

export const YEARS_PER_PAGE = 12;
const YEARS_BEFORE_SELECTION = 4;

/** Offers the same month in the years around `monthIndex`. */
export function YearGrid({
  monthIndex,
  onSelect,
}: {
  monthIndex: number;
  onSelect: (monthIndex: number) => void;
}): ReactElement {
  const strings = useDictionary();
  const options = Array.from(
    { length: YEARS_PER_PAGE },
    (_, index) => monthIndex + (index - YEARS_BEFORE_SELECTION) * MONTHS_PER_YEAR,
  );
  return (
    <View role="radiogroup" style={styles.grid}>
      {options
        .filter((option) => option === clampMonthIndex(option))
        .map((option) => (
          <View key={option} style={styles.cell}>
            <Chip
              label={strings.dates.formatYear(getFirstDayOfMonth(option))}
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
  cell: { width: '33.3%', padding: SPACING.sm },
});
