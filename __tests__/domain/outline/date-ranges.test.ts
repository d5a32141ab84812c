import { isDateText } from '@/domain/outline/date-text';

import { parseWithAnswer } from '../../support/outline';

function listRanges(text, selectedDate?) {
  return parseWithAnswer(text, selectedDate).entries.map(({ fields }) => [fields.startDate, fields.endDate]);
}

test.each([
  ['2030/4/1〜4/10', '2030-04-01', '2030-04-10'],
  ['2030/4/1\t4/10', '2030-04-01', '2030-04-10'],
  ['Jun 1 – Jun 9, 2026', '2026-06-01', '2026-06-09'],
  ['2027年4月1日 – 4月10日', '2027-04-01', '2027-04-10'],
  ['Dec 28 – Jan 3, 2027', '2026-12-28', '2027-01-03'],
  ['2026年12月28日 – 1月3日', '2026-12-28', '2027-01-03'],
  ['1/6 - 25/6/2026', '2026-06-01', '2026-06-25'],
])('%j takes its year from one end, without an answer', (cells, start, end) => {
  expect(listRanges(`Order\t${cells}`)).toEqual([[start, end]]);
});

test('the same end takes a different year in each row', () => {
  expect(listRanges('A\t2027/4/1〜4/10\nB\t2028/4/2〜4/10')).toEqual([
    ['2027-04-01', '2027-04-10'],
    ['2028-04-02', '2028-04-10'],
  ]);
});

test('a range with one year and two possible orders asks only for the order', () => {
  expect(parseWithAnswer('Order\t1/6 - 9/6/2030').dateQuestion.options).toEqual(['2030-01-06', '2030-06-01']);
});

test.each([
  '4/1-4/10',
  '4/1–4/10',
  '4月1日-4月10日',
  '4月1日–4月10日',
  '４／１－４／１０',
  '4/1(水)-4/10(金)',
  'Apr 1-Apr 10',
  '2026/4/1-4/10',
  '2026-04-01–2026-04-10',
  '2026-04-01-2026-04-10',
])('%s is a range without spaces', (cell) => {
  expect(listRanges(`Order\t${cell}`, '2026-04-01')).toEqual([['2026-04-01', '2026-04-10']]);
});

test('a range without spaces is found under an unknown column name', () => {
  expect(listRanges('タスク\t期間\n発注\t4/1-4/10', '2026-04-01')).toEqual([['2026-04-01', '2026-04-10']]);
});

test('an undecided end is not set', () => {
  expect(listRanges('発注\t2026/4/1〜未定')).toEqual([['2026-04-01', null]]);
});

test.each(['4/1-10', '4/1〜10', '4月1日〜10日', 'Apr 1-10', 'Apr 1–10, 2026'])(
  'the day without a month in %s is an error',
  (cell) => {
    expect(parseWithAnswer(`Order\t${cell}`, '2026-04-01').errors).toContainEqual(
      expect.objectContaining({ code: 'unreadableDate', lineNumber: 1 }),
    );
  },
);

test.each(['4月1日〜4月末', '4/1から4/10まで', '4/1〜4/10、4/15'])('%s stays a title, with a warning', (cell) => {
  expect(parseWithAnswer(`発注\t${cell}`).warnings).toEqual([{ code: 'datesInTitles', subjects: [1] }]);
});

test.each(['1-1-1', '1-2-3-4', '1.2-1.3', '6/1 - Kickoff', '03-1234-5678'])('%s is not a range', (cell) => {
  expect(isDateText(cell)).toBe(false);
});
