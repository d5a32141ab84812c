import { useState } from 'react';

import { clampMonthIndex, toMonthIndex } from '@/domain/months';
import { useAppState } from '@/hooks/use-app-store';

import type { CalendarSelection } from './CalendarDay';

type PickerUnit = 'year' | 'month';

export interface CalendarView {
  /** The selection's month, until the user pages to another. */
  monthIndex: number;
  showMonth: (monthIndex: number) => void;
  /** Null while the days are shown. */
  pickerUnit: PickerUnit | null;
  setPickerUnit: (unit: PickerUnit | null) => void;
}

export function useCalendarView(selection: CalendarSelection): CalendarView {
  const today = useAppState((state) => state.today);
  const focusDay = selection.selectedDay ?? selection.range?.startDay ?? today;
  const [view, setView] = useState({ focusDay, monthIndex: toMonthIndex(focusDay) });
  const [pickerUnit, setPickerUnit] = useState<PickerUnit | null>(null);
  // A preset can select a day in another month.
  if (view.focusDay !== focusDay) setView({ focusDay, monthIndex: toMonthIndex(focusDay) });
  return {
    monthIndex: clampMonthIndex(view.monthIndex),
    showMonth: (monthIndex) => setView({ focusDay, monthIndex }),
    pickerUnit,
    setPickerUnit,
  };
}
