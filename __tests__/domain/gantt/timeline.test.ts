/** @jest-environment <rootDir>/__tests__/support/time-zone-environment.js */
import * as fc from 'fast-check';

import { MAX_DAY, MIN_DAY, toDayRange, toEpochDay, toIsoDate } from '@/domain/dates';
import { listDaysOff } from '@/domain/gantt/days-off';
import { getMountedDays, getMountedRows } from '@/domain/gantt/mounted-window';
import { getDayOfMonth, getHeaderUnits, getPeriod, listPeriods } from '@/domain/gantt/periods';
import {
  createTimeline,
  getDaysInSpan,
  getDayX,
  getFirstWholeWeek,
  getNextScale,
  getSpan,
  isDayWhole,
} from '@/domain/gantt/timeline';

const VIEWPORT_WIDTH = 854;
const WEEK_WIDTH = 84;
const TODAY = toEpochDay('2026-05-01');

const createRange = (startDate, endDate) => toDayRange({ startDate, endDate });
const createScaledTimeline = (scale, range) => createTimeline(scale, range, TODAY, VIEWPORT_WIDTH);
const formatRange = ({ startDay, endDay }) => [toIsoDate(startDay), toIsoDate(endDay)];

const dayArbitrary = fc.integer({ min: MIN_DAY, max: MAX_DAY });
const rangeArbitrary = fc
  .tuple(dayArbitrary, fc.integer({ min: 0, max: 16 }), fc.double({ min: 0, max: 1, noNaN: true }))
  .map(([startDay, exponent, ratio]) => ({
    startDay,
    endDay: Math.min(startDay + Math.round(2 ** exponent * ratio), MAX_DAY),
  }));

test('the start of daylight saving does not shorten a bar', () => {
  setTimeZone('Europe/Berlin');
  const range = createRange('2015-03-24', '2015-04-02');
  expect(getSpan(createScaledTimeline('day', range), range).width).toBe(10 * 36);
});

test('the end of daylight saving repeats no column', () => {
  setTimeZone('Europe/Berlin');
  const range = createRange('2022-10-29', '2022-11-01');
  const timeline = createScaledTimeline('day', range);
  const columns = listPeriods(range, 'day');
  expect(columns.map(({ startDay }) => getDayOfMonth(startDay))).toEqual([29, 30, 31, 1]);
  expect(columns.map((column) => getSpan(timeline, column).width)).toEqual([36, 36, 36, 36]);
});

test('a month starts on the same date west of UTC', () => {
  setTimeZone('America/Los_Angeles');
  expect(formatRange(getPeriod(toEpochDay('2026-07-01'), 'month'))).toEqual(['2026-07-01', '2026-07-31']);
});

test.each([
  ['week', '2027-01-01', ['2026-12-28', '2027-01-03']],
  ['month', '2028-02-10', ['2028-02-01', '2028-02-29']],
  ['quarter', '1950-12-31', ['1950-10-01', '1950-12-31']],
  ['decade', '2026-05-01', ['2020-01-01', '2029-12-31']],
])('the %s around %s is %j', (unit, date, expectedRange) => {
  expect(formatRange(getPeriod(toEpochDay(date), unit))).toEqual(expectedRange);
});

test('a bar in Week is exact to the day', () => {
  const range = createRange('2013-12-23', '2013-12-31');
  expect(getSpan(createScaledTimeline('week', range), range).width).toBeCloseTo((9 / 7) * WEEK_WIDTH);
});

test('a month in Week starts within its week column', () => {
  const week = getPeriod(toEpochDay('2026-09-28'), 'week');
  const timeline = createScaledTimeline('week', week);
  const [, october] = listPeriods(week, 'month');
  expect(getDayX(timeline, october.startDay) - getDayX(timeline, week.startDay)).toBeCloseTo((3 / 7) * WEEK_WIDTH);
});

test.each([
  [0, '2026-04-27'],
  [1, '2026-05-04'],
])('from %d points into Monday, April 27, the first whole week starts on %s', (distance, expectedDate) => {
  const timeline = createScaledTimeline('week', null);
  const x = getDayX(timeline, toEpochDay('2026-04-27')) + distance;
  expect(toIsoDate(getFirstWholeWeek(timeline, x).startDay)).toBe(expectedDate);
});

test('Fit contains every range within the viewport', () => {
  fc.assert(
    fc.property(rangeArbitrary, (range) => {
      const timeline = createScaledTimeline('fit', range);
      const { left, width } = getSpan(timeline, range);
      return timeline.width === VIEWPORT_WIDTH && left > 0 && left + width < VIEWPORT_WIDTH;
    }),
    { seed: 1 },
  );
});

test('the ends of Fit clip only the days around its range', () => {
  const range = createRange('2026-04-20', '2026-05-23');
  const timeline = createScaledTimeline('fit', range);
  const days = [range.startDay - 1, range.startDay, range.endDay, range.endDay + 1];
  expect(days.map((day) => isDayWhole(timeline, day))).toEqual([false, true, true, false]);
});

test('every header period in Fit has room for its label', () => {
  fc.assert(
    fc.property(rangeArbitrary, (range) => {
      const timeline = createScaledTimeline('fit', range);
      const periods = listPeriods(range, getHeaderUnits(timeline.dayWidth).lower);
      return periods.every((period) => getSpan(timeline, period).width >= 24);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('Day and Week reach today from a distant project', () => {
  const timeline = createScaledTimeline('day', createRange('1950-01-01', '1950-01-05'));
  expect(getDayX(timeline, TODAY)).toBeLessThan(timeline.width - VIEWPORT_WIDTH);
});

test('the timeline ends at the date limits', () => {
  const timeline = createScaledTimeline('day', { startDay: MIN_DAY, endDay: MAX_DAY });
  expect(getDaysInSpan(timeline, { left: 0, width: timeline.width })).toEqual({ startDay: MIN_DAY, endDay: MAX_DAY });
});

test.each([
  ['day', false, 'week'],
  ['week', false, 'fit'],
  ['fit', false, 'fit'],
  ['fit', true, 'week'],
  ['day', true, 'day'],
])('the scale after %s with isZoomingIn %s is %s', (scale, isZoomingIn, expectedScale) => {
  expect(getNextScale(scale, isZoomingIn)).toBe(expectedScale);
});

test('the mounted days contain the visible days at every offset', () => {
  const timeline = createScaledTimeline('week', null);
  fc.assert(
    fc.property(fc.integer({ min: 0, max: timeline.width - VIEWPORT_WIDTH }), (left) => {
      const viewport = { left, width: VIEWPORT_WIDTH };
      const visibleDays = getDaysInSpan(timeline, viewport);
      const mountedDays = getMountedDays(timeline, viewport, true);
      return mountedDays.startDay <= visibleDays.startDay && mountedDays.endDay >= visibleDays.endDay;
    }),
    { seed: 1 },
  );
});

test('the remaining rows are mounted when the scroll position is past the last row', () => {
  expect(getMountedRows({ firstIndex: 500, visibleCount: 16, rowCount: 10 }, true).startIndex).toBe(0);
});

test('Golden Week 2026 is a Saturday and one run of holidays from May 3 to 6', () => {
  const runs = listDaysOff(createRange('2026-05-01', '2026-05-07'), true);
  expect(runs.map((run) => [...formatRange(run), run.isHoliday])).toEqual([
    ['2026-05-02', '2026-05-02', false],
    ['2026-05-03', '2026-05-06', true],
  ]);
});
