import holidayJp from '@holiday-jp/holiday_jp';

import { type EpochDay, getWeekdayIndex, toIsoDate } from './dates';
import type { Language } from './schemas';

const SATURDAY_INDEX = 5;
const SUNDAY_INDEX = 6;

export type DayKind = 'weekday' | 'saturday' | 'sunday' | 'holiday';

/** Covers 1970 to 2050. The library's `isHoliday(Date)` is wrong west of UTC, so the table is read by ISO date. */
const HOLIDAYS: Record<string, { name: string; name_en: string }> = holidayJp.holidays;

/** Returns the name of the Japanese public holiday on `day`, or null. */
export function getHolidayName(day: EpochDay, language: Language): string | null {
  const holiday = HOLIDAYS[toIsoDate(day)];
  if (!holiday) return null;
  return language === 'ja' ? holiday.name : holiday.name_en;
}

export function getDayKind(day: EpochDay, includesHolidays: boolean): DayKind {
  if (includesHolidays && toIsoDate(day) in HOLIDAYS) return 'holiday';
  const weekdayIndex = getWeekdayIndex(day);
  if (weekdayIndex === SATURDAY_INDEX) return 'saturday';
  return weekdayIndex === SUNDAY_INDEX ? 'sunday' : 'weekday';
}
