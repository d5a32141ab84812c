import { applyChanges } from '@/domain/change-set';
import { toDayRange, toEpochDay } from '@/domain/dates';
import { getTaskNode, getTaskTree } from '@/domain/records';
import { cycleTaskStatus } from '@/domain/task-rules';
import { buildTaskTree, countOverdueDays, flattenTree, listLeaves } from '@/domain/task-tree';

import { createPlan } from '../support/plans';
import { createRecords } from '../support/store';

const JUNE_1_TO_9 = { startDate: '2026-06-01', endDate: '2026-06-09' };
const JANUARY = { startDate: '2026-01-01', endDate: '2026-01-31' };

const buildNode = (fields) => buildTaskTree(createPlan([{ title: 'Design', ...fields }]).tasks)[0];
const listTitles = (nodes) => nodes.map((node) => node.task.title);

describe('the order of a tree', () => {
  const { tasks } = createPlan([{ title: 'A', subtasks: [{ title: 'A1' }, { title: 'A2' }] }, { title: 'B' }]);

  test('follows sortIndex, not the stored order', () => {
    expect(listTitles(flattenTree(buildTaskTree([...tasks].reverse())))).toEqual(['A', 'A1', 'A2', 'B']);
  });

  test('is the same for equal sortIndex values in any stored order', () => {
    const tiedTasks = tasks.map((task) => ({ ...task, sortIndex: 10 }));
    expect(buildTaskTree([...tiedTasks].reverse())).toEqual(buildTaskTree(tiedTasks));
  });

  test('omits the subtasks of a collapsed parent', () => {
    expect(listTitles(flattenTree(buildTaskTree(tasks), () => false))).toEqual(['A', 'B']);
  });

  test('has subtasks and parents without subtasks as its leaves', () => {
    expect(listTitles(listLeaves(buildTaskTree(tasks)))).toEqual(['A1', 'A2', 'B']);
  });
});

describe('a parent with subtasks', () => {
  test('derives its status and progress from them', () => {
    const subtasks = [{ title: 'A', status: 'completed' }, { title: 'B' }];
    expect(buildNode({ status: 'completed', subtasks })).toMatchObject({
      status: 'inProgress',
      subtaskProgress: { completedCount: 1, leafCount: 2 },
    });
  });

  test('spans those with one date or two, and ignores its own dates', () => {
    const subtasks = [{ title: 'A', endDate: '2026-06-09' }, { title: 'B', startDate: '2026-06-01' }, { title: 'C' }];
    expect(buildNode({ ...JANUARY, subtasks })).toMatchObject({
      range: toDayRange(JUNE_1_TO_9),
      hasDerivedRange: true,
    });
  });

  test('uses its own dates if none of them has a date', () => {
    expect(buildNode({ ...JANUARY, subtasks: [{ title: 'A' }] })).toMatchObject({
      range: toDayRange(JANUARY),
      hasDerivedRange: false,
    });
  });

  test('has its own status and dates again when the last one is removed', () => {
    const plan = createPlan([
      { title: 'Design', status: 'completed', ...JANUARY, subtasks: [{ title: 'Sketch', ...JUNE_1_TO_9 }] },
    ]);
    const records = applyChanges(createRecords(plan), { tasks: { removeIds: [plan.ids.Sketch] } });
    expect(getTaskNode(records, plan.ids.Design)).toMatchObject({ status: 'completed', range: toDayRange(JANUARY) });
  });
});

test('a change replaces only the nodes of the task and its parent', () => {
  const plan = createPlan([{ title: 'A', subtasks: [{ title: 'A1' }, { title: 'A2' }] }, { title: 'B' }]);
  const records = createRecords(plan);
  const oldNodes = flattenTree(getTaskTree(records, plan.project.id));

  const nextRecords = applyChanges(records, cycleTaskStatus(records, plan.ids.A1));

  const newNodes = flattenTree(getTaskTree(nextRecords, plan.project.id)).filter((node) => !oldNodes.includes(node));
  expect(listTitles(newNodes)).toEqual(['A', 'A1']);
});

test.each([
  ['a task that ended three days ago', { endDate: '2026-06-07' }, 3],
  ['a task that ends today', { endDate: '2026-06-10' }, 0],
  ['a completed task', { endDate: '2026-06-07', status: 'completed' }, 0],
  ['a task with only a start date', { startDate: '2026-06-07' }, 0],
  ['a task without dates', {}, 0],
  ['a parent with subtasks', { ...JANUARY, subtasks: [{ title: 'A', endDate: '2026-06-07' }] }, 0],
])('countOverdueDays of %s', (_description, fields, expectedDayCount) => {
  expect(countOverdueDays(buildNode(fields), toEpochDay('2026-06-10'))).toBe(expectedDayCount);
});
