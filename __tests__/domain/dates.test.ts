import { countDays, getWeekdayIndex, mergeRanges, toDayRange, toEpochDay, toIsoDate } from '@/domain/dates';

test.each(['1900-01-01', '1969-12-31', '1970-01-01', '2028-02-29', '2100-12-31'])(
  '%s converts to an epoch day and back',
  (date) => {
    expect(toIsoDate(toEpochDay(date))).toBe(date);
  },
);

test.each([
  ['1900-01-01', 0],
  ['1969-12-28', 6],
  ['2026-12-28', 0],
  ['2027-01-03', 6],
])('%s has the weekday index %d', (date, expectedIndex) => {
  expect(getWeekdayIndex(toEpochDay(date))).toBe(expectedIndex);
});

test.each([
  ['2026-06-01', '2026-06-03', 3],
  ['2028-02-28', '2028-03-01', 3],
  ['2100-02-28', '2100-03-01', 2],
  ['2026-06-01', null, 1],
  [null, '2026-06-09', 1],
])('the dates %s and %s cover %d days', (startDate, endDate, expectedDayCount) => {
  expect(countDays(toDayRange({ startDate, endDate }))).toBe(expectedDayCount);
});

test('a task without dates has no range', () => {
  expect(toDayRange({ startDate: null, endDate: null })).toBeNull();
});

test('merged ranges run from the earliest start to the latest end', () => {
  expect(mergeRanges([{ startDay: 5, endDay: 9 }, null, { startDay: -3, endDay: 0 }])).toEqual({
    startDay: -3,
    endDay: 9,
  });
});

test('merging no range gives null', () => {
  expect(mergeRanges([null])).toBeNull();
});
