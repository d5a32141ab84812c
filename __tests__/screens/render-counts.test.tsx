import { screen } from '@testing-library/react-native';

import { listLeaves } from '@/domain/task-tree';
import { useIsTaskOpen } from '@/hooks/use-task-detail';

import { createFakeServices } from '../fakes/services';
import { launchApp, launchProject, listRowIds, press } from '../support/app';
import { createEntries, createPlan } from '../support/plans';

// Every task row calls useIsTaskOpen once per render, and every project summary starts with listLeaves.
jest.mock('@/hooks/use-task-detail', () => {
  const actual = jest.requireActual('@/hooks/use-task-detail');
  return { ...actual, useIsTaskOpen: jest.fn(actual.useIsTaskOpen) };
});
jest.mock('@/domain/task-tree', () => {
  const actual = jest.requireActual('@/domain/task-tree');
  return { ...actual, listLeaves: jest.fn(actual.listLeaves) };
});

function createOutlines(parentCount) {
  return Array.from({ length: parentCount }, (_, parentIndex) => ({
    title: `Phase ${parentIndex}`,
    subtasks: Array.from({ length: 9 }, (_, index) => ({
      title: `Step ${parentIndex}.${index}`,
      endDate: '2026-05-01',
    })),
  }));
}

test('a status tap among 10,000 tasks renders only that row and its parent', async () => {
  const plan = createPlan(createOutlines(1_000));
  await launchProject(plan);
  useIsTaskOpen.mockClear();

  await press(screen.getByTestId(`status-badge-${plan.ids['Step 0.1']}`));

  expect(useIsTaskOpen.mock.calls).toEqual([[plan.ids['Phase 0']], [plan.ids['Step 0.1']]]);
});

describe('with 200 projects of 50 tasks', () => {
  beforeEach(async () => {
    const plans = Array.from({ length: 200 }, () => createPlan(createOutlines(5)));
    await launchApp({ services: createFakeServices({ entries: createEntries(plans) }) });
    await press('Agenda', 'tab');
  });

  test('the Agenda mounts only the rows near the viewport', () => {
    expect(listRowIds().length).toBeLessThan(30);
  });

  test('a status tap recomputes only that project', async () => {
    listLeaves.mockClear();

    await press(screen.getAllByTestId(/^status-badge-/)[0]);

    expect(new Set(listLeaves.mock.calls.map(([[parent]]) => parent.task.projectId)).size).toBe(1);
  });
});
