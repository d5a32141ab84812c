import { deriveParentStatus, getNextStatus, getProgressPercent } from '@/domain/status';
import { cycleTaskStatus } from '@/domain/task-rules';

import { createPlan } from '../support/plans';
import { createRecords } from '../support/store';

test.each([
  ['notStarted', 'inProgress'],
  ['inProgress', 'completed'],
  ['completed', 'notStarted'],
])('%s is followed by %s', (status, expectedStatus) => {
  expect(getNextStatus(status)).toBe(expectedStatus);
});

test.each([
  [['notStarted', 'notStarted'], 'notStarted'],
  [['completed', 'completed'], 'completed'],
  [['notStarted', 'completed'], 'inProgress'],
  [['inProgress'], 'inProgress'],
])('subtasks that are %j make their parent %s', (statuses, expectedStatus) => {
  expect(deriveParentStatus(statuses)).toBe(expectedStatus);
});

test.each([
  [0, 0, 0],
  [2, 3, 66],
  [29, 100, 29],
  [999, 1000, 99],
  [7, 7, 100],
])('%d of %d leaves is %d percent', (completedCount, leafCount, expectedPercent) => {
  expect(getProgressPercent({ completedCount, leafCount })).toBe(expectedPercent);
});

describe('cycleTaskStatus', () => {
  const plan = createPlan([{ title: 'Design', subtasks: [{ title: 'Sketch' }] }, { title: 'Order' }]);

  test.each(['Sketch', 'Order'])('advances the leaf task %s', (title) => {
    const changes = cycleTaskStatus(createRecords(plan), plan.ids[title]);
    expect(changes.tasks.put).toMatchObject([{ title, status: 'inProgress' }]);
  });

  test('does not change a parent with subtasks', () => {
    expect(cycleTaskStatus(createRecords(plan), plan.ids.Design)).toEqual({});
  });
});
