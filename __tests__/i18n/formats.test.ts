import { toDayRange, toEpochDay } from '@/domain/dates';
import { DICTIONARIES } from '@/i18n/dictionaries';
import { formatFileSize } from '@/i18n/file-sizes';

const { en, ja } = DICTIONARIES;

test.each([
  ['formatDate', 'Mar 4, 2025', '2025年3月4日'],
  ['formatDateWithWeekday', 'Tuesday, March 4, 2025', '2025年3月4日 火曜日'],
  ['formatMonthAndDay', 'Mar 4', '3月4日'],
  ['formatMonthAndYear', 'March 2025', '2025年3月'],
  ['formatMonth', 'Mar', '3月'],
  ['formatYear', '2025', '2025年'],
  ['formatWeekday', 'Tue', '火'],
  ['formatWeekdayInitial', 'T', '火'],
])('%s gives %j and %j', (formatName, expectedEnglish, expectedJapanese) => {
  expect(en.dates[formatName](toEpochDay('2025-03-04'))).toBe(expectedEnglish);
  expect(ja.dates[formatName](toEpochDay('2025-03-04'))).toBe(expectedJapanese);
});

test.each([
  ['formatRange', '2026-06-01', '2026-06-09', 'Jun 1 – Jun 9, 2026', '2026年6月1日 – 6月9日'],
  ['formatRange', '2026-12-28', '2027-01-03', 'Dec 28, 2026 – Jan 3, 2027', '2026年12月28日 – 2027年1月3日'],
  ['formatRange', '1900-01-01', null, 'Jan 1, 1900', '1900年1月1日'],
  ['formatShortRange', '2026-06-01', null, 'Jun 1, 2026', '2026年6月1日'],
  ['formatShortRange', '2026-12-28', '2027-01-03', 'Dec 28 – Jan 3, 2027', '2026年12月28日 – 1月3日'],
  ['formatShortRange', '2026-04-01', '2027-03-31', 'Apr 1 – Mar 31, 2027', '2026年4月1日 – 3月31日'],
  ['formatShortRange', '2026-04-01', '2027-04-01', 'Apr 2026 – Apr 2027', '2026年4月 – 2027年4月'],
  ['formatRangeWithoutYear', '2026-06-01', '2026-06-09', 'Jun 1 – Jun 9', '6月1日 – 6月9日'],
  ['formatRangeWithWeekdays', '2026-06-01', '2026-06-09', 'Jun 1 (Mon) – Jun 9 (Tue)', '6月1日 (月) – 6月9日 (火)'],
  ['formatRangeWithoutYear', '2026-06-01', null, 'Jun 1', '6月1日'],
])('%s from %s to %s gives %j and %j', (formatName, startDate, endDate, expectedEnglish, expectedJapanese) => {
  expect(en.dates[formatName](toDayRange({ startDate, endDate }))).toBe(expectedEnglish);
  expect(ja.dates[formatName](toDayRange({ startDate, endDate }))).toBe(expectedJapanese);
});

test.each([
  [0, '0 KB'],
  [12, '0.1 KB'],
  [1536, '1.5 KB'],
  [1024 ** 2 - 1, '1 MB'],
  [25 * 1024 ** 2, '25 MB'],
  [2000 * 1024 ** 3, '2,000 GB'],
])('%d bytes are %s', (byteCount, expectedText) => {
  expect(formatFileSize(byteCount)).toBe(expectedText);
});
