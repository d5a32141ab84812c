import type { DayRange } from '@/domain/dates';
import { getDayKind } from '@/domain/holidays';

interface DaysOff extends DayRange {
  isHoliday: boolean;
}

/** Lists the weekends and holidays in `range`. Consecutive days of one kind are merged, so each run is one view. */
export function listDaysOff(range: DayRange, includesHolidays: boolean): DaysOff[] {
  const runs: DaysOff[] = [];
  for (let day = range.startDay; day <= range.endDay; day += 1) {
    const dayKind = getDayKind(day, includesHolidays);
    if (dayKind === 'weekday') continue;
    const isHoliday = dayKind === 'holiday';
    const lastRun = runs.at(-1);
    if (lastRun?.endDay === day - 1 && lastRun.isHoliday === isHoliday) lastRun.endDay = day;
    else runs.push({ startDay: day, endDay: day, isHoliday });
  }
  return runs;
}
