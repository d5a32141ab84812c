import { flattenTree } from '@/domain/task-tree';

// Every later release must load this data. Never edit the fixture: a new format gets a new one.
import fixture from '../fixtures/storage-format-1.json';
import { createServicesWith } from '../support/storage';
import { loadStore } from '../support/store';

const listFixtureRecords = (collectionName) =>
  Object.keys(fixture).flatMap((key) => (key.split(':')[0] === collectionName ? fixture[key] : []));
const LOCAL_URIS = listFixtureRecords('attachments').map((attachment) => attachment.localUri);

const loadFixture = () => loadStore(createServicesWith(fixture, LOCAL_URIS));

test.each(['projects', 'tasks', 'attachments'])('the %s of format 1 load with every field', async (collectionName) => {
  const { records } = (await loadFixture()).getState();
  expect([...records[collectionName].values()]).toEqual(listFixtureRecords(collectionName));
});

test('the settings of format 1 load with every field', async () => {
  expect((await loadFixture()).getState().settings).toMatchObject(fixture.settings);
});

test('tasks from several pages form one ordered tree', async () => {
  const { records } = (await loadFixture()).getState();
  const nodes = flattenTree(records.treesByProjectId.get(fixture.projects[0].id));
  expect(nodes.map((node) => node.task.title)).toEqual(['Design', 'Measure', 'Sketch', 'Order']);
});

test('loading format 1 skips nothing and keeps every file', async () => {
  const { services, getState } = await loadFixture();
  expect(getState().skippedCount).toBe(0);
  expect(await services.fileStore.listFiles()).toEqual(LOCAL_URIS);
});
