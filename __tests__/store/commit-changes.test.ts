import { Mutex } from 'async-mutex';

import { createPageTables } from '@/storage/commit';
import { commitChanges } from '@/store/commit-changes';

import { DISK_FULL_ERROR } from '../fakes/key-value-store';
import { createEntries, createPlan } from '../support/plans';
import { captureWarnings, createPdfRecord, createServicesWith, readToastText, readValue } from '../support/storage';
import { loadStore, readStoredTask } from '../support/store';

const NOW = '2026-05-01T09:00:00.000Z';
const plan = createPlan([{ title: 'Design', subtasks: [{ title: 'Sketch' }] }, { title: 'Order' }]);
const otherPlan = createPlan([{ title: 'Dig' }], { name: 'Garden' });
const [design, sketch, order] = plan.tasks;
const attachment = createPdfRecord(order.id);

const loadPlans = () =>
  loadStore(createServicesWith(createEntries([plan, otherPlan], { attachments: [attachment] }), [attachment.localUri]));

captureWarnings();

describe('a failed write', () => {
  test.each([
    ['SQLITE_FULL', DISK_FULL_ERROR, Infinity, 'Not enough storage space'],
    ['localized text and no free space', new Error('空き領域がありません'), 0, 'Not enough storage space'],
    ['another cause', new Error('disk I/O error'), Infinity, 'The change could not be saved. Please try again.'],
  ])('with %s keeps the previous state and shows the cause', async (_cause, error, availableBytes, expectedText) => {
    const appStore = await loadPlans();
    const { records } = appStore.getState();
    appStore.services.keyValueStore.writeError = error;
    appStore.services.fileStore.getAvailableBytes = async () => availableBytes;

    expect(await appStore.actions.cycleTaskStatus(order.id)).toBeNull();

    expect(appStore.getState().records).toBe(records);
    expect(readToastText(appStore)).toBe(expectedText);
  });

  test('is not carried into the next write of its page', async () => {
    const { actions, services } = await loadPlans();
    services.keyValueStore.writeError = DISK_FULL_ERROR;
    await actions.cycleTaskStatus(order.id);
    services.keyValueStore.writeError = null;

    await actions.cycleTaskStatus(sketch.id);

    expect(readStoredTask(services, 'Order')).toEqual(order);
  });
});

test('the store changes only after the write', async () => {
  const { actions, services, getState } = await loadPlans();
  let statusDuringWrite;
  services.keyValueStore.setMany = async () => {
    statusDuringWrite = getState().records.tasks.get(order.id).status;
  };
  await actions.cycleTaskStatus(order.id);
  expect([statusDuringWrite, getState().records.tasks.get(order.id).status]).toEqual(['notStarted', 'inProgress']);
});

test.each([
  ['a task that fails its schema', { tasks: { put: [{ ...order, title: '' }] } }],
  ['a third level', { tasks: { put: [{ ...order, parentId: sketch.id }] } }],
  ['a parent with subtasks as a subtask', { tasks: { put: [{ ...design, parentId: order.id }] } }],
  ['a parent in another project', { tasks: { put: [{ ...order, parentId: otherPlan.ids.Dig }] } }],
  ['a parent removed without its subtasks', { tasks: { removeIds: [design.id] } }],
  ['a task removed without its attachments', { tasks: { removeIds: [order.id] } }],
  ['a project removed without its tasks', { projects: { removeIds: [plan.project.id] } }],
  ['an attachment without a task', { attachments: { put: [createPdfRecord(plan.project.id)] } }],
  ['one task twice', { tasks: { put: [order, order] } }],
  ['a task that is both put and removed', { tasks: { put: [sketch], removeIds: [sketch.id] } }],
])('a change set with %s is rejected', async (_description, changes) => {
  const appStore = await loadPlans();
  const { services, store } = appStore;
  const context = { services, store, storageLock: new Mutex(), pageTables: createPageTables() };

  await commitChanges(context, () => changes);

  expect(services.keyValueStore.writes).toEqual([]);
  expect(readToastText(appStore)).toBe('That change is not possible. Nothing was saved.');
});

test('an edit that puts the end before the stored start shows the date error', async () => {
  const appStore = await loadPlans();
  await appStore.actions.updateTask(order.id, { startDate: '2026-05-10' });
  await appStore.actions.updateTask(order.id, { endDate: '2026-05-08' });
  expect(readToastText(appStore)).toBe('End date must be on or after start date.');
});

describe('updatedAt', () => {
  beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));
  afterEach(() => jest.useRealTimers());

  const listUpdatedProjects = (services) =>
    readValue(services, 'projects').flatMap((project) => (project.updatedAt === NOW ? project.name : []));

  test('is set on a changed task', async () => {
    const { actions, services } = await loadPlans();
    await actions.cycleTaskStatus(order.id);
    expect(readStoredTask(services, 'Order')).toEqual({ ...order, status: 'inProgress', updatedAt: NOW });
  });

  test.each([
    ['cycleTaskStatus', order.id],
    ['deleteTask', sketch.id],
    ['removeAttachment', attachment.id],
  ])('is set on the project by %s', async (actionName, id) => {
    const { actions, services } = await loadPlans();
    await actions[actionName](id);
    expect(listUpdatedProjects(services)).toEqual([plan.project.name]);
  });

  test('is not changed by collapsing a row', async () => {
    const { actions, services } = await loadPlans();
    await actions.toggleTaskExpanded(design.id);
    expect(listUpdatedProjects(services)).toEqual([]);
  });
});

test("a deleted task's id leaves expandedTaskIds", async () => {
  const { actions, services } = await loadPlans();
  await actions.deleteTask(design.id);
  expect(readValue(services, 'settings').expandedTaskIds).toEqual([]);
});
