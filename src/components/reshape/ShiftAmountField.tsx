import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { TextField } from '@/components/ui/TextField';
import { DAYS_PER_WEEK } from '@/domain/dates';
import { MAX_SHIFT_COUNT, parseShiftAmount, SHIFT_UNITS, type ShiftUnit } from '@/domain/shift-amount';
import { useDictionary } from '@/hooks/use-app-store';
import { useIsShortWithKeyboard } from '@/hooks/use-keyboard';
import { SPACING } from '@/theme/metrics';

const PRESETS = [1, 3, DAYS_PER_WEEK, 2 * DAYS_PER_WEEK, 'other'] as const;

type Preset = (typeof PRESETS)[number];

interface ShiftAmount {
  /** A number of days, or `other` for `countText` in `unit`. */
  preset: Preset;
  countText: string;
  unit: ShiftUnit;
}

export const DEFAULT_SHIFT_AMOUNT: ShiftAmount = { preset: DAYS_PER_WEEK, countText: '', unit: 'days' };

/** Returns null while the typed count is empty or invalid. */
export function getAmountInDays({ preset, countText, unit }: ShiftAmount): number | null {
  return preset === 'other' ? parseShiftAmount(countText, unit) : preset;
}

interface ShiftAmountFieldProps {
  amount: ShiftAmount;
  onChange: (amount: ShiftAmount) => void;
}

export function ShiftAmountField({ amount, onChange }: ShiftAmountFieldProps): ReactElement {
  const { shift, dates } = useDictionary();
  const hasRoomForPresets = !useIsShortWithKeyboard();
  const isInvalid = amount.countText !== '' && getAmountInDays(amount) === null;

  function getPresetLabel(preset: Preset): string {
    if (preset === 'other') return shift.otherAmount;
    return preset % DAYS_PER_WEEK === 0 ? dates.weekCount(preset / DAYS_PER_WEEK) : shift.dayAmount(preset);
  }

  return (
    <>
      {hasRoomForPresets && (
        <ChipGroup
          label={shift.amount}
          values={PRESETS}
          selectedValue={amount.preset}
          getLabel={getPresetLabel}
          onSelect={(preset) => onChange({ ...amount, preset })}
        />
      )}
      {amount.preset === 'other' && (
        <View style={styles.row}>
          <View style={styles.count}>
            <TextField
              label={shift.countLabels[amount.unit]}
              text={amount.countText}
              error={isInvalid ? shift.invalidCount(MAX_SHIFT_COUNT) : undefined}
              inputMode="numeric"
              autoFocus
              onChangeText={(countText) => onChange({ ...amount, countText })}
            />
          </View>
          <View style={styles.unit}>
            <ChipGroup
              label={shift.unit}
              values={SHIFT_UNITS}
              selectedValue={amount.unit}
              getLabel={(unit) => shift.units[unit]}
              onSelect={(unit) => onChange({ ...amount, unit })}
            />
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  count: { flex: 1 },
  unit: { flex: 1 },
});
