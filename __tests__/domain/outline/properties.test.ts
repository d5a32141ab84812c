import * as fc from 'fast-check';
import { randomUUID } from 'node:crypto';

import { toEpochDay, toIsoDate } from '@/domain/dates';
import { createOutlineTasks } from '@/domain/outline/outline-tasks';
import { canAddOutline } from '@/domain/outline/parse-outline';
import { EMPTY_RECORDS } from '@/domain/records';
import { taskSchema } from '@/domain/schemas';

import { parseTasks, parseWithAnswer, toSheetText } from '../../support/outline';
import { PROPERTY_OPTIONS, taskFieldsArbitrary } from '../../support/plan-arbitraries';

const OPTIONS = { ...PROPERTY_OPTIONS, numRuns: 2_000 };
const FRAGMENTS = [
  ...['\n', '\n', '\n', '\r\n', '\t', '\t', '\t', ' ', '　', '"', ',', '|', '\u200B'],
  ...['- ', '# ', '1. ', '1.1 ', '1', '[x] ', '・', '---'],
  ...['Task', 'Parent', 'Subtask', 'Start', 'End', 'Status', 'Notes', 'Level', '完了', 'Design', 'あ'.repeat(70)],
  ...['2026-06-01', '2026/7/1', '03/04/2026', '2026-02-30', '9999-01-01', '12/20', '1月5日(火)', '6/1/26', '〜'],
];
const textArbitrary = fc
  .array(
    fc.oneof({ weight: 12, arbitrary: fc.constantFrom(...FRAGMENTS) }, fc.string({ unit: 'binary', maxLength: 3 })),
    {
      maxLength: 40,
      size: 'max',
    },
  )
  .map((fragments) => fragments.join(''));

/** Parses `text` with the first answer to its date question. */
function parseWithFirstAnswer(text) {
  return parseWithAnswer(text, parseWithAnswer(text).dateQuestion?.options[0]);
}

test('parseOutline never throws', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(() => parseWithFirstAnswer(text)).not.toThrow();
    }),
    OPTIONS,
  );
});

test('every outline that can be added gives tasks that pass the schema', () => {
  const context = { timestamp: '2026-01-01T00:00:00.000Z', generateId: randomUUID };
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const outline = parseWithFirstAnswer(text);
      fc.pre(canAddOutline(outline));
      const tasks = createOutlineTasks(EMPTY_RECORDS, randomUUID(), outline.entries, context);
      expect(tasks.filter((task) => !taskSchema.safeParse(task).success)).toEqual([]);
    }),
    OPTIONS,
  );
});

test('tasks written as rows under a header, in any column order, are read back unchanged', () => {
  const columnOrderArbitrary = fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 });
  const groupsArbitrary = fc.array(fc.array(taskFieldsArbitrary, { minLength: 1 }), { minLength: 1 });
  fc.assert(
    fc.property(groupsArbitrary, columnOrderArbitrary, (groups, columnOrder) => {
      const rows = [['Parent', 'Subtask', 'Start', 'End', 'Status']];
      const expectedTasks = [];
      groups.forEach((group, groupIndex) =>
        group.forEach(({ startDate, endDate, status }, index) => {
          const title = `Item ${groupIndex}-${index}`;
          rows.push([...(index === 0 ? [title, ''] : ['', title]), startDate, endDate, status]);
          expectedTasks.push([index === 0 ? title : `> ${title}`, startDate, endDate, status]);
        }),
      );
      const text = toSheetText(...rows.map((cells) => columnOrder.map((column) => cells[column])));
      expect(parseTasks(text)).toEqual(expectedTasks);
    }),
    PROPERTY_OPTIONS,
  );
});

test('consecutive tasks within eleven months, written without years, are restored by one answer', () => {
  const firstDayArbitrary = fc.integer({ min: toEpochDay('2025-01-01'), max: toEpochDay('2027-12-31') });
  const durationsArbitrary = fc.array(fc.integer({ min: 1, max: 30 }), { minLength: 1, maxLength: 10 });
  fc.assert(
    fc.property(firstDayArbitrary, durationsArbitrary, (firstDay, durations) => {
      let day = firstDay;
      const ranges = durations.map((duration) => [toIsoDate(day), toIsoDate((day += duration))]);
      const removeYear = (date) => date.replace(/^\d+-(\d+)-(\d+)$/, '$1月$2日');
      const text = toSheetText(...ranges.map((range) => ['Order', ...range.map(removeYear)]));
      const { entries } = parseWithAnswer(text, ranges[0][0]);
      expect(entries.map(({ fields }) => [fields.startDate, fields.endDate])).toEqual(ranges);
    }),
    PROPERTY_OPTIONS,
  );
});
