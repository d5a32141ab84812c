import { parseWithAnswer, toSheetText } from '../../support/outline';

/** Each row is written as its start and its end, separated by a comma. */
function parseDateRows(rows, selectedDate = null) {
  const text = toSheetText(['Task', 'Start', 'End'], ...rows.map((row) => ['Order', ...row.split(',')]));
  return parseWithAnswer(text, selectedDate);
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
  ['the only order that fits two other dates', ['03/04/2026', '25/04/2026', '26/04/2026'], ['2026-04-03']],
  ['first the order that fits one other date', ['03/04/2026', '25/04/2026'], ['2026-04-03', '2026-03-04']],
  ['an order in which a task ends before it starts', ['03/04/2026,02/05/2026'], ['2026-03-04', '2026-04-03']],
  ['first the year that fits one weekday', ['4/22(水)'], ['2026-04-22', '2025-04-22', '2027-04-22']],
  ['each year once beside a date with one order', ['Jun 1', '6/22/26'], ['2025-06-01', '2026-06-01', '2027-06-01']],
  ['the same years if the first row follows New Year', ['1/15', '12/20'], ['2025-01-15', '2026-01-15', '2027-01-15']],
  ['the only year and order with those weekdays', ['Sun 4/5,Mon 4/6', 'Tue 4/7'], ['2026-04-05']],
  ['the year that most weekdays fit', ['4/22(水)', '4/23(木)', '4/24(土)'], ['2026-04-22']],
  ['a two-digit year at the end', ['6/15/26,6/20/26'], ['2026-06-15']],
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

test('an answer that is not an option has no effect', () => {
  expect(parseDateRows(['6/15'], '2026-04-22').errors).toMatchObject([{ code: 'missingYear' }]);
});

test('complete dates raise no question', () => {
  expect(parseDateRows(['2026/4/22,25/04/2026']).dateQuestion).toBeUndefined();
});

test.each([
  ['in one order', ['4/22,5/1'], ['2026-04-22', '2026-05-01']],
  ['across New Year', ['12/20,1/15', '1/18'], ['2026-12-20', '2027-01-15', '2027-01-18']],
  ['through a fiscal year', ['4/15', '9/1,3/31', '2/1'], ['2026-04-15', '2026-09-01', '2027-03-31', '2027-02-01']],
  ['back across New Year', ['1/15,1/20', '12/20,1/14'], ['2026-01-15', '2026-01-20', '2025-12-20', '2026-01-14']],
  ['back from February', ['2/15', '12/20,1/14'], ['2026-02-15', '2025-12-20', '2026-01-14']],
  ['back if no task crosses New Year', ['1/15', '12/1,12/20'], ['2026-01-15', '2025-12-01', '2025-12-20']],
  ['back if later rows cross New Year', ['3/15', '12/1', '1/20'], ['2026-03-15', '2025-12-01', '2026-01-20']],
  ['in one year under a task that spans it', ['1/15,12/20', '12/1'], ['2026-01-15', '2026-12-20', '2026-12-01']],
  ['in one year if a row precedes the first', ['5/15', '4/22', '6/1'], ['2026-05-15', '2026-04-22', '2026-06-01']],
  ['in one year if they are far apart', ['2/15', '11/30'], ['2026-02-15', '2026-11-30']],
  ['without changing a complete date', ['4/22', '2024/1/5'], ['2026-04-22', '2024-01-05']],
])('one answer reads every date %s', (_name, rows, expectedDates) => {
  expect(listDates(parseDateRows(rows, expectedDates[0]))).toEqual(expectedDates);
});

test.each([
  ['endBeforeStart', ['4/22,4/20']],
  ['impossibleDate', ['4/22,4/31']],
  ['unreadableDate', ['4/22,soon']],
])('%s is still reported after an answer', (code, rows) => {
  expect(parseDateRows(rows, '2026-04-22').errors).toMatchObject([{ code }]);
});

test.each([
  ['endBeforeStart', ['6/1,6/9', '7/2,6/10']],
  ['endBeforeStart', ['6/1,6/9', '7/2,6/10', '8/3,7/11']],
  ['impossibleDate', ['6/1,6/9', '7/2,17/10']],
])('the typo that causes %s in %j is marked with its line', (code, rows) => {
  expect(parseDateRows(rows, '2026-06-01').errors[0]).toMatchObject({ code, lineNumber: 3 });
});

test('a mistyped weekday is marked with its line', () => {
  expect(parseDateRows(['6/1(火)'], '2026-06-01').warnings).toEqual([{ code: 'wrongWeekdays', subjects: [2] }]);
});

test.each([
  ['7月2日,6月10日', '2026-07-02'],
  ['4/15,3/31', '2026-04-15'],
  ['2026/7/2,6/10', null],
  ['7月2日,2026年6月10日', null],
])('%s is not read as a task of almost a year', (row, selectedDate) => {
  expect(parseDateRows([row], selectedDate).errors).toMatchObject([{ code: 'endBeforeStart', lineNumber: 2 }]);
});
