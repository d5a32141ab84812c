import { toEpochDay } from '@/domain/dates';
import { parseOutline } from '@/domain/outline/parse-outline';

import { toSheetText } from '../../support/outline';

/** Each row is written as its start and its end, separated by a comma. */
function parseDateRows(rows, selectedDate = null) {
  const text = toSheetText(['Task', 'Start', 'End'], ...rows.map((row) => ['Order', ...row.split(',')]));
  return parseOutline(text, { dateChoice: { today: toEpochDay('2026-05-01'), selectedDate } });
}

function listDates({ entries }) {
  return entries.flatMap(({ fields }) => [fields.startDate, fields.endDate]).filter(Boolean);
}

test.each(['4/22', '22/4', '4月22日', '４／２２', 'Apr 22', '22-Apr'])(
  '%s is offered in the previous, the current and the next year',
  (cell) => {
    expect(parseDateRows([cell]).dateQuestion).toEqual({
      cell,
      options: ['2025-04-22', '2026-04-22', '2027-04-22'],
      selectedDate: null,
    });
  },
);

test.each([
  ['both orders for an ambiguous date', ['03/04/2026'], ['2026-03-04', '2026-04-03']],
  ['the only order that fits another date', ['03/04/2026', '25/04/2026'], ['2026-04-03']],
  ['the only order in which the task ends after it starts', ['03/04/2026,02/05/2026'], ['2026-04-03']],
  ['the only year with that weekday', ['4/22(水)'], ['2026-04-22']],
  ['the only year and order with that weekday', ['Sun 4/5,Mon 4/6'], ['2026-04-05']],
  ['the year that most weekdays fit', ['4/22(水)', '4/23(木)', '4/24(土)'], ['2026-04-22']],
  ['the years that do not precede the start', ['2026/4/1,4/22'], ['2026-04-22', '2027-04-22']],
  ['a two-digit year at the end', ['6/1/26,6/15/26'], ['2026-06-01']],
  ['a two-digit year at the start', ['26/6/1'], ['2026-06-01']],
])('the question offers %s', (_name, rows, options) => {
  expect(parseDateRows(rows).dateQuestion.options).toEqual(options);
});

test('without an answer, each incomplete date is an error, even if there is one option', () => {
  expect(parseDateRows(['4/22(水)', '03/04/2026']).errors).toEqual([
    { code: 'missingYear', lineNumber: 2, value: '4/22(水)' },
    { code: 'ambiguousDate', lineNumber: 3, value: '03/04/2026' },
  ]);
});

test('an answer to the question about another text has no effect', () => {
  expect(parseDateRows(['6/15'], '2026-04-22').errors).toMatchObject([{ code: 'missingYear' }]);
});

test('complete dates raise no question', () => {
  expect(parseDateRows(['2026/4/22,25/04/2026']).dateQuestion).toBeUndefined();
});

test.each([
  ['in one order', ['4/22,5/1'], ['2026-04-22', '2026-05-01']],
  ['across New Year', ['12/20,1/15', '1/18'], ['2026-12-20', '2027-01-15', '2027-01-18']],
  ['through a fiscal year', ['4/15,3/31', '9/1', '2/1'], ['2026-04-15', '2027-03-31', '2026-09-01', '2027-02-01']],
  ['in one year if a row precedes the first', ['5/15', '4/22', '6/1'], ['2026-05-15', '2026-04-22', '2026-06-01']],
  ['in one year if they are far apart', ['2/15', '11/30'], ['2026-02-15', '2026-11-30']],
  ['without changing a complete date', ['4/22', '2024/1/5'], ['2026-04-22', '2024-01-05']],
])('one answer reads every date %s', (_name, rows, expectedDates) => {
  expect(listDates(parseDateRows(rows, expectedDates[0]))).toEqual(expectedDates);
});

test.each([
  ['endBeforeStart', ['4/22,4/20']],
  ['impossibleDate', ['4/22,4/31']],
])('%s is still reported after an answer', (code, rows) => {
  expect(parseDateRows(rows, '2026-04-22').errors).toMatchObject([{ code }]);
});
