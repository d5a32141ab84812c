import moment, { type Moment } from 'moment';
import 'moment/locale/ja';

import { type DayRange, type EpochDay, MILLISECONDS_PER_DAY } from '@/domain/dates';
import { getYear } from '@/domain/months';
import type { Language } from '@/domain/schemas';

/** Moment format strings. */
interface DatePatterns {
  monthAndDay: string;
  monthAndYear: string;
  month: string;
  year: string;
  shortMonthAndYear: string;
  dateWithWeekday: string;
  /** The two ends of a range within one year. */
  range: [start: string, end: string];
}

type DayFormatter = (day: EpochDay) => string;

interface DateFormats {
  /** "Mar 4, 2025" */
  formatDate: DayFormatter;
  /** "Tuesday, March 4, 2025" */
  formatDateWithWeekday: DayFormatter;
  /** "Mar 4" */
  formatMonthAndDay: DayFormatter;
  /** "March 2025" */
  formatMonthAndYear: DayFormatter;
  /** "Mar" */
  formatMonth: DayFormatter;
  /** "2025" */
  formatYear: DayFormatter;
  /** "Tue" */
  formatWeekday: DayFormatter;
  /** "T" */
  formatWeekdayInitial: DayFormatter;
  /** "Jun 1 – Jun 9, 2026", with both years if they differ. One day is formatted as a date. */
  formatRange: (range: DayRange) => string;
  /** "Dec 28 – Jan 3, 2027", or "Apr 2026 – Sep 2027" for a range of a year or more. One day is formatted as a date. */
  formatShortRange: (range: DayRange) => string;
  /** "Jun 1 – Jun 9" */
  formatRangeWithoutYear: (range: DayRange) => string;
  /** "Jun 1 (Mon) – Jun 9 (Tue)" */
  formatRangeWithWeekdays: (range: DayRange) => string;
}

export function createDateFormats(language: Language, patterns: DatePatterns): DateFormats {
  // Importing the Japanese locale changes moment's global default, so each instance names its own.
  const toMoment = (day: EpochDay): Moment => moment.utc(day * MILLISECONDS_PER_DAY).locale(language);
  const format = (day: EpochDay, pattern: string): string => toMoment(day).format(pattern);

  function formatEnds({ startDay, endDay }: DayRange, [startPattern, endPattern]: [string, string]): string {
    return `${format(startDay, startPattern)} – ${format(endDay, endPattern)}`;
  }

  function formatUniformRange(range: DayRange, pattern: string): string {
    return range.startDay === range.endDay ? format(range.startDay, pattern) : formatEnds(range, [pattern, pattern]);
  }

  return {
    formatDate: (day) => format(day, 'll'),
    formatDateWithWeekday: (day) => format(day, patterns.dateWithWeekday),
    formatMonthAndDay: (day) => format(day, patterns.monthAndDay),
    formatMonthAndYear: (day) => format(day, patterns.monthAndYear),
    formatMonth: (day) => format(day, patterns.month),
    formatYear: (day) => format(day, patterns.year),
    formatWeekday: (day) => format(day, 'ddd'),
    formatWeekdayInitial: (day) => format(day, 'dd').charAt(0),
    formatRange(range) {
      if (range.startDay === range.endDay) return format(range.startDay, 'll');
      const isWithinOneYear = getYear(range.startDay) === getYear(range.endDay);
      return formatEnds(range, isWithinOneYear ? patterns.range : ['ll', 'll']);
    },
    formatShortRange(range) {
      if (range.startDay === range.endDay) return format(range.startDay, 'll');
      const isUnderOneYear = toMoment(range.endDay).diff(toMoment(range.startDay), 'years') === 0;
      return formatEnds(
        range,
        isUnderOneYear ? patterns.range : [patterns.shortMonthAndYear, patterns.shortMonthAndYear],
      );
    },
    formatRangeWithoutYear: (range) => formatUniformRange(range, patterns.monthAndDay),
    formatRangeWithWeekdays: (range) => formatUniformRange(range, `${patterns.monthAndDay} (ddd)`),
  };
}
