import type { ReactElement } from 'react';

import { type DateField, formatDateField } from '@/components/dates/date-fields';
import type { IconName } from '@/components/ui/Icon';
import { PropertyRow, type PropertySuffix } from '@/components/ui/PropertyRows';
import { type EpochDay, toEpochDay } from '@/domain/dates';
import { getDayKind } from '@/domain/holidays';
import { useAppState, useDictionary } from '@/hooks/use-app-store';
import { getDayTextColor } from '@/theme/day-colors';

const FIELD_ICONS: Record<DateField, IconName> = { startDate: 'calendar-today', endDate: 'flag' };

interface DateRowProps {
  field: DateField;
  date: string | null;
  onPress?: () => void;
}

/** A task's start or end, followed by its weekday. */
export function DateRow({ field, date, onPress }: DateRowProps): ReactElement {
  const strings = useDictionary();
  const showJapaneseHolidays = useAppState((state) => state.settings.showJapaneseHolidays);

  function describeWeekday(day: EpochDay): PropertySuffix {
    const dayKind = getDayKind(day, showJapaneseHolidays);
    const weekday = strings.dates.formatWeekday(day);
    return {
      text: dayKind === 'holiday' ? strings.dates.holidaySuffix(weekday) : strings.dates.weekdaySuffix(weekday),
      color: getDayTextColor(dayKind, showJapaneseHolidays),
    };
  }

  return (
    <PropertyRow
      icon={FIELD_ICONS[field]}
      label={strings.dates[field]}
      value={formatDateField(date, strings)}
      suffix={date === null ? undefined : describeWeekday(toEpochDay(date))}
      onPress={onPress}
    />
  );
}
