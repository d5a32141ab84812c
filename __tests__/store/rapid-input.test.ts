import { createEntries, createPlan } from '../support/plans';
import { captureWarnings, createServicesWith } from '../support/storage';
import { loadStore, readStoredRecords, readStoredTask } from '../support/store';

const plan = createPlan([{ title: 'Design' }, { title: 'Order' }]);
const taskId = plan.ids.Design;

const loadPlan = () => loadStore(createServicesWith(createEntries([plan])));
const callConcurrently = (callCount, action) => Promise.all(Array.from({ length: callCount }, () => action()));

test('twenty status taps make twenty steps', async () => {
  const { actions, services } = await loadPlan();
  await callConcurrently(20, () => actions.cycleTaskStatus(taskId));
  expect(services.keyValueStore.writes).toHaveLength(20);
  expect(readStoredTask(services, 'Design').status).toBe('completed');
});

test('concurrent edits of two tasks on one page are both stored', async () => {
  const { actions, services } = await loadPlan();
  await Promise.all(plan.tasks.map((task) => actions.updateTask(task.id, { memo: task.title })));
  expect(readStoredRecords(services, 'tasks').map((task) => task.memo)).toEqual(['Design', 'Order']);
});

test('concurrently added tasks keep their order', async () => {
  const { actions } = await loadPlan();
  const newTask = { projectId: plan.project.id, parentId: null, title: 'New' };
  const tasks = await callConcurrently(3, () => actions.addTask(newTask));
  expect(tasks.map((task) => task.sortIndex)).toEqual([30, 40, 50]);
});

test.each([
  ['deleteTask', taskId],
  ['deleteProject', plan.project.id],
])('a double call of %s writes once', async (actionName, id) => {
  const { actions, services } = await loadPlan();
  await callConcurrently(2, () => actions[actionName](id));
  expect(services.keyValueStore.writes).toHaveLength(1);
});

test('an edit that is queued behind a deletion does not restore the task', async () => {
  const { actions, services } = await loadPlan();
  await Promise.all([actions.deleteTask(taskId), actions.updateTask(taskId, { memo: 'Late' })]);
  expect(readStoredTask(services, 'Design')).toBeUndefined();
});

test('a commit that is queued behind deleteAllData does not restore old records', async () => {
  const { actions, services } = await loadPlan();
  await Promise.all([actions.deleteAllData(), actions.createProject({ name: 'Garden' })]);
  expect(readStoredRecords(services, 'projects')).toMatchObject([{ name: 'Garden' }]);
});

describe('Undo', () => {
  async function loadAndReorder() {
    const appStore = await loadPlan();
    await appStore.actions.reorderTask(taskId, 1);
    return { ...appStore, undo: appStore.getState().toast.actions.at(-1).run };
  }

  test('acts once on a double tap', async () => {
    const { services, undo } = await loadAndReorder();
    await callConcurrently(2, undo);
    expect(services.keyValueStore.writes).toHaveLength(2);
    expect(readStoredTask(services, 'Design').sortIndex).toBe(10);
  });

  test('does not revert a status tap that was queued before it', async () => {
    const { actions, services, undo } = await loadAndReorder();
    await Promise.all([actions.cycleTaskStatus(taskId), undo()]);
    expect(readStoredTask(services, 'Design').status).toBe('inProgress');
  });

  test('is not offered after a change that was queued behind the reorder', async () => {
    const { actions, getState } = await loadPlan();
    await Promise.all([actions.reorderTask(taskId, 1), actions.cycleTaskStatus(taskId)]);
    expect(getState().toast).toBeNull();
  });
});

describe('an import that outlives its store', () => {
  captureWarnings();

  test('does not overwrite what the next store has written', async () => {
    const { actions, services } = await loadPlan();
    services.documentPicker.pickPdfs = async () => {
      actions.unload();
      await (await loadStore(services)).actions.updateProject(plan.project.id, { name: 'Renamed' });
      return [{ uri: 'file:///a.pdf' }];
    };

    await actions.importAttachments({ taskId, kind: 'pdf' });

    expect(readStoredRecords(services, 'projects')).toMatchObject([{ name: 'Renamed' }]);
    expect(await services.fileStore.listFiles()).toEqual([]);
  });
});
