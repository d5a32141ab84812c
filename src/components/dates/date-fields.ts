import { type TaskDates, toEpochDay } from '@/domain/dates';
import type { Dictionary } from '@/i18n/dictionaries';

export type DateField = keyof TaskDates;

export const DATE_FIELDS: DateField[] = ['startDate', 'endDate'];

export function formatDateField(date: string | null, strings: Dictionary): string {
  return date === null ? strings.dates.notSet : strings.dates.formatDate(toEpochDay(date));
}
