import { MAX_DATE, MIN_DATE } from '@/domain/limits';

import type { DateErrorCode } from './outline-types';

type DateResult = { date: string; error?: undefined } | { date?: undefined; error: DateErrorCode };

const MONTH_NAMES = 'january february march april may june july august september october november december'.split(' ');
const MONTHS_PER_YEAR = 12;
/** Reiwa 1 is 2019. */
const REIWA_YEAR_OFFSET = 2018;
/** Longer text is not a date, and is not matched against the patterns. */
const MAX_DATE_TEXT_LENGTH = 60;

const DIGIT = /[\d０-９]/;
const WEEKDAY =
  /[([](?:[月火水木金土日祝・曜]+|[a-z.]+)[)\]]|^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?|[月火水木金土日]曜日?$/g;
const TIME_OF_DAY = /[ t]\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)? ?(?:[ap]m|z|[+-]\d\d:?\d\d)?$/;
const ORDINAL_SUFFIX = /(\d)(?:st|nd|rd|th)\b/;
const DASHES = /[\u2010-\u2015\u2212ー]/g;

const YEAR_FIRST = /^(\d{4}) ?[-/.年] ?(\d{1,2}) ?[-/.月] ?(\d{1,2}) ?日?$/;
const DIGITS_ONLY = /^((?:19|20|21)\d\d)(\d\d)(\d\d)$/;
const REIWA_YEAR_FIRST = /^(?:令和|r) ?(\d{1,2}|元)[-/.年](\d{1,2})[-/.月](\d{1,2})日?$/;
const YEAR_LAST = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4})$/;
const MONTH_NAME_FIRST = /^([a-z]{3,9})[ ./-]*(\d{1,2})(?:[ ,/-]+(\d{2,4}))?$/;
const DAY_BEFORE_MONTH_NAME = /^(\d{1,2})[ ./-]*([a-z]{3,9})\.?(?:[ ,/-]+(\d{2,4}))?$/;
const WITHOUT_FULL_YEAR = /^(?:\d{1,2}[-/.年])?\d{1,2}[-/月]\d{1,2}日?$|^\d\d?\.\d\d?\.\d\d$/;
const DATE_WITHIN_TEXT = /\d{4}[-/.年]\d{1,2}[-/.月]\d|\d[/.]\d{1,2}[/.]\d{4}|[a-z]{3} \d{1,2}, \d{4}/i;

function createDate(year: number, month: number, day: number): DateResult {
  const time = new Date(Date.UTC(year, month - 1, day));
  if (time.getUTCMonth() !== month - 1 || time.getUTCDate() !== day) return { error: 'impossibleDate' };
  const date = [String(year).padStart(4, '0'), ...[month, day].map((part) => String(part).padStart(2, '0'))].join('-');
  return date < MIN_DATE || date > MAX_DATE ? { error: 'dateOutOfRange' } : { date };
}

function parseYearFirst(text: string): DateResult | null {
  const match = YEAR_FIRST.exec(text) ?? DIGITS_ONLY.exec(text);
  return match && createDate(Number(match[1]), Number(match[2]), Number(match[3]));
}

function parseReiwaDate(text: string): DateResult | null {
  const match = REIWA_YEAR_FIRST.exec(text);
  if (!match) return null;
  const eraYear = match[1] === '元' ? 1 : Number(match[1]);
  return createDate(REIWA_YEAR_OFFSET + eraYear, Number(match[2]), Number(match[3]));
}

/** Accepts the date only if the month-first and the day-first order cannot give two different dates. */
function parseYearLast(text: string): DateResult | null {
  const match = YEAR_LAST.exec(text);
  if (!match) return null;
  const month = Math.min(Number(match[1]), Number(match[2]));
  const day = Math.max(Number(match[1]), Number(match[2]));
  if (month !== day && day <= MONTHS_PER_YEAR) return { error: 'ambiguousDate' };
  return createDate(Number(match[3]), month, day);
}

function parseNamedMonth(text: string): DateResult | null {
  const match = MONTH_NAME_FIRST.exec(text.replace(DAY_BEFORE_MONTH_NAME, '$2 $1 $3').trim());
  if (!match) return null;
  const [, monthName = '', day, year = ''] = match;
  const monthIndex = MONTH_NAMES.findIndex((name) => name.startsWith(monthName));
  if (monthIndex === -1) return null;
  return year.length === 4 ? createDate(Number(year), monthIndex + 1, Number(day)) : { error: 'missingYear' };
}

/** Reads a cell as a YYYY-MM-DD date. A weekday and a time of day are ignored; the year and the order are never guessed. */
export function parseDateText(cell: string): DateResult {
  if (cell.length > MAX_DATE_TEXT_LENGTH || !DIGIT.test(cell)) return { error: 'unreadableDate' };
  const text = cell
    .normalize('NFKC')
    .toLowerCase()
    .replace(DASHES, '-')
    .replace(/\s+/g, ' ')
    .replace(TIME_OF_DAY, '')
    .replace(WEEKDAY, '')
    .replace(ORDINAL_SUFFIX, '$1')
    .trim();
  const result = parseYearFirst(text) ?? parseReiwaDate(text) ?? parseYearLast(text) ?? parseNamedMonth(text);
  return result ?? { error: WITHOUT_FULL_YEAR.test(text) ? 'missingYear' : 'unreadableDate' };
}

/** True for a cell that is written as a date, even if that date has an error. */
export function isDateText(cell: string): boolean {
  return parseDateText(cell).error !== 'unreadableDate';
}

export function containsDate(text: string): boolean {
  return DATE_WITHIN_TEXT.test(text.normalize('NFKC'));
}
