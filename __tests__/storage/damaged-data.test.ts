import { randomUUID } from 'node:crypto';

import { createPlan } from '../support/plans';
import { captureWarnings, createPdfRecord, createServicesWith, listLoadedTitles, readValue } from '../support/storage';
import { loadStore } from '../support/store';

const plan = createPlan([{ title: 'Design', subtasks: [{ title: 'Sketch' }] }]);
const [parent, subtask] = plan.tasks;
const VALID_VALUES = { schemaVersion: 1, projects: [plan.project], tasks: plan.tasks };
const PRIVATE_TITLE = 'Private title';
const UNREFERENCED_URI = 'attachments/unreferenced.pdf';
const newTask = { projectId: plan.project.id, parentId: null, title: 'New' };

const createTask = (fields) => ({ ...parent, id: randomUUID(), title: PRIVATE_TITLE, ...fields });
const loadValues = (values) => loadStore(createServicesWith({ ...VALID_VALUES, ...values }, [UNREFERENCED_URI]));

const DAMAGED_PAGES = [
  ['truncated JSON', JSON.stringify([createTask()]).slice(0, -20)],
  ['an empty string', ''],
  ['an object', JSON.stringify(createTask())],
  ['null', 'null'],
];

const DAMAGED_RECORDS = [
  ['is null', null],
  ['is a string', PRIVATE_TITLE],
  ['has an unknown status', createTask({ status: PRIVATE_TITLE })],
  ['has an impossible date', createTask({ startDate: '2026-02-30' })],
  ['ends before it starts', createTask({ startDate: '2026-05-10', endDate: '2026-05-08' })],
  ['has no project', createTask({ projectId: randomUUID() })],
  ['has a missing parent', createTask({ parentId: randomUUID() })],
  ['is its own parent', createTask({ id: plan.project.id, parentId: plan.project.id })],
  ['is at a third level', createTask({ parentId: subtask.id })],
];

captureWarnings();

describe.each([
  ...DAMAGED_PAGES.map(([damage, json]) => [`a page of ${damage}`, { 'tasks:1': json }]),
  ...DAMAGED_RECORDS.map(([damage, record]) => [`a task that ${damage}`, { tasks: [record, ...plan.tasks] }]),
])('%s', (_damage, values) => {
  test('is skipped and counted, and the valid records open', async () => {
    const appStore = await loadValues(values);
    expect(appStore.getState()).toMatchObject({ loadStatus: 'ready', skippedCount: 1 });
    expect(listLoadedTitles(appStore)).toEqual(['Design', 'Sketch']);
  });

  test('is logged without its text', async () => {
    await loadValues(values);
    expect(console.warn).toHaveBeenCalledTimes(1);
    expect(console.warn.mock.calls.join()).not.toContain(PRIVATE_TITLE);
  });

  test('prevents the deletion of unreferenced files', async () => {
    const { services } = await loadValues(values);
    expect(await services.fileStore.listFiles()).toEqual([UNREFERENCED_URI]);
  });

  test('is removed by deleteAllData, with every file', async () => {
    const { actions, services, getState } = await loadValues(values);
    await actions.deleteAllData();
    expect([...services.keyValueStore.entries.keys()]).toEqual(['schemaVersion', 'settings']);
    expect(await services.fileStore.listFiles()).toEqual([]);
    expect(getState().skippedCount).toBe(0);
  });
});

test.each(DAMAGED_PAGES)('a page of %s is not overwritten, and counts in page numbering', async (_damage, json) => {
  const { actions, services } = await loadValues({ 'tasks:1': json });
  await actions.addTask(newTask);
  expect(services.keyValueStore.entries.get('tasks:1')).toBe(json);
  expect(readValue(services, 'tasks:2')).toMatchObject([{ title: 'New' }]);
});

test.each(DAMAGED_RECORDS)('a task that %s survives rewrites of its page unchanged', async (_damage, record) => {
  const { actions, services } = await loadValues({ tasks: [parent, record, subtask] });
  await actions.cycleTaskStatus(subtask.id);
  await actions.deleteProject(plan.project.id);
  expect(readValue(services, 'tasks')).toEqual([record]);
});

test('records that depend on a skipped project are kept, and open once it is repaired', async () => {
  const attachments = [createPdfRecord(subtask.id)];
  const { actions, services, getState } = await loadValues({ projects: [{ ...plan.project, name: '' }], attachments });
  expect(getState().skippedCount).toBe(4);

  const { changes } = await actions.createProject({ name: 'Garden' });
  await actions.addTask({ ...newTask, projectId: changes.projects.put[0].id });
  services.keyValueStore.entries.set('projects', JSON.stringify([plan.project, ...changes.projects.put]));

  const repairedStore = await loadStore(services);
  expect(listLoadedTitles(repairedStore)).toEqual(['Design', 'New', 'Sketch']);
  expect([...repairedStore.getState().records.attachments.values()]).toEqual(attachments);
});

test('a subtask whose parent is in another project is skipped', async () => {
  const { project } = createPlan();
  const strayTask = createTask({ projectId: project.id, parentId: parent.id });
  const appStore = await loadValues({ projects: [plan.project, project], 'tasks:1': [strayTask] });
  expect(listLoadedTitles(appStore)).toEqual(['Design', 'Sketch']);
});

test.each(['/A/Documents/attachments/a.pdf', 'attachments/../a.pdf'])(
  'an attachment with the localUri %s is skipped',
  async (localUri) => {
    const { getState } = await loadValues({ attachments: [createPdfRecord(parent.id, { localUri })] });
    expect(getState().records.attachments.size).toBe(0);
  },
);

test('damaged settings take their defaults and skip nothing', async () => {
  const { getState } = await loadValues({ settings: '{"language":"j' });
  expect(getState()).toMatchObject({ loadStatus: 'ready', skippedCount: 0, settings: { language: 'en' } });
});

describe('a newer schemaVersion', () => {
  test('loads no record and deletes no file', async () => {
    const appStore = await loadValues({ schemaVersion: 2 });
    expect(appStore.getState().loadStatus).toBe('newerFormat');
    expect(listLoadedTitles(appStore)).toEqual([]);
    expect(await appStore.services.fileStore.listFiles()).toEqual([UNREFERENCED_URI]);
  });

  test('blocks every write', async () => {
    const { actions, services } = await loadValues({ schemaVersion: 2 });
    const storedEntries = new Map(services.keyValueStore.entries);
    expect(await actions.createProject({ name: 'Garden' })).toBeNull();
    expect(await actions.deleteAllData()).toBe(false);
    expect(services.keyValueStore.entries).toEqual(storedEntries);
  });
});

describe('a failed read', () => {
  async function loadWithReadError() {
    const services = createServicesWith(VALID_VALUES, [UNREFERENCED_URI]);
    services.keyValueStore.readError = new Error('database is locked');
    return loadStore(services);
  }

  test('is not treated as an empty store', async () => {
    const { actions, services, getState } = await loadWithReadError();
    await actions.createProject({ name: 'Garden' });
    expect(getState().loadStatus).toBe('readFailed');
    expect(services.keyValueStore.writes).toEqual([]);
    expect(await services.fileStore.listFiles()).toEqual([UNREFERENCED_URI]);
  });

  test('loads everything on a retry', async () => {
    const appStore = await loadWithReadError();
    appStore.services.keyValueStore.readError = null;
    await appStore.actions.load();
    expect(listLoadedTitles(appStore)).toEqual(['Design', 'Sketch']);
  });
});
