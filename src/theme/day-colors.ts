import type { DayKind } from '@/domain/holidays';

import type { ColorName } from './colors';

const JAPANESE_DAY_COLORS: Record<DayKind, ColorName> = {
  weekday: 'text',
  saturday: 'saturday',
  sunday: 'danger',
  holiday: 'danger',
};

/** With holidays on, days follow Japanese calendars: Saturday is blue, and Sunday and holidays are red. */
export function getDayTextColor(dayKind: DayKind, showJapaneseHolidays: boolean): ColorName {
  if (showJapaneseHolidays) return JAPANESE_DAY_COLORS[dayKind];
  return dayKind === 'weekday' ? 'text' : 'secondaryText';
}
