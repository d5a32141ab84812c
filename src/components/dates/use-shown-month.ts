import { useState } from 'react';

import { clampMonthIndex, toMonthIndex } from '@/domain/months';
import { useAppState } from '@/hooks/use-app-store';

import type { CalendarSelection } from './CalendarDay';

/** The month that a calendar shows: the selection's, until the user pages to another. */
export function useShownMonth(
  selection: CalendarSelection,
): [monthIndex: number, showMonth: (monthIndex: number) => void] {
  const today = useAppState((state) => state.today);
  const focusDay = selection.selectedDay ?? selection.range?.startDay ?? today;
  const [view, setView] = useState({ focusDay, monthIndex: toMonthIndex(focusDay) });
  // A preset can select a day in another month.
  if (view.focusDay !== focusDay) setView({ focusDay, monthIndex: toMonthIndex(focusDay) });
  return [clampMonthIndex(view.monthIndex), (monthIndex) => setView({ focusDay, monthIndex })];
}
