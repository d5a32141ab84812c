import { countOverdueTasks } from '@/domain/agenda';
import { toDayRange, toEpochDay } from '@/domain/dates';
import { sortProjects } from '@/domain/project-rules';
import { summarizeProject } from '@/domain/project-summary';
import { buildTaskTree } from '@/domain/task-tree';

import { createPlan } from '../support/plans';

const { tasks } = createPlan([
  {
    title: 'Design',
    status: 'completed',
    startDate: '2020-01-01',
    endDate: '2030-01-01',
    subtasks: [
      { title: 'Measure', status: 'completed', startDate: '2026-06-01', endDate: '2026-06-03' },
      { title: 'Sketch', status: 'inProgress', startDate: '2026-06-05', endDate: '2026-06-09' },
    ],
  },
  { title: 'Order', startDate: '2026-06-20' },
]);
const tree = buildTaskTree(tasks);

test('progress counts only leaf tasks', () => {
  expect(summarizeProject(tree)).toMatchObject({ leafCount: 3, completedCount: 1, inProgressCount: 1 });
});

test("a project's range uses effective dates", () => {
  expect(summarizeProject(tree).range).toEqual(toDayRange({ startDate: '2026-06-01', endDate: '2026-06-20' }));
});

test('a project without tasks has no range and is not started', () => {
  expect(summarizeProject([])).toMatchObject({ range: null, leafCount: 0, status: 'notStarted' });
});

test('the overdue count includes only unfinished leaves with an end date', () => {
  expect(countOverdueTasks(tree, toEpochDay('2026-07-01'))).toBe(1);
});

test('projects are sorted by last update, newest first', () => {
  const projects = ['2026-02', '2026-03', '2026-01'].map(
    (month) => createPlan([], { name: month, updatedAt: `${month}-01T00:00:00.000Z` }).project,
  );
  expect(sortProjects(projects).map((project) => project.name)).toEqual(['2026-03', '2026-02', '2026-01']);
});
