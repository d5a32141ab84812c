import { createDateFormats } from '@/i18n/date-formats';
import type * as en from '@/i18n/en/dates';
import { formatNumber } from '@/i18n/numbers';

export const dates: typeof en.dates = {
  ...createDateFormats('ja', {
    monthAndDay: 'M月D日',
    monthAndYear: 'YYYY年M月',
    month: 'M月',
    year: 'YYYY年',
    shortMonthAndYear: 'YYYY年M月',
    dateWithWeekday: 'LL dddd',
    range: ['ll', 'M月D日'],
  }),
  dayCount: (count) => (count === 1 ? '1日' : `${formatNumber(count)}日間`),
  weekCount: (count) => `${formatNumber(count)}週間`,
  weekdaySuffix: (weekday) => `(${weekday})`,
  holidaySuffix: (weekday) => `(${weekday}・祝)`,
  startDate: '開始日',
  endDate: '終了日',
  notSet: '未設定',
  dialogTitle: '日付',
  tomorrow: '明日',
  afterPreviousTask: '前のタスクの翌日から',
  previousMonth: '前の月',
  nextMonth: '次の月',
  previousYears: '前の12年',
  nextYears: '次の12年',
  chooseYear: (month) => `${month}、年を選ぶ`,
};
