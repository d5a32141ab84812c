import { parseDateText } from '@/domain/outline/date-text';

test.each([
  '2026-06-01',
  '2026/6/1',
  '2026.6.1',
  '20260601',
  '2026年6月1日',
  '２０２６／６／１',
  '2026年6月1日（月）',
  '2026年6月1日月曜日',
  '2026/6/1 (Mon)',
  '令和8年6月1日',
  'Jun 1, 2026',
  'JUNE 1ST 2026',
  'Monday, June 1, 2026',
  '1 Jun 2026',
  '01-Jun-2026',
  '2026/06/01 0:00:00',
  'Jun 1, 2026 at 12:00 AM',
  '2026-06-01T09:00:00+09:00',
])('%s is June 1, 2026', (cell) => {
  expect(parseDateText(cell)).toEqual({ date: '2026-06-01' });
});

test.each([
  ['25/06/2026', '2026-06-25'],
  ['6/25/2026', '2026-06-25'],
  ['6/6/2026', '2026-06-06'],
])('%s has only one possible reading', (cell, date) => {
  expect(parseDateText(cell)).toEqual({ date });
});

test.each([
  ['03/04/2026', 'ambiguousDate'],
  ['2026-02-29', 'impossibleDate'],
  ['2026/13/1', 'impossibleDate'],
  ['13/13/2026', 'impossibleDate'],
  ['6月1日', 'missingYear'],
  ['6/1/26', 'missingYear'],
  ['1-Jun', 'missingYear'],
  ['1899-12-31', 'dateOutOfRange'],
  ['0026-06-01', 'dateOutOfRange'],
  ['next week', 'unreadableDate'],
  ['1.2.3', 'unreadableDate'],
  ['46174', 'unreadableDate'],
])('%s is reported as %s', (cell, error) => {
  expect(parseDateText(cell)).toEqual({ error });
});
