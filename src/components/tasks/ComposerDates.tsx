import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { DateDialog } from '@/components/dates/DateDialog';
import { DurationChips } from '@/components/dates/DurationChips';
import { Chip } from '@/components/ui/Chip';
import { applyDuration, applyStartDay, getDayAfterPreviousSibling, type TaskPosition } from '@/domain/date-presets';
import { type TaskDates, toDayRange } from '@/domain/dates';
import { useAppState, useDictionary } from '@/hooks/use-app-store';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { SPACING } from '@/theme/metrics';

interface ComposerDatesProps {
  target: TaskPosition;
  dates: TaskDates;
  onChange: (dates: TaskDates) => void;
}

/** A duration chip alone schedules the new task: after the previous one, or from today. */
export function ComposerDates({ target, dates, onChange }: ComposerDatesProps): ReactElement {
  const strings = useDictionary();
  const openOverlay = useOpenOverlay();
  const today = useAppState((state) => state.today);
  const followingDay = useAppState((state) => getDayAfterPreviousSibling(state.records, target));
  const range = toDayRange(dates);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      <Chip
        icon="calendar-today"
        label={range ? strings.dates.formatRange(range) : strings.tasks.addDates}
        onPress={() =>
          openOverlay(DateDialog, { initialDates: dates, initialField: 'startDate', followingDay, onDone: onChange })
        }
      />
      <DurationChips onSelect={(dayCount) => onChange(applyDuration(dates, dayCount, followingDay ?? today))} />
      {followingDay !== null && (
        <Chip label={strings.dates.afterPreviousTask} onPress={() => onChange(applyStartDay(dates, followingDay))} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The chips scroll to the composer's edge, not to its padding.
  scrollView: { marginHorizontal: -SPACING.md },
  chips: { gap: SPACING.xs + SPACING.xxs, paddingHorizontal: SPACING.md },
});
