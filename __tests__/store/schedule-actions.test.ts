import { toEpochDay } from '@/domain/dates';

import { DISK_FULL_ERROR } from '../fakes/key-value-store';
import { createPlan } from '../support/plans';
import { loadStoreWithPlans, readStoredTask } from '../support/store';

async function loadSchedule() {
  const plan = createPlan([
    { title: 'A', startDate: '2026-06-01', endDate: '2026-06-03', status: 'completed' },
    { title: 'B', startDate: '2026-06-05', endDate: '2026-06-09' },
    { title: 'C', endDate: '2026-06-10' },
    { title: 'D' },
    { title: 'Parallel', startDate: '2026-06-06', endDate: '2026-06-07' },
    { title: 'Finished', subtasks: [{ title: 'E', startDate: '2026-06-20', status: 'completed' }] },
  ]);
  const app = await loadStoreWithPlans(plan);
  const { dictionary } = app.getState();
  return {
    ...app,
    ...plan,
    readDates: (title) => {
      const { startDate, endDate } = readStoredTask(app.services, title);
      return [startDate, endDate];
    },
    getToastMessage: () => app.getState().toast.message(dictionary),
    findToastAction: (label) => app.getState().toast.actions.find((action) => action.label(dictionary) === label),
  };
}

function createRange(startDate, endDate) {
  return { startDay: toEpochDay(startDate), endDay: toEpochDay(endDate) };
}

test('a project shift leaves Completed and undated tasks', async () => {
  const { actions, project, readDates } = await loadSchedule();
  await actions.shiftDates({ projectId: project.id, scope: 'project', dayCount: 7, includesCompleted: false });

  expect(['A', 'B', 'C', 'D'].map(readDates)).toEqual([
    ['2026-06-01', '2026-06-03'],
    ['2026-06-12', '2026-06-16'],
    [null, '2026-06-17'],
    [null, null],
  ]);
});

test('a project shift is one write', async () => {
  const { actions, services, project } = await loadSchedule();
  await actions.shiftDates({ projectId: project.id, scope: 'project', dayCount: 7, includesCompleted: false });
  expect(services.keyValueStore.writes).toHaveLength(1);
});

test('after a move, the offer shifts the unfinished tasks from its old start by the same amount', async () => {
  const { actions, ids, readDates, findToastAction } = await loadSchedule();
  await actions.moveTaskDates(ids.B, 2);
  await findToastAction('Shift later tasks').run();

  expect(['B', 'C', 'Parallel', 'E'].map(readDates)).toEqual([
    ['2026-06-07', '2026-06-11'],
    [null, '2026-06-12'],
    ['2026-06-08', '2026-06-09'],
    ['2026-06-20', null],
  ]);
});

test('after a resize, the offer shifts only the tasks from its old end', async () => {
  const { actions, ids, readDates, findToastAction } = await loadSchedule();
  await actions.setTaskRange(ids.B, createRange('2026-06-05', '2026-06-12'));
  await findToastAction('Shift later tasks').run();

  expect(['C', 'Parallel'].map(readDates)).toEqual([
    [null, '2026-06-13'],
    ['2026-06-06', '2026-06-07'],
  ]);
});

test.each([
  ['a move', (actions, ids) => actions.moveTaskDates(ids.B, 2)],
  ['a resize', (actions, ids) => actions.setTaskRange(ids.B, createRange('2026-06-05', '2026-06-12'))],
])('after %s and the offered shift, Undo reverts both', async (_name, changeDates) => {
  const { actions, ids, readDates, findToastAction } = await loadSchedule();
  const originalDates = ['B', 'C', 'Parallel'].map(readDates);
  await changeDates(actions, ids);
  await findToastAction('Shift later tasks').run();

  await findToastAction('Undo').run();

  expect(['B', 'C', 'Parallel'].map(readDates)).toEqual(originalDates);
});

test.each([
  ['a move to earlier dates', (actions, ids) => actions.moveTaskDates(ids.B, -1)],
  ['a move of the last unfinished task', (actions, ids) => actions.moveTaskDates(ids.C, 1)],
  ['an earlier start', (actions, ids) => actions.setTaskRange(ids.B, createRange('2026-06-01', '2026-06-09'))],
  ['scheduling a task', (actions, ids) => actions.setTaskRange(ids.D, createRange('2026-06-01', '2026-06-01'))],
])('%s offers only Undo', async (_name, changeDates) => {
  const { actions, ids, getState, findToastAction } = await loadSchedule();
  await changeDates(actions, ids);
  expect(getState().toast.actions).toEqual([findToastAction('Undo')]);
});

test('the offer does nothing once another change has been saved', async () => {
  const { actions, ids, readDates, findToastAction } = await loadSchedule();
  await actions.moveTaskDates(ids.B, 2);
  const offer = findToastAction('Shift later tasks');
  await Promise.all([actions.updateTask(ids.C, { endDate: '2026-07-01' }), offer.run()]);
  expect(readDates('C')).toEqual([null, '2026-07-01']);
});

test('a move past the date limits names them and writes nothing', async () => {
  const { actions, services, ids, getToastMessage } = await loadSchedule();
  expect(await actions.moveTaskDates(ids.B, 40_000)).toBeNull();
  expect(getToastMessage()).toBe('Dates must be between Jan 1, 1900 and Dec 31, 2100.');
  expect(services.keyValueStore.writes).toEqual([]);
});

test('a move on a full disk keeps the previous dates', async () => {
  const { actions, services, ids, getState, getToastMessage } = await loadSchedule();
  services.keyValueStore.writeError = DISK_FULL_ERROR;
  expect(await actions.moveTaskDates(ids.B, 1)).toBeNull();
  expect(getToastMessage()).toBe('Not enough storage space');
  expect(getState().records.tasks.get(ids.B).startDate).toBe('2026-06-05');
});
