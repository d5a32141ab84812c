import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { AppText } from './AppText';
import { Chip } from './Chip';

interface ChipGroupProps<Value> {
  label: string;
  values: readonly Value[];
  /** Null until the user has chosen. */
  selectedValue: Value | null;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

/** A labeled group of radio buttons. */
export function ChipGroup<Value>({
  label,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <View>
      <AppText variant="strongBody">{label}</AppText>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {values.map((value, index) => (
          <Chip
            key={index}
            label={getLabel(value)}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xs + SPACING.xxs,
    marginTop: SPACING.xs + SPACING.xxs,
  },
});
