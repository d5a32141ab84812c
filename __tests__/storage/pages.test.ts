import { Buffer } from 'node:buffer';

import { createEntries, createPlan } from '../support/plans';
import {
  createPdfRecord,
  createServicesWith,
  FULL_JAPANESE_MEMO,
  listLoadedTitles,
  listOversizedKeys,
  MAX_PAGE_BYTES,
  readValue,
} from '../support/storage';
import { loadStore, loadStoreWithPlans, readStoredRecords } from '../support/store';

const plan = createPlan([{ title: 'A' }, { title: 'B' }, { title: 'C' }]);
const [taskA, taskB, taskC] = plan.tasks;
const newTask = { projectId: plan.project.id, parentId: null, title: 'New' };

const loadPages = (pages) => loadStore(createServicesWith({ projects: [plan.project], ...pages }));
const readTitles = (services, key) => readValue(services, key).map((task) => task.title);
const listWrittenKeys = ({ keyValueStore }) => keyValueStore.writes.map((values) => Object.keys(values).sort());
const createNumberedTasks = (count, fields = {}) =>
  Array.from({ length: count }, (_, index) => ({ title: `Task ${index}`, ...fields }));

describe('reading', () => {
  test('writes nothing', async () => {
    const { services } = await loadPages({ tasks: [taskA] });
    expect(services.keyValueStore.writes).toEqual([]);
  });

  test('finds pages across gaps, without a first page', async () => {
    expect(listLoadedTitles(await loadPages({ 'tasks:10': [taskB], 'tasks:2': [taskA] }))).toEqual(['A', 'B']);
  });

  test.each(['tasks:0', 'tasks:01', 'tasks:-1', 'tasks:1.5', 'tasks:x', 'tasks1'])(
    'ignores the key %s',
    async (key) => {
      expect(listLoadedTitles(await loadPages({ [key]: [taskA] }))).toEqual([]);
    },
  );

  test('accepts a page above 64 KiB', async () => {
    const tasks = plan.tasks.map((task) => ({ ...task, memo: FULL_JAPANESE_MEMO }));
    expect(listLoadedTitles(await loadPages({ tasks }))).toEqual(['A', 'B', 'C']);
  });

  test('reads more pages than one SQL statement can name', async () => {
    const { tasks } = createPlan(createNumberedTasks(1200), { id: plan.project.id });
    const pages = Object.fromEntries(tasks.map((task, index) => [`tasks:${index + 1}`, [task]]));
    expect(listLoadedTitles(await loadPages(pages))).toHaveLength(1200);
  });
});

describe('writing', () => {
  test('starts each collection under its own name, with schemaVersion', async () => {
    const { actions, services } = await loadStore(createServicesWith({}));
    await actions.createProject({ name: 'Garden' });
    expect(listWrittenKeys(services)).toEqual([['projects', 'schemaVersion']]);
    expect(readValue(services, 'projects')).toMatchObject([{ name: 'Garden' }]);
    expect(readValue(services, 'schemaVersion')).toBe(1);
  });

  test('keeps 70 full Japanese memos readable, in pages of 64 KiB or less', async () => {
    const { actions, services } = await loadPages({});
    for (const fields of createNumberedTasks(70)) {
      const task = await actions.addTask({ ...newTask, ...fields });
      await actions.updateTask(task.id, { memo: FULL_JAPANESE_MEMO });
    }

    const { records } = (await loadStore(services)).getState();
    expect([...records.tasks.values()].filter((task) => task.memo === FULL_JAPANESE_MEMO)).toHaveLength(70);
    expect(listOversizedKeys(services.keyValueStore.entries)).toEqual([]);
  });

  test('leaves an edited record on its page', async () => {
    const { actions, services } = await loadPages({ tasks: [taskA, taskB], 'tasks:1': [taskC] });
    await actions.updateTask(taskA.id, { memo: FULL_JAPANESE_MEMO });
    expect(readTitles(services, 'tasks')).toEqual(['A', 'B']);
    expect(listWrittenKeys(services)).toEqual([['projects', 'schemaVersion', 'tasks']]);
  });

  test('splits a page that an edit takes above 64 KiB, in one transaction', async () => {
    const tasks = [taskA, taskB].map((task) => ({ ...task, memo: FULL_JAPANESE_MEMO }));
    const { actions, services } = await loadPages({ tasks: [...tasks, taskC] });

    await actions.updateTask(taskC.id, { memo: FULL_JAPANESE_MEMO });

    expect(services.keyValueStore.writes).toHaveLength(1);
    expect(listOversizedKeys(services.keyValueStore.entries)).toEqual([]);
    expect(readStoredRecords(services, 'tasks').map((task) => task.title)).toEqual(['A', 'B', 'C']);
  });

  test('gives a value above 64 KiB a page of its own', async () => {
    const largeValue = { ...taskA, unknownField: 'x'.repeat(MAX_PAGE_BYTES) };
    const { actions, services } = await loadPages({ tasks: [taskB, largeValue, taskC] });
    await actions.cycleTaskStatus(taskB.id);
    expect(listOversizedKeys(services.keyValueStore.entries).map((key) => readValue(services, key))).toEqual([
      [largeValue],
    ]);
  });

  test('stores an emptied page as an empty array', async () => {
    const { actions, services } = await loadPages({ tasks: [taskA], 'tasks:1': [taskB] });
    await actions.deleteTask(taskB.id);
    expect(services.keyValueStore.entries.get('tasks:1')).toBe('[]');
  });

  test('puts a new record on an emptied page', async () => {
    const { actions, services } = await loadPages({ tasks: [], 'tasks:1': [taskA] });
    await actions.addTask(newTask);
    expect(readTitles(services, 'tasks')).toEqual(['New']);
  });

  test('numbers a new page after the highest one', async () => {
    const { actions, services } = await loadPages({ 'tasks:7': [{ ...taskA, memo: FULL_JAPANESE_MEMO }] });
    await actions.addTask({ ...newTask, memo: FULL_JAPANESE_MEMO });
    expect(readTitles(services, 'tasks:8')).toEqual(['New']);
  });

  test('deletes a project with its tasks, attachments and expanded ids in one transaction', async () => {
    const largePlan = createPlan(createNumberedTasks(100, { subtasks: createNumberedTasks(3) }));
    const attachments = [createPdfRecord(largePlan.tasks[1].id)];
    const { actions, services } = await loadStore(createServicesWith(createEntries([largePlan], { attachments })));

    await actions.deleteProject(largePlan.project.id);

    expect(services.keyValueStore.writes).toHaveLength(1);
    expect(['projects', 'tasks', 'attachments'].flatMap((name) => readStoredRecords(services, name))).toEqual([]);
    expect(readValue(services, 'settings').expandedTaskIds).toEqual([]);
  });
});

test("a status tap among 10,000 tasks writes only the task's page and the project's page", async () => {
  const template = createPlan(createNumberedTasks(1000, { subtasks: createNumberedTasks(9) }));
  const { actions, services, getState } = await loadStoreWithPlans(template);
  // The copy's pages are laid out by the storage code, not by the test.
  const project = await actions.duplicateProject(template.project.id, { name: 'Copy', startDate: null });
  const { task } = getState().records.treesByProjectId.get(project.id)[500].subtasks[0];
  const [pageKey] = [...services.keyValueStore.entries].find(([, json]) => json.includes(task.id));
  services.keyValueStore.writes.length = 0;

  await actions.cycleTaskStatus(task.id);

  expect(listWrittenKeys(services)).toEqual([['projects', 'schemaVersion', pageKey]]);
  expect(Buffer.byteLength(Object.values(services.keyValueStore.writes[0]).join(''))).toBeLessThan(MAX_PAGE_BYTES);
});

describe('two records with one id', () => {
  const newerCopy = { ...taskA, title: 'Newer', updatedAt: '2026-02-01T00:00:00.000Z' };

  describe.each([
    ['on one page', { tasks: [taskA, newerCopy] }],
    ['with the newer one first', { tasks: [newerCopy], 'tasks:1': [taskA] }],
    ['with the newer one last', { tasks: [taskA], 'tasks:1': [newerCopy] }],
  ])('%s', (_layout, pages) => {
    test('load as the newer one', async () => {
      expect(listLoadedTitles(await loadPages(pages))).toEqual(['Newer']);
    });

    test('become one record after a write', async () => {
      const { actions, services } = await loadPages(pages);
      await actions.cycleTaskStatus(taskA.id);
      expect(readStoredRecords(services, 'tasks')).toMatchObject([{ title: 'Newer', status: 'inProgress' }]);
    });

    test('are both removed by a delete', async () => {
      const { actions, services } = await loadPages(pages);
      await actions.deleteTask(taskA.id);
      expect(readStoredRecords(services, 'tasks')).toEqual([]);
    });
  });
});
