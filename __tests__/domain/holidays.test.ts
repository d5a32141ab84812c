import { toEpochDay } from '@/domain/dates';
import { getDayKind, getHolidayName } from '@/domain/holidays';

const MAY_1_TO_7 = Array.from({ length: 7 }, (_, index) => toEpochDay('2026-05-01') + index);

test('May 3 to 6, 2026 are holidays, the substitute day included', () => {
  expect(MAY_1_TO_7.map((day) => getDayKind(day, true)).join(' ')).toBe(
    'weekday saturday holiday holiday holiday holiday weekday',
  );
});

test('with holidays off, only weekends differ', () => {
  expect(MAY_1_TO_7.map((day) => getDayKind(day, false)).join(' ')).toBe(
    'weekday saturday sunday weekday weekday weekday weekday',
  );
});

test.each([
  ['ja', 'こどもの日'],
  ['en', "Children's Day"],
])('a holiday has a name in %s', (language, expectedName) => {
  expect(getHolidayName(toEpochDay('2026-05-05'), language)).toBe(expectedName);
});

test.each(['2026-05-07', '1900-01-01', '2100-01-01'])('%s has no holiday in the table', (date) => {
  expect(getHolidayName(toEpochDay(date), 'ja')).toBeNull();
});
