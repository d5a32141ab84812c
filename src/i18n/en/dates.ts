import { createDateFormats } from '@/i18n/date-formats';
import { formatCount } from '@/i18n/numbers';

export const dates = {
  ...createDateFormats('en', {
    monthAndDay: 'MMM D',
    monthAndYear: 'MMMM YYYY',
    month: 'MMM',
    year: 'YYYY',
    shortMonthAndYear: 'MMM YYYY',
    dateWithWeekday: 'dddd, LL',
    range: ['MMM D', 'll'],
  }),
  dayCount: (count: number) => formatCount(count, 'day'),
  weekCount: (count: number) => formatCount(count, 'week'),
  weekdaySuffix: (weekday: string) => `(${weekday})`,
  holidaySuffix: (weekday: string) => `(${weekday}, holiday)`,
  startDate: 'Start date',
  endDate: 'End date',
  notSet: 'Not set',
  dialogTitle: 'Dates',
  tomorrow: 'Tomorrow',
  afterPreviousTask: 'After previous task',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  previousYears: 'Earlier years',
  nextYears: 'Later years',
  chooseYear: (month: string) => `${month}, choose a year`,
};
