import { DAYS_PER_WEEK, type DayRange, type EpochDay, getWeekdayIndex, MILLISECONDS_PER_DAY } from '@/domain/dates';
import { getFirstDayOfMonth, toMonthIndex } from '@/domain/months';

const MONTH_COUNTS = { month: 1, quarter: 3, year: 12, fiveYears: 60, decade: 120, halfCentury: 600 };

export type PeriodUnit = 'day' | 'week' | keyof typeof MONTH_COUNTS;
export type UpperUnit = 'month' | 'year';

/** The units of the header's two rows. The grid has a line at the start of each `grid` period. */
interface HeaderUnits {
  upper: UpperUnit | null;
  lower: PeriodUnit;
  grid: PeriodUnit;
}

/** From fine to coarse. Each applies from the day width at which its shortest period has room for a label. */
const HEADER_UNITS: readonly (HeaderUnits & { minDayWidth: number })[] = [
  { minDayWidth: 24, upper: 'month', lower: 'day', grid: 'week' },
  { minDayWidth: 4.5, upper: 'month', lower: 'week', grid: 'week' },
  { minDayWidth: 1.3, upper: 'year', lower: 'month', grid: 'month' },
  { minDayWidth: 0.42, upper: 'year', lower: 'quarter', grid: 'quarter' },
  { minDayWidth: 0.15, upper: null, lower: 'year', grid: 'year' },
  { minDayWidth: 0.03, upper: null, lower: 'fiveYears', grid: 'fiveYears' },
  { minDayWidth: 0.015, upper: null, lower: 'decade', grid: 'decade' },
];
const COARSEST_HEADER_UNITS: HeaderUnits = { upper: null, lower: 'halfCentury', grid: 'halfCentury' };

export function getHeaderUnits(dayWidth: number): HeaderUnits {
  return HEADER_UNITS.find(({ minDayWidth }) => dayWidth >= minDayWidth) ?? COARSEST_HEADER_UNITS;
}

export function getDayOfMonth(day: EpochDay): number {
  return new Date(day * MILLISECONDS_PER_DAY).getUTCDate();
}

/** Returns the calendar period that contains `day`. Weeks start on Monday. */
export function getPeriod(day: EpochDay, unit: PeriodUnit): DayRange {
  if (unit === 'day') return { startDay: day, endDay: day };
  if (unit === 'week') {
    const startDay = day - getWeekdayIndex(day);
    return { startDay, endDay: startDay + DAYS_PER_WEEK - 1 };
  }
  const monthIndex = toMonthIndex(day);
  const firstMonthIndex = monthIndex - (monthIndex % MONTH_COUNTS[unit]);
  return {
    startDay: getFirstDayOfMonth(firstMonthIndex),
    endDay: getFirstDayOfMonth(firstMonthIndex + MONTH_COUNTS[unit]) - 1,
  };
}

/** Lists the whole periods that overlap `range`. */
export function listPeriods(range: DayRange, unit: PeriodUnit): DayRange[] {
  const periods: DayRange[] = [];
  for (let day = range.startDay; day <= range.endDay;) {
    const period = getPeriod(day, unit);
    periods.push(period);
    day = period.endDay + 1;
  }
  return periods;
}
