/** @jest-environment <rootDir>/__tests__/support/time-zone-environment.js */
import { countDays, getLocalDay, getWeekdayIndex, toDayRange, toEpochDay, toIsoDate } from '@/domain/dates';
import { getDayKind } from '@/domain/holidays';
import { findTaskNode } from '@/domain/records';
import { DICTIONARIES } from '@/i18n/dictionaries';

import { createPlan } from '../support/plans';
import { loadStore, loadStoreWithPlans } from '../support/store';

afterEach(() => jest.useRealTimers());

test.each([
  ['Asia/Tokyo', -540],
  ['America/Los_Angeles', 420],
])('setTimeZone(%s) changes the offset that Date reports', (timeZone, expectedOffset) => {
  setTimeZone(timeZone);
  expect(new Date('2026-07-16T00:00Z').getTimezoneOffset()).toBe(expectedOffset);
});

test.each([
  ['Europe/Berlin', '2015-03-24', '2015-04-02', 10],
  ['America/Santiago', '2025-09-07', '2025-09-08', 2],
])('daylight saving in %s does not shorten a bar', (timeZone, startDate, endDate, expectedDayCount) => {
  setTimeZone(timeZone);
  expect(countDays(toDayRange({ startDate, endDate }))).toBe(expectedDayCount);
});

test('the end of daylight saving repeats no day', () => {
  setTimeZone('Europe/Berlin');
  const range = toDayRange({ startDate: '2022-10-29', endDate: '2022-11-01' });
  const days = Array.from({ length: countDays(range) }, (_, index) => range.startDay + index);
  expect(days.map(DICTIONARIES.en.dates.formatMonthAndDay)).toEqual(['Oct 29', 'Oct 30', 'Oct 31', 'Nov 1']);
});

test('a date saved in Tokyo is the same date in Los Angeles', async () => {
  const plan = createPlan([{ title: 'Sketch' }]);
  setTimeZone('Asia/Tokyo');
  const { actions, services } = await loadStoreWithPlans(plan);
  await actions.updateTask(plan.ids.Sketch, { startDate: '2026-07-16' });

  setTimeZone('America/Los_Angeles');
  const { range } = findTaskNode((await loadStore(services)).getState().records, plan.ids.Sketch);

  expect(DICTIONARIES.en.dates.formatRange(range)).toBe('Jul 16, 2026');
  expect(DICTIONARIES.ja.dates.formatRange(range)).toBe('2026年7月16日');
});

test.each([
  ['Pacific/Kiritimati', '2027-01-01'],
  ['Asia/Tokyo', '2026-12-31'],
  ['Pacific/Pago_Pago', '2026-12-30'],
])('one instant has the local calendar date in %s', (timeZone, expectedDate) => {
  setTimeZone(timeZone);
  expect(toIsoDate(getLocalDay(new Date('2026-12-31T10:30Z')))).toBe(expectedDate);
});

test('today changes at local midnight', async () => {
  setTimeZone('Asia/Tokyo');
  jest.useFakeTimers({ now: new Date('2026-12-31T23:59+09:00') });
  const { actions, getState } = await loadStore();
  expect(toIsoDate(getState().today)).toBe('2026-12-31');

  jest.advanceTimersByTime(60_000);
  actions.refreshToday();

  expect(toIsoDate(getState().today)).toBe('2027-01-01');
});

test('holidays and weekdays keep their dates west of UTC', () => {
  setTimeZone('America/Los_Angeles');
  expect(getDayKind(toEpochDay('2027-01-01'), true)).toBe('holiday');
  expect(getWeekdayIndex(toEpochDay('2026-12-28'))).toBe(0);
});
