import { parseOutline } from '@/domain/outline/parse-outline';

import { parseTasks, parseTitles } from '../../support/outline';

test.each([
  ['tabs', 'Design\n\tMeasure\n\tSketch\nBuild'],
  ['spaces', 'Design\n    Measure\n    Sketch\nBuild'],
  ['single spaces', 'Design\n Measure\n Sketch\nBuild'],
  ['full-width spaces', 'Design\n　Measure\n　Sketch\nBuild'],
  ['no-break spaces', 'Design\n\u00A0\u00A0Measure\n\u00A0\u00A0Sketch\nBuild'],
  ['a common indentation', '    Design\n      Measure\n      Sketch\n    Build'],
  ['nested bullets', '- Design\n  * Measure\n  • Sketch\n・Build'],
  ['plain lines over bullets', 'Design\n・Measure\n・Sketch\nBuild'],
  ['section marks', '■Design\nMeasure\nSketch\n■Build'],
  ['sections in brackets', '【Design】\nMeasure\nSketch\n＜Build＞'],
  ['large bullets over small bullets', '●Design\n・Measure\n・Sketch\n●Build'],
  ['numbers with a Japanese comma', '1、Design\n・Measure\n・Sketch\n2、Build'],
  ['a checklist from Apple Notes', 'Design\n\t✓\tMeasure\n\t◦\tSketch\nBuild'],
  ['bold headings from Notion', '## **Design**\n- [ ]  Measure\n- [ ]  Sketch\n## **Build**'],
  ['numbering', '1. Design\n1.1 Measure\n1.2. Sketch\n2. Build'],
  ['numbering without periods', '1 Design\n1.1 Measure\n1.2 Sketch\n2 Build'],
  ['full-width numbering', '１．Design\n１－１　Measure\n１－２　Sketch\n２．Build'],
  ['numbers over bullets', '1) Design\n- Measure\n- Sketch\n2) Build'],
  ['a list from Word', '1.\tDesign\na.\tMeasure\nb.\tSketch\n2.\tBuild'],
  ['Markdown headings', '## Design\n- Measure\n- Sketch\n## Build'],
  ['a code fence', '```text\nDesign\n  Measure\n  Sketch\nBuild\n```'],
  ['CRLF, empty lines and stray spaces', '\uFEFF\r\nDesign  \r\n\r\n\tMeasure\t\r\n\t Sketch\r\n - \r\n Build\r\n'],
])('levels are read from %s', (_name, text) => {
  expect(parseTitles(text)).toEqual(['Design', '> Measure', '> Sketch', 'Build']);
  expect(parseOutline(text).warnings).toEqual([]);
});

test.each([
  '3 coats of paint',
  '1.5 hours of sanding',
  '2-3 quotes',
  '-5°C test',
  '*Urgent* call',
  '#12 screws',
  'A, B, C',
  '○○社に連絡',
  '【至急】見積もり',
  '1、2階の清掃',
])('the title %j is kept as typed', (title) => {
  expect(parseTitles(`1. Paint\n    ${title}`)).toEqual(['Paint', `> ${title}`]);
});

test.each([
  ['1 Design\n1.1 Sketch\n2 Build\n3 coats of paint', ['Design', '> Sketch', 'Build', '3 coats of paint']],
  ['- 1.1 m board\n- 1.2 m board', ['1.1 m board', '1.2 m board']],
])('a quantity that continues the numbering of %j is kept', (text, titles) => {
  expect(parseTitles(text)).toEqual(titles);
});

test('a line without a number does not adopt the rest of a numbered list', () => {
  expect(parseTitles('1. Design\nCall Sam\n2. Build')).toEqual(['Design', 'Call Sam', 'Build']);
});

test('a line of column names with commas is a task unless rows follow it', () => {
  expect(parseTitles('Start, finish\nOrder')).toEqual(['Start, finish', 'Order']);
});

test('a bullet and a tab before a status word do not make a note a sheet', () => {
  expect(parseTitles('Boxes\n\t•\tOpen\n\t•\tFlatten')).toEqual(['Boxes', '> Open', '> Flatten']);
});

test('the address of a title that is a Markdown link moves to the memo', () => {
  const [entry] = parseOutline('- [Design](https://example.com/design)').entries;
  expect(entry.fields).toMatchObject({ title: 'Design', memo: 'https://example.com/design' });
});

test('a checked box means Completed', () => {
  expect(parseTasks('- [x] Measure\n- [ ] Sketch\n- [X] Order')).toEqual([
    ['Measure', null, null, 'completed'],
    ['Sketch', null, null, 'notStarted'],
    ['Order', null, null, 'completed'],
  ]);
});

test('deeper levels become subtasks, with a warning', () => {
  const text = 'Design\n\tMeasure\n\t\tNorth wall';
  expect(parseTitles(text)).toEqual(['Design', '> Measure', '> North wall']);
  expect(parseOutline(text).warnings).toEqual([{ code: 'flattenedLines', subjects: [3] }]);
});

test.each([
  ['a heading above two levels', '# Kitchen\n## Design\n- Measure\n## Build'],
  ['a plain line above two levels', 'Kitchen\n- Design\n  - Measure\n- Build'],
  ['a column name', 'Task name\nDesign\n  Measure\nBuild'],
  ['a horizontal rule', '---\nDesign\n  Measure\nBuild'],
])('%s is left out, with a warning', (_name, text) => {
  expect(parseTitles(text)).toEqual(['Design', '> Measure', 'Build']);
  expect(parseOutline(text).warnings).toEqual([{ code: 'ignoredLines', subjects: [1] }]);
});

test('a date in a note stays in the title, with a warning', () => {
  const text = 'Book the van Jun 1, 2026';
  expect(parseTitles(text)).toEqual([text]);
  expect(parseOutline(text).warnings).toEqual([{ code: 'datesInTitles', subjects: [1] }]);
});

test('a checked parent with unchecked subtasks has a warning', () => {
  expect(parseOutline('[x] Design\n  Measure').warnings).toEqual([{ code: 'derivedStatuses', subjects: [1] }]);
});

test('a title is limited to 120 code points', () => {
  const { errors } = parseOutline(`${'𠮷'.repeat(120)}\n\n${'a'.repeat(121)}`);
  expect(errors).toMatchObject([{ code: 'titleTooLong', lineNumber: 3 }]);
});

test('2,000 lines are read, and empty lines do not count', () => {
  expect(parseOutline('Task A\n\n'.repeat(2_000)).entries).toHaveLength(2_000);
});

test.each([
  ['lineCount', 'a\n'.repeat(2_001)],
  ['length', 'a'.repeat(500_001)],
])('text past the %s limit is not read', (exceededLimit, text) => {
  expect(parseOutline(text)).toMatchObject({ exceededLimit, entries: [] });
});
