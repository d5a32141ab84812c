import { applyChanges } from '@/domain/change-set';
import { toEpochDay } from '@/domain/dates';
import { moveTaskDates, previewShift, setTaskRange, shiftDates } from '@/domain/shift';
import { parseShiftAmount } from '@/domain/shift-amount';

import { createPlan } from '../support/plans';
import { createRecords } from '../support/store';

const { ids, ...plan } = createPlan([
  {
    title: 'Design',
    startDate: '2020-01-01',
    subtasks: [
      { title: 'Measure', startDate: '2026-06-01', endDate: '2026-06-03', status: 'completed' },
      { title: 'Sketch', startDate: '2026-06-05', endDate: '2026-06-09' },
      { title: 'Approve', endDate: '2026-06-10' },
      { title: 'Undated' },
    ],
  },
  { title: 'Order', startDate: '2026-06-05', endDate: '2026-06-20', subtasks: [{ title: 'Call' }] },
  { title: 'Permit', startDate: '2026-06-04', endDate: '2026-06-30' },
]);
const records = createRecords(plan);
const request = { projectId: plan.project.id, scope: 'project', dayCount: 7, includesCompleted: false };

function listChangedDates(changes) {
  return (changes.tasks?.put ?? []).map((task) => [task.title, task.startDate, task.endDate]);
}

function listShiftedTitles(overrides) {
  return shiftDates(records, { ...request, ...overrides }).tasks.put.map((task) => task.title);
}

function createRange(startDate, endDate) {
  return { startDay: toEpochDay(startDate), endDay: toEpochDay(endDate) };
}

describe('shiftDates', () => {
  test('the project scope covers every unfinished task whose own dates are in effect', () => {
    expect(listShiftedTitles({})).toEqual(['Sketch', 'Approve', 'Order', 'Permit']);
  });

  test('Completed tasks move when they are included', () => {
    expect(listShiftedTitles({ includesCompleted: true })).toContain('Measure');
  });

  test('the task scope of a parent covers its unfinished dated subtasks', () => {
    expect(listShiftedTitles({ scope: 'task', taskId: ids.Design })).toEqual(['Sketch', 'Approve']);
  });

  test('the later scope includes a task with the same start and excludes one that started earlier', () => {
    expect(listShiftedTitles({ scope: 'taskAndLater', taskId: ids.Sketch })).toEqual(['Sketch', 'Approve', 'Order']);
  });
});

test('previewShift counts the tasks that move and stay, and gives the new project range', () => {
  expect(previewShift(records, request)).toEqual({
    taskCount: 4,
    skippedCount: 1,
    projectRange: createRange('2026-06-01', '2026-07-07'),
    taskRange: null,
  });
});

describe('moveTaskDates', () => {
  test('a Completed leaf task moves', () => {
    expect(listChangedDates(moveTaskDates(records, ids.Measure, -1))).toEqual([
      ['Measure', '2026-05-31', '2026-06-02'],
    ]);
  });

  test('a task with one date keeps one date', () => {
    expect(listChangedDates(moveTaskDates(records, ids.Approve, 2))).toEqual([['Approve', null, '2026-06-12']]);
  });

  test('a parent moves its unfinished dated subtasks', () => {
    expect(listChangedDates(moveTaskDates(records, ids.Design, 1))).toEqual([
      ['Sketch', '2026-06-06', '2026-06-10'],
      ['Approve', null, '2026-06-11'],
    ]);
  });

  test('a parent without dated subtasks moves its own dates', () => {
    expect(listChangedDates(moveTaskDates(records, ids.Order, 1))).toEqual([['Order', '2026-06-06', '2026-06-21']]);
  });

  test('a move by zero days changes nothing', () => {
    expect(applyChanges(records, moveTaskDates(records, ids.Sketch, 0)).tasks).toBe(records.tasks);
  });
});

describe('setTaskRange', () => {
  test('a task with one date gets both', () => {
    const changes = setTaskRange(records, ids.Approve, createRange('2026-06-10', '2026-06-12'));
    expect(listChangedDates(changes)).toEqual([['Approve', '2026-06-10', '2026-06-12']]);
  });

  test('the current range changes nothing', () => {
    expect(setTaskRange(records, ids.Approve, createRange('2026-06-10', '2026-06-10'))).toEqual({});
  });

  test('a parent whose dates follow its subtasks is rejected', () => {
    expect(() => setTaskRange(records, ids.Design, createRange('2026-06-01', '2026-06-02'))).toThrow('is derived');
  });
});

test.each([
  ['10', 'days', 10],
  [' ３ ', 'weeks', 21],
  ['', 'days', null],
  ['0', 'days', null],
  ['-2', 'days', null],
  ['1.5', 'weeks', null],
  ['10000', 'days', null],
])('parseShiftAmount(%j, %s) is %s', (countText, unit, expected) => {
  expect(parseShiftAmount(countText, unit)).toBe(expected);
});
