import * as fc from 'fast-check';

import { listParentCandidates, moveTaskToParent } from '@/domain/move-task';
import { parseOutline } from '@/domain/outline/parse-outline';
import { getTaskNode, getTaskTree } from '@/domain/records';

import { planArbitrary, PROPERTY_OPTIONS } from '../support/plan-arbitraries';
import { createPlan } from '../support/plans';
import { createRecords, loadStoreWithPlans, readStoredRecords, readStoredTask } from '../support/store';

function createKitchenPlan() {
  return createPlan(
    [
      {
        title: 'Design',
        subtasks: [
          { title: 'Measure', startDate: '2026-06-01', endDate: '2026-06-03', status: 'completed', memo: '3.2 m' },
          { title: 'Sketch', endDate: '2026-06-09' },
        ],
      },
      { title: 'Build' },
    ],
    { description: 'Ground floor' },
  );
}

function listTitles({ getState }, projectId) {
  return getTaskTree(getState().records, projectId).map(({ task, subtasks }) => [
    task.title,
    ...subtasks.map((subtask) => subtask.task.title),
  ]);
}

test.each([
  ['a parent with subtasks', 'Design', 'Build'],
  ['a subtask as the parent', 'Build', 'Sketch'],
  ['the task as its own parent', 'Build', 'Build'],
  ['a parent in another project', 'Sketch', 'Other'],
])('moveTaskToParent rejects %s', (_name, title, parentTitle) => {
  const plans = [createKitchenPlan(), createPlan([{ title: 'Other' }])];
  const ids = { ...plans[0].ids, ...plans[1].ids };
  expect(() => moveTaskToParent(createRecords(...plans), ids[title], ids[parentTitle])).toThrow(
    'not a valid new parent',
  );
});

test('a new parent task follows its former parent', async () => {
  const plan = createKitchenPlan();
  const app = await loadStoreWithPlans(plan);
  await app.actions.makeParentTask(plan.ids.Measure);
  expect(listTitles(app, plan.project.id)).toEqual([['Design', 'Sketch'], ['Measure'], ['Build']]);
});

test('the copy of a subtask follows it, Not Started, with its dates and memo', async () => {
  const plan = createKitchenPlan();
  const app = await loadStoreWithPlans(plan);
  await app.actions.duplicateTask(plan.ids.Measure);

  expect(listTitles(app, plan.project.id)[0]).toEqual(['Design', 'Measure', 'Measure (copy)', 'Sketch']);
  expect(readStoredTask(app.services, 'Measure (copy)')).toMatchObject({
    status: 'notStarted',
    startDate: '2026-06-01',
    memo: '3.2 m',
  });
});

test('the copy of a title at the limit is shortened by whole characters', async () => {
  const plan = createPlan([{ title: '𠮷'.repeat(120) }]);
  const app = await loadStoreWithPlans(plan);
  await app.actions.duplicateTask(plan.tasks[0].id);
  expect(listTitles(app, plan.project.id)[1]).toEqual([`${'𠮷'.repeat(113)} (copy)`]);
});

describe('a project copy', () => {
  async function copyKitchenPlan() {
    const plan = createKitchenPlan();
    const { actions, services } = await loadStoreWithPlans(plan);
    const copy = await actions.duplicateProject(plan.project.id, { name: 'Next client', startDate: '2026-07-01' });
    const tasks = readStoredRecords(services, 'tasks').filter((task) => task.projectId === copy.id);
    return { copy, tasks, services };
  }

  test('has the new name and the original description', async () => {
    const { copy } = await copyKitchenPlan();
    expect(copy).toMatchObject({ name: 'Next client', description: 'Ground floor' });
  });

  test('starts on the new date', async () => {
    const { tasks } = await copyKitchenPlan();
    expect(tasks.map((task) => [task.title, task.startDate, task.endDate])).toEqual([
      ['Design', null, null],
      ['Measure', '2026-07-01', '2026-07-03'],
      ['Sketch', null, '2026-07-09'],
      ['Build', null, null],
    ]);
  });

  test('resets a status and keeps a memo', async () => {
    const { tasks } = await copyKitchenPlan();
    expect(tasks.find((task) => task.title === 'Measure')).toMatchObject({ status: 'notStarted', memo: '3.2 m' });
  });

  test('is one write', async () => {
    const { services } = await copyKitchenPlan();
    expect(services.keyValueStore.writes).toHaveLength(1);
  });
});

const COMMANDS = {
  move({ actions, getState }, task, choice) {
    const { records } = getState();
    const candidates = listParentCandidates(records, getTaskNode(records, task.id));
    return candidates.length > 0 && actions.moveTaskToParent(task.id, candidates[choice % candidates.length].task.id);
  },
  makeParent: ({ actions }, task) => actions.makeParentTask(task.id),
  duplicateTask: ({ actions }, task) => actions.duplicateTask(task.id),
  duplicateProject: ({ actions }, task) => actions.duplicateProject(task.projectId, { name: 'Copy', startDate: null }),
  paste: ({ actions }, task) => actions.addOutline(task.projectId, parseOutline('A\n\tB\n\t\tC').entries),
  undo: ({ getState }) => getState().toast?.actions?.at(-1).run(),
};

test('no sequence of actions is rejected, or gives a third level or a subtask in another project', () => {
  const stepsArbitrary = fc.array(fc.tuple(fc.constantFrom(...Object.keys(COMMANDS)), fc.nat(), fc.nat()), {
    maxLength: 20,
    size: 'max',
  });
  const property = fc.asyncProperty(planArbitrary, planArbitrary, stepsArbitrary, async (plan, otherPlan, steps) => {
    const app = await loadStoreWithPlans(plan, otherPlan);
    for (const [commandName, taskIndex, choice] of steps) {
      const tasks = [...app.getState().records.tasks.values()];
      expect(await COMMANDS[commandName](app, tasks[taskIndex % tasks.length], choice)).not.toBeNull();

      const storedTasks = new Map(readStoredRecords(app.services, 'tasks').map((task) => [task.id, task]));
      const invalidSubtasks = [...storedTasks.values()].filter(({ parentId, projectId }) => {
        const parent = storedTasks.get(parentId);
        return parentId !== null && (parent?.parentId !== null || parent.projectId !== projectId);
      });
      expect(invalidSubtasks).toEqual([]);
    }
  });
  return fc.assert(property, PROPERTY_OPTIONS);
});
