import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DATE_FIELDS, type DateField } from '@/components/dates/date-fields';
import { DateDialog } from '@/components/dates/DateDialog';
import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { PropertyGroup } from '@/components/ui/PropertyRows';
import { getDayAfterPreviousSibling } from '@/domain/date-presets';
import { countDays, type TaskDates, toDayRange, toIsoDate } from '@/domain/dates';
import type { TaskNode } from '@/domain/task-tree';
import { useAppStore, useDictionary } from '@/hooks/use-app-store';
import { useFieldScrolling } from '@/hooks/use-field-scrolling';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { SPACING } from '@/theme/metrics';

import { DateRow } from './DateRow';

interface ScheduleFieldsProps {
  node: TaskNode;
  draftDates: TaskDates;
  error?: string;
  submitCount: number;
  onChange: (dates: TaskDates) => void;
}

export function ScheduleFields({ node, draftDates, error, submitCount, onChange }: ScheduleFieldsProps): ReactElement {
  const strings = useDictionary();
  const { store } = useAppStore();
  const openOverlay = useOpenOverlay();
  const derivedRange = node.hasDerivedRange ? node.range : null;
  const dates = derivedRange
    ? { startDate: toIsoDate(derivedRange.startDay), endDate: toIsoDate(derivedRange.endDay) }
    : draftDates;
  const range = toDayRange(dates);
  const notes = [
    range && countDays(range) > 0 && strings.dates.dayCount(countDays(range)),
    derivedRange && strings.tasks.derivedDatesNote,
  ].filter(Boolean);
  const sectionRef = useFieldScrolling({ error, submitCount });

  function editDates(initialField: DateField): void {
    const followingDay = getDayAfterPreviousSibling(store.getState().records, node.task);
    openOverlay(DateDialog, { initialDates: dates, initialField, followingDay, onDone: onChange });
  }

  return (
    <View ref={sectionRef} style={styles.section}>
      <PropertyGroup isInvalid={error !== undefined}>
        {DATE_FIELDS.map((field) => (
          <DateRow
            key={field}
            field={field}
            date={dates[field]}
            onPress={derivedRange ? undefined : () => editDates(field)}
          />
        ))}
      </PropertyGroup>
      {error !== undefined && <FieldError key={submitCount} message={error} />}
      {notes.length > 0 && (
        <AppText variant="caption" color="secondaryText">
          {notes.join(' · ')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs + SPACING.xxs },
});
