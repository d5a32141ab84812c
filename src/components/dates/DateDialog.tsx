import { type ReactElement, useState } from 'react';

import { applyDuration } from '@/domain/date-presets';
import { type EpochDay, type TaskDates, toDayRange, toEpochDay, toIsoDate } from '@/domain/dates';
import { useAppState, useDictionary } from '@/hooks/use-app-store';
import type { OverlayProps } from '@/hooks/use-overlay';

import { CalendarDialog } from './CalendarDialog';
import type { DateField } from './date-fields';
import { DateFieldTabs } from './DateFieldTabs';
import { DayPresetChips } from './DayPresetChips';
import { DurationChips } from './DurationChips';

interface DateDialogProps extends OverlayProps {
  initialDates: TaskDates;
  initialField: DateField;
  /** The day after the previous task's end. */
  followingDay: EpochDay | null;
  onDone: (dates: TaskDates) => void;
}

/** Edits a task's start and end. It accepts any pair; the form reports an end before the start. */
export function DateDialog({
  initialDates,
  initialField,
  followingDay,
  onDone,
  onClose,
}: DateDialogProps): ReactElement {
  const strings = useDictionary();
  const today = useAppState((state) => state.today);
  const [dates, setDates] = useState(initialDates);
  const [activeField, setActiveField] = useState(initialField);
  const [pickedDay, setPickedDay] = useState<EpochDay | null>(null);
  const activeDate = dates[activeField];

  function selectDay(day: EpochDay): void {
    setDates({ ...dates, [activeField]: toIsoDate(day) });
    setPickedDay(day);
    if (dates.endDate === null) setActiveField('endDate');
  }

  function confirmSelection(): void {
    onDone(dates);
    onClose();
  }

  return (
    <CalendarDialog
      title={strings.dates.dialogTitle}
      selection={{
        selectedDay: activeDate === null ? null : toEpochDay(activeDate),
        range: toDayRange(dates),
        onSelect: selectDay,
      }}
      pickedDay={pickedDay}
      fields={<DateFieldTabs dates={dates} activeField={activeField} onSelect={setActiveField} />}
      presets={
        activeField === 'startDate' ? (
          <DayPresetChips followingDay={followingDay} onSelect={selectDay} />
        ) : (
          <DurationChips onSelect={(dayCount) => setDates(applyDuration(dates, dayCount, followingDay ?? today))} />
        )
      }
      onClear={() => setDates({ ...dates, [activeField]: null })}
      onDone={confirmSelection}
      onDismiss={onClose}
    />
  );
}
