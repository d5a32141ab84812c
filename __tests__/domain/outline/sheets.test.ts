import { parseOutline } from '@/domain/outline/parse-outline';

import { parseTasks, parseTitles, toSheetText } from '../../support/outline';

const MEASURE = ['2026-06-01', '2026-06-03', 'Completed'];
const SKETCH = ['2026/6/4', '2026/6/9', 'in progress'];
const BUILD = ['', '2026-06-30', ''];
const HEADER = ['Parent', 'Subtask', 'Start', 'End', 'Status'];
const ROWS = [
  ['Design', 'Measure', ...MEASURE],
  ['Design', 'Sketch', ...SKETCH],
  ['Build', '', ...BUILD],
];
const EXPECTED_TASKS = [
  ['Design', null, null, 'notStarted'],
  ['> Measure', '2026-06-01', '2026-06-03', 'completed'],
  ['> Sketch', '2026-06-04', '2026-06-09', 'inProgress'],
  ['Build', null, '2026-06-30', 'notStarted'],
];

/** Writes the four tasks one to a row. Each argument is the cells that precede a task's dates. */
function toTaskRows(design, measure, sketch, build) {
  return [design, [...measure, ...MEASURE], [...sketch, ...SKETCH], [...build, ...BUILD]];
}

const LAYOUTS = {
  'a repeated parent': ROWS,
  'a parent repeated in another letter case': [ROWS[0], ['DESIGN', 'Sketch', ...SKETCH], ROWS[2]],
  'a parent left blank': [ROWS[0], ['', 'Sketch', ...SKETCH], ROWS[2]],
  'a parent whose rows are not adjacent': [ROWS[0], ROWS[2], ROWS[1]],
  'a parent on its own row': toTaskRows(['Design'], ['', 'Measure'], ['', 'Sketch'], ['Build', '-']),
  'an empty first column': ROWS.map((cells) => ['', ...cells]),
  'padded cells': ROWS.map((cells) => cells.map((cell) => `  ${cell}　`)),
  'empty rows': [[], ROWS[0], ['', '', ''], ROWS[1], ROWS[2], []],
  'a header': [HEADER, ...ROWS],
  'a header in reverse order': [HEADER, ...ROWS].map((cells) => [...cells].reverse()),
  'a Japanese header': [['大項目', 'タスク名', '開始日（予定）', '終了日', 'ｽﾃｰﾀｽ'], ...ROWS],
  'outline numbers': toTaskRows(['1', 'Design'], ['1.1', 'Measure'], ['1.2', 'Sketch'], ['2', 'Build']),
  'indented titles': toTaskRows(['Design'], ['　Measure'], ['　Sketch'], ['Build']),
  'a level column': [
    ['Outline level', 'Name', 'Start', 'Finish', 'State'],
    ...toTaskRows(['1', 'Design'], ['2', 'Measure'], ['2', 'Sketch'], ['1', 'Build']),
  ],
  'a column that refers to the parent row': [
    ['Name', 'Parent task', 'Start date', 'Due date', 'Status'],
    ...toTaskRows(['Design'], ['Measure', 'Design'], ['Sketch', 'Design'], ['Build', '']),
  ],
};

test.each(Object.entries(LAYOUTS))('rows with %s give the same tasks', (_name, rows) => {
  const text = toSheetText(...rows);
  expect(parseTasks(text)).toEqual(EXPECTED_TASKS);
  expect(parseOutline(text)).toMatchObject({ errors: [], warnings: [] });
});

test.each([
  ['commas', [HEADER, ...ROWS].map((cells) => cells.join(',')).join('\r\n')],
  ['semicolons and no header', ROWS.map((cells) => cells.join(';')).join('\n')],
  [
    'a Markdown table',
    [HEADER, HEADER.map(() => '---'), ...ROWS].map((cells) => `| ${cells.join(' | ')} |`).join('\n'),
  ],
])('text with %s gives the same tasks', (_name, text) => {
  expect(parseTasks(text)).toEqual(EXPECTED_TASKS);
});

test('a title above the header and a repeated header are left out, with a warning', () => {
  const text = toSheetText(['Kitchen plan', '', ''], ['Updated', '2026-05-01'], [], HEADER, ...ROWS, HEADER);
  expect(parseTasks(text)).toEqual(EXPECTED_TASKS);
  expect(parseOutline(text).warnings).toEqual([{ code: 'ignoredLines', subjects: [1, 2, 8] }]);
});

describe('the first row of a sheet without a header', () => {
  const NUMBERED_ROWS = LAYOUTS['outline numbers'];

  test.each([
    ['alone on its line', toSheetText(['Kitchen plan'], ...ROWS)],
    ['in a merged cell above an empty row', toSheetText(['Kitchen plan', '', '', '', ''], [], ...ROWS)],
    ['above a column of numbers', toSheetText(['Kitchen plan'], ...NUMBERED_ROWS)],
    ['above two more levels', toSheetText(['Kitchen plan'], ...LAYOUTS['an empty first column'])],
    ['above comma-separated rows', ['Kitchen plan', ...ROWS.map((cells) => cells.join(','))].join('\n')],
  ])('is left out if it is a caption %s', (_name, text) => {
    expect(parseTasks(text)).toEqual(EXPECTED_TASKS);
    expect(parseOutline(text).captionLineNumber).toBe(1);
  });

  test.each([
    ['has subtasks', 'Design\n\tMeasure\t2026-06-01\n\tSketch\t2026-06-04'],
    ['is one of several tasks without dates', 'Design\nOrder\t2026-06-01\nBuild'],
    ['is above a single row', 'Design\nOrder\t2026-06-01'],
  ])('is a task if it %s', (_name, text) => {
    expect(parseTitles(text)[0]).toBe('Design');
  });

  test('is a task if the caption is included', () => {
    expect(parseTitles(toSheetText(['Kitchen plan'], ...ROWS), { includesCaption: true })[0]).toBe('Kitchen plan');
  });
});

test.each([
  ['Name\tDate\nOrder\tJune 1, 2026 → June 3, 2026', ['2026-06-01', '2026-06-03']],
  ['タスク\t期間\nOrder\t2026/6/1〜2026/6/3', ['2026-06-01', '2026-06-03']],
  ['Order\t2026-06-01 - 2026-06-03', ['2026-06-01', '2026-06-03']],
  ['Order\t～2026/6/3', [null, '2026-06-03']],
])('the range in %j gives the start and the end', (text, dates) => {
  expect(parseTasks(text)).toEqual([['Order', ...dates, 'notStarted']]);
  expect(parseOutline(text).warnings).toEqual([]);
});

test('a weekday that contradicts its date has a warning', () => {
  const { warnings } = parseOutline('Order\t2026/6/1(月)\t2026/6/3(木)');
  expect(warnings).toEqual([{ code: 'wrongWeekdays', subjects: [1] }]);
});

test('a column without a role is named in a warning', () => {
  const text = toSheetText(['Task', 'Owner', 'Due'], ['Order', 'Sam', '2026-06-01', '120']);
  expect(parseOutline(text).warnings).toEqual([{ code: 'ignoredColumns', subjects: ['Owner', 4] }]);
});

test.each([
  ['startDatesOnly', 'Order\t2026-06-01', ['2026-06-01', null]],
  ['endDatesOnly', 'Order\t\t2026-06-01', [null, '2026-06-01']],
])('a single date column without a header has the warning %s', (code, text, dates) => {
  expect(parseTasks(text)).toEqual([['Order', ...dates, 'notStarted']]);
  expect(parseOutline(text).warnings).toMatchObject([{ code }]);
});

test('a tab that indents a typed title does not displace its dates', () => {
  expect(parseTasks('Design\t2026-06-01\t2026-06-09\n\tSketch\t2026-06-04\t2026-06-05')).toEqual([
    ['Design', '2026-06-01', '2026-06-09', 'notStarted'],
    ['> Sketch', '2026-06-04', '2026-06-05', 'notStarted'],
  ]);
});

test('a third title column becomes subtasks, with a warning', () => {
  const text = toSheetText(['大項目', '中項目', '小項目'], ['設計', '採寸', '北側'], ['設計', '採寸', '南側']);
  expect(parseTitles(text)).toEqual(['設計', '> 採寸', '> 北側', '> 南側']);
  expect(parseOutline(text).warnings).toEqual([{ code: 'flattenedLines', subjects: [2, 3] }]);
});

test.each([
  ['完了', 'completed'],
  ['DONE', 'completed'],
  ['100%', 'completed'],
  ['進行中', 'inProgress'],
  ['In-Progress', 'inProgress'],
  ['40%', 'inProgress'],
  ['未着手', 'notStarted'],
  ['NOT STARTED', 'notStarted'],
  ['-', 'notStarted'],
])('the status %s is %s', (cell, status) => {
  expect(parseTasks(`Task\tStatus\nOrder\t${cell}`)).toEqual([['Order', null, null, status]]);
});

test.each([
  ['"Order ""oak""\ndoors"', 'Order "oak" doors'],
  ['"Big" launch', '"Big" launch'],
  ['Cut 24" board', 'Cut 24" board'],
])('the cell %j is the title %j', (cell, title) => {
  expect(parseTitles(`${cell}\t2026-06-01\nNext\t2026-06-02`)).toEqual([title, 'Next']);
});

test('a column named 完了 that holds dates gives the end dates', () => {
  const text = toSheetText(['工程', '担当', '開始', '完了'], ['設計', '佐藤', '2026/6/1', '2026/6/3']);
  expect(parseTasks(text)).toEqual([['設計', '2026-06-01', '2026-06-03', 'notStarted']]);
});

test('a memo column keeps its line breaks', () => {
  const [entry] = parseOutline('Task\tNotes\nOrder\t"Oak\n2 doors"').entries;
  expect(entry.fields.memo).toBe('Oak\n2 doors');
});

test.each([
  ['ambiguousDate', ['Order', '03/04/2026'], '03/04/2026'],
  ['impossibleDate', ['Order', '', '2026-06-31'], '2026-06-31'],
  ['endBeforeStart', ['Order', '2026-06-09', '2026-06-01'], 'Order'],
  ['unknownStatus', ['Order', '', '', 'Blocked'], 'Blocked'],
  ['missingTitle', ['', '2026-06-01'], '2026-06-01'],
  ['unmatchedQuote', ['"Order'], '"Order'],
])('%s is reported at its line, after a cell of two lines', (code, cells, value) => {
  const text = toSheetText(['Task', 'Start', 'End', 'Status'], ['"Two\nlines"'], [], cells);
  expect(parseOutline(text).errors).toEqual([{ code, lineNumber: 5, value }]);
});

test('without a header, text in a date column is an error and not a subtask', () => {
  const { errors } = parseOutline('Order\tsoon\nBuild\tlater\nPaint\t2026-06-01');
  expect(errors.map((error) => error.code)).toEqual(['unreadableDate', 'unreadableDate']);
});
