import { applyChanges } from '@/domain/change-set';
import { toDayRange } from '@/domain/dates';
import { getMovableRange } from '@/domain/gantt/drag';
import { listFilteredTaskRows, listProjectRows, listTaskRows } from '@/domain/gantt/rows';
import { getTaskTree } from '@/domain/records';
import { filterTaskTree } from '@/domain/task-filter';

import { createPlan } from '../../support/plans';
import { createRecords } from '../../support/store';

const SECTION_ID = 'section';
const expandAll = () => true;

const plan = createPlan([
  { title: 'Someday', subtasks: [{ title: 'Dream' }] },
  {
    title: 'Design',
    subtasks: [
      { title: 'Sketch', startDate: '2026-06-01' },
      { title: 'Review', startDate: '2026-06-05' },
      { title: 'Print' },
    ],
  },
  { title: 'Build', startDate: '2026-07-01' },
]);
const trip = createPlan([{ title: 'Fly', startDate: '2026-05-04' }], { name: 'Trip' });
const garden = createPlan([], { name: 'Garden' });
const records = createRecords(plan, garden, trip);
const tree = getTaskTree(records, plan.project.id);

const listTitles = (rows) => rows.map((row) => row.title ?? `Unscheduled ${row.itemCount}`);
const listNewTitles = (oldRows, newRows) =>
  listTitles(newRows.filter((row) => row.kind === 'item' && !oldRows.includes(row)));

function editTask(title, edits) {
  return applyChanges(records, { tasks: { put: [{ ...records.tasks.get(plan.ids[title]), ...edits }] } });
}

function listPlanRows(planRecords) {
  return listTaskRows(getTaskTree(planRecords, plan.project.id), SECTION_ID, expandAll);
}

test('dated tasks keep their order, and undated ones follow under the heading', () => {
  expect(listTitles(listPlanRows(records))).toEqual([
    'Design',
    'Sketch',
    'Review',
    'Build',
    'Unscheduled 3',
    'Someday',
    'Dream',
    'Print',
  ]);
});

test('collapsing hides dated subtasks and the unscheduled rows, but keeps their count', () => {
  expect(listTitles(listTaskRows(tree, SECTION_ID, () => false))).toEqual(['Design', 'Build', 'Unscheduled 3']);
});

test('a status change replaces only that row and its parent', () => {
  const oldRows = listPlanRows(records);
  expect(listNewTitles(oldRows, listPlanRows(editTask('Sketch', { status: 'completed' })))).toEqual([
    'Design',
    'Sketch',
  ]);
});

test('an unscheduled subtask shows the new title of its parent', () => {
  listPlanRows(records);
  expect(listPlanRows(editTask('Design', { title: 'Plan' })).at(-1).parentTitle).toBe('Plan');
});

test('a filtered parent still moves the subtasks that the filter hides', () => {
  const filteredTree = filterTaskTree(tree, new Set([plan.ids.Review]));
  const rows = listFilteredTaskRows(tree, filteredTree, SECTION_ID, expandAll);
  expect(listTitles(rows)).toEqual(['Design', 'Review']);
  expect(getMovableRange(rows[0])).toEqual(toDayRange({ startDate: '2026-06-01', endDate: '2026-06-05' }));
});

test('projects are listed by first day with their parent tasks', () => {
  expect(listTitles(listProjectRows(records, SECTION_ID, expandAll))).toEqual([
    'Trip',
    'Fly',
    'Kitchen renovation',
    'Someday',
    'Design',
    'Build',
    'Unscheduled 1',
    'Garden',
  ]);
});

test('a change in one project replaces no row of another', () => {
  const oldRows = listProjectRows(records, SECTION_ID, expandAll);
  const newRows = listProjectRows(editTask('Build', { status: 'completed' }), SECTION_ID, expandAll);
  expect(listNewTitles(oldRows, newRows)).toEqual(['Kitchen renovation', 'Build']);
});
