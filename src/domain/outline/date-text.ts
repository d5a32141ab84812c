import { getWeekdayIndex, toEpochDay } from '@/domain/dates';
import { MAX_DATE, MIN_DATE } from '@/domain/limits';

import { hasNoValue } from './keywords';
import type { DateErrorCode } from './outline-types';

export const DATE_ORDERS = ['monthFirst', 'dayFirst', 'yearFirst'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

export interface DateParts {
  year: number | null;
  month: number;
  day: number;
}

/** What a cell says, before any assumption about its year or the order of its numbers. */
export interface WrittenDate {
  /** Null for an order that the text cannot have. */
  partsByOrder: Record<DateOrder, DateParts | null>;
  hasFullYear: boolean;
  /** True for a full year before the month and the day. */
  startsWithYear: boolean;
  /** 0 for Monday, or -1 if the cell names no weekday. */
  weekdayIndex: number;
}

export type DateResult =
  | { date: string; hasWrongWeekday?: true; error?: undefined }
  | { date?: undefined; hasWrongWeekday?: undefined; error: DateErrorCode };

const MONTH_NAMES = 'january february march april may june july august september october november december'.split(' ');
const WEEKDAY_NAMES = [/月|mon/, /火|tue/, /水|wed/, /木|thu/, /金|fri/, /土|sat/, /日|sun/];
/** Reiwa 1 is 2019. */
const REIWA_YEAR_OFFSET = 2018;
const TWO_DIGIT_YEAR_OFFSET = 2000;
/** Longer text is not a date, and is not matched against the patterns. */
const MAX_DATE_TEXT_LENGTH = 60;

const DIGIT = /[\d０-９]/;
const WEEKDAY =
  /[([](?:[月火水木金土日祝・曜]+|[a-z.]+)[)\]]|^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?|[月火水木金土日]曜日?$/g;
const TIME_OF_DAY = /(?: at |,? |t)\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)? ?(?:[ap]m|z|[+-]\d\d:?\d\d)?$/;
const ORDINAL_SUFFIX = /(\d)(?:st|nd|rd|th)\b/;
const DASHES = /[\u2010-\u2015\u2212ー]/g;

const FULL_YEAR = /\d{4}|^(?:令和|r)/;
const LEADING_FULL_YEAR = /^(?:\d{4}|令和|r)/;
const YEAR_FIRST = /^(\d{4}) ?[-/.年] ?(\d{1,2}) ?[-/.月] ?(\d{1,2}) ?日?$/;
const DIGITS_ONLY = /^((?:19|20|21)\d\d)(\d\d)(\d\d)$/;
const JAPANESE_WITHOUT_FULL_YEAR = /^(?:(\d\d)年)? ?(\d{1,2}) ?月 ?(\d{1,2}) ?日?$/;
const REIWA_YEAR_FIRST = /^(?:令和|r) ?(\d{1,2}|元)[-/.年](\d{1,2})[-/.月](\d{1,2})日?$/;
const MONTH_NAME_FIRST = /^([a-z]{3,9})[ ./-]*(\d{1,2})(?:[ ,/-]+(\d{2,4}))?$/;
const DAY_BEFORE_MONTH_NAME = /^(\d{1,2})[ ./-]*([a-z]{3,9})\.?(?:[ ,/-]+(\d{2,4}))?$/;
const NUMBERS_IN_ANY_ORDER = /^(\d{1,2})[-/.](\d{1,2})(?:[-/.](\d{1,4}))?$/;
/** "1.2" and "1.2.3" number the rows of a sheet. */
const OUTLINE_NUMBER = /^\d+\.\d+(?:\.\d)?$/;
/** In "4/1-10" and "Jun 1-10", the last number is a day and not a year. */
const RANGE_OF_DAYS = /^(?:\d+\/|[a-z]+\.? ?)\d+ ?-/;
const DATE_WITHIN_TEXT =
  /\d{4}[-/.年]\d{1,2}[-/.月]\d|\d[/.]\d{1,2}[/.]\d{4}|[a-z]{3} \d{1,2}, \d{4}|\d月\d{1,2}日|\d\/\d{1,2} ?(?:[〜~]|から)/i;
/** Tried in order, because a hyphen also occurs within dates. The last one separates two YYYY-MM-DD dates. */
const RANGE_SEPARATORS = [/[→〜～~]|\s(?:[-–—]|to)\s/, /[–—]/, /[-‐―−－ー]/, /-(?=\d{4}-)/];
/** One end of "4月1日〜10日" or "Jun 1–9, 2026". */
const DAY_WITHOUT_MONTH = /^\d{1,2}日?(?: ?\(.+\)|,? \d{4})?$/;

/** Returns null unless `year` is undefined or has two or four digits. */
function createParts(year: string | undefined, month?: string | number, day?: string): DateParts | null {
  const monthAndDay = { month: Number(month), day: Number(day) };
  if (year === undefined) return { year: null, ...monthAndDay };
  if (year.length === 2) return { year: TWO_DIGIT_YEAR_OFFSET + Number(year), ...monthAndDay };
  return year.length === 4 ? { year: Number(year), ...monthAndDay } : null;
}

function parseYearFirst(text: string): DateParts | null {
  const match = YEAR_FIRST.exec(text) ?? DIGITS_ONLY.exec(text) ?? JAPANESE_WITHOUT_FULL_YEAR.exec(text);
  return match && createParts(match[1], match[2], match[3]);
}

function parseReiwaDate(text: string): DateParts | null {
  const match = REIWA_YEAR_FIRST.exec(text);
  if (!match) return null;
  const eraYear = match[1] === '元' ? 1 : Number(match[1]);
  return createParts(String(REIWA_YEAR_OFFSET + eraYear), match[2], match[3]);
}

function parseNamedMonth(text: string): DateParts | null {
  const match = MONTH_NAME_FIRST.exec(text.replace(DAY_BEFORE_MONTH_NAME, '$2 $1 $3').trim());
  if (!match) return null;
  const [, monthName = '', day, year] = match;
  const monthIndex = MONTH_NAMES.findIndex((name) => name.startsWith(monthName));
  return monthIndex === -1 ? null : createParts(year, monthIndex + 1, day);
}

function parsePartsByOrder(text: string): WrittenDate['partsByOrder'] {
  const match = OUTLINE_NUMBER.test(text) ? null : NUMBERS_IN_ANY_ORDER.exec(text);
  if (!match) {
    const parts = parseYearFirst(text) ?? parseReiwaDate(text) ?? parseNamedMonth(text);
    return { monthFirst: parts, dayFirst: parts, yearFirst: parts };
  }
  const [, first, second, third] = match;
  const monthFirst = createParts(third, first, second);
  const canStartWithYear = third !== undefined && third.length <= 2;
  return {
    monthFirst,
    dayFirst: createParts(third, second, first),
    yearFirst: canStartWithYear ? createParts(first, second, third) : monthFirst,
  };
}

/** Returns null if `cell` is not written as a date. A time of day is ignored. */
export function parseWrittenDate(cell: string): WrittenDate | null {
  if (cell.length > MAX_DATE_TEXT_LENGTH || !DIGIT.test(cell)) return null;
  const textWithWeekday = cell
    .normalize('NFKC')
    .toLowerCase()
    .replace(DASHES, '-')
    .replace(/\s+/g, ' ')
    .replace(TIME_OF_DAY, '');
  const text = textWithWeekday.replace(WEEKDAY, '').replace(ORDINAL_SUFFIX, '$1').trim();
  if (RANGE_OF_DAYS.test(text)) return null;
  const partsByOrder = parsePartsByOrder(text);
  if (DATE_ORDERS.every((order) => partsByOrder[order] === null)) return null;
  const [weekday] = textWithWeekday.match(WEEKDAY) ?? [];
  const weekdayIndex = weekday ? WEEKDAY_NAMES.findIndex((name) => name.test(weekday)) : -1;
  return {
    partsByOrder,
    hasFullYear: FULL_YEAR.test(text),
    startsWithYear: LEADING_FULL_YEAR.test(text),
    weekdayIndex,
  };
}

/** Returns `parts` as YYYY-MM-DD. `weekdayIndex` is that of the WrittenDate. */
export function createDate(parts: DateParts | null, weekdayIndex: number): DateResult {
  if (parts === null) return { error: 'impossibleDate' };
  const { year, month, day } = parts;
  if (year === null) return { error: 'missingYear' };
  const time = new Date(Date.UTC(year, month - 1, day));
  if (time.getUTCMonth() !== month - 1 || time.getUTCDate() !== day) return { error: 'impossibleDate' };
  const date = [String(year).padStart(4, '0'), ...[month, day].map((part) => String(part).padStart(2, '0'))].join('-');
  if (date < MIN_DATE || date > MAX_DATE) return { error: 'dateOutOfRange' };
  const hasWrongWeekday = weekdayIndex !== -1 && weekdayIndex !== getWeekdayIndex(toEpochDay(date));
  return hasWrongWeekday ? { date, hasWrongWeekday } : { date };
}

/** Reads a cell as a YYYY-MM-DD date. It is an error if the year or the order of day and month would be a guess. */
export function parseDateText(cell: string): DateResult {
  const writtenDate = parseWrittenDate(cell);
  if (!writtenDate) return { error: 'unreadableDate' };
  const { partsByOrder, hasFullYear, weekdayIndex } = writtenDate;
  if (!hasFullYear) return { error: 'missingYear' };
  const monthFirst = createDate(partsByOrder.monthFirst, weekdayIndex);
  const dayFirst = createDate(partsByOrder.dayFirst, weekdayIndex);
  if (monthFirst.error === 'impossibleDate') return dayFirst;
  return dayFirst.date && dayFirst.date !== monthFirst.date ? { error: 'ambiguousDate' } : monthFirst;
}

/** A day without a month counts, so that it is reported as an error and the range does not become a title. */
function isRangeEnd(text: string): boolean {
  return hasNoValue(text) || parseWrittenDate(text) !== null || DAY_WITHOUT_MONTH.test(text.normalize('NFKC'));
}

/** Splits "4/1〜4/10" into its two ends, of which at least one is a date. Returns null for any other text. */
export function splitDateRange(cell: string): [start: string, end: string] | null {
  if (!DIGIT.test(cell) || parseWrittenDate(cell)) return null;
  for (const separator of RANGE_SEPARATORS) {
    const ends = cell.split(separator).map((text) => text.trim());
    const [start = '', end = ''] = ends;
    if (ends.length === 2 && ends.some(parseWrittenDate) && ends.every(isRangeEnd)) return [start, end];
  }
  return null;
}

/** True for a cell that is written as a date or a range of dates, even if it has an error. */
export function isDateText(cell: string): boolean {
  return parseWrittenDate(cell) !== null || splitDateRange(cell) !== null;
}

export function containsDate(text: string): boolean {
  return DATE_WITHIN_TEXT.test(text.normalize('NFKC'));
}
