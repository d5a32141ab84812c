import { type ReactElement, useState } from 'react';

import { toEpochDay, toIsoDate } from '@/domain/dates';
import type { OverlayProps } from '@/hooks/use-overlay';

import { CalendarDialog } from './CalendarDialog';
import { DayPresetChips } from './DayPresetChips';

interface SingleDateDialogProps extends OverlayProps {
  title: string;
  date: string | null;
  onSelect: (date: string | null) => void;
}

export function SingleDateDialog({ title, date, onSelect, onClose }: SingleDateDialogProps): ReactElement {
  const [selectedDay, setSelectedDay] = useState(date === null ? null : toEpochDay(date));

  function confirmSelection(): void {
    onSelect(selectedDay === null ? null : toIsoDate(selectedDay));
    onClose();
  }

  return (
    <CalendarDialog
      title={title}
      selection={{ selectedDay, range: null, onSelect: setSelectedDay }}
      pickedDay={selectedDay}
      presets={<DayPresetChips followingDay={null} onSelect={setSelectedDay} />}
      onClear={() => setSelectedDay(null)}
      onDone={confirmSelection}
      onDismiss={onClose}
    />
  );
}
