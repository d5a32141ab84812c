import { applyChanges } from '@/domain/change-set';
import { getChildNodes, getTaskTree } from '@/domain/records';
import { getDropSiblingIndex, getNextSortIndex, reorderTask } from '@/domain/task-order';
import { flattenTree } from '@/domain/task-tree';

import { createPlan } from '../support/plans';
import { createRecords } from '../support/store';

const plan = createPlan([
  { title: 'A', sortIndex: 3, subtasks: [{ title: 'A1' }, { title: 'A2' }] },
  { title: 'B', sortIndex: 4, subtasks: [{ title: 'B1' }, { title: 'B2' }, { title: 'B3' }] },
  { title: 'C', sortIndex: 95 },
]);
const records = createRecords(plan);
const tree = getTaskTree(records, plan.project.id);

test('a new task follows the last sibling', () => {
  expect(getNextSortIndex(tree)).toBe(105);
});

test('the first task has the sortIndex 10', () => {
  expect(getNextSortIndex([])).toBe(10);
});

test('a reorder renumbers the siblings in steps of 10', () => {
  const nextRecords = applyChanges(records, reorderTask(records, plan.ids.C, 0));
  expect(getChildNodes(nextRecords, plan.project.id, null).map(({ task }) => [task.title, task.sortIndex])).toEqual([
    ['C', 10],
    ['A', 20],
    ['B', 30],
  ]);
});

test('a reorder changes only the siblings whose sortIndex differs', () => {
  expect(reorderTask(records, plan.ids.B1, 1).tasks.put.map((task) => task.title)).toEqual(['B2', 'B1']);
});

test.each([-1, 1, 3])('moving the second of three tasks to index %d changes nothing', (toIndex) => {
  expect(reorderTask(records, plan.ids.B, toIndex)).toEqual({});
});

test.each([
  ['B1', 'B2', 1],
  ['B3', 'B1', 0],
  ['B2', 'A1', 0],
  ['B2', 'C', 2],
  ['A', 'A2', 0],
  ['A', 'B2', 1],
  ['A', 'C', 2],
  ['C', 'B2', 2],
  ['C', 'B', 1],
  ['C', 'A', 0],
])('%s dropped on the row of %s has the sibling index %d', (draggedTitle, targetTitle, expectedIndex) => {
  const rows = flattenTree(tree);
  const findRowIndex = (title) => rows.findIndex((row) => row.task.title === title);
  expect(getDropSiblingIndex(rows, findRowIndex(draggedTitle), findRowIndex(targetTitle))).toBe(expectedIndex);
});
