import { createAppStore } from '@/store/create-app-store';

import { DISK_FULL_ERROR } from '../fakes/key-value-store';
import { createFakeServices } from '../fakes/services';
import { createEntries, createPlan } from '../support/plans';
import { captureWarnings, createPdfRecord, createServicesWith } from '../support/storage';
import { loadStore, readStoredRecords } from '../support/store';

const plan = createPlan([{ title: 'Design', subtasks: [{ title: 'Sketch' }] }]);
const attachment = createPdfRecord(plan.ids.Sketch);
const ENTRIES = createEntries([plan], { attachments: [attachment], settings: { language: 'ja', ganttScale: 'week' } });
const UNREFERENCED_URI = 'attachments/unreferenced.pdf';

const loadPlan = () => loadStore(createServicesWith(ENTRIES, [attachment.localUri]));

captureWarnings();

describe.each([
  ['removeAttachment', 'the attachment', attachment.id],
  ['deleteTask', 'the subtask', plan.ids.Sketch],
  ['deleteTask', 'the parent task', plan.ids.Design],
  ['deleteProject', 'the project', plan.project.id],
  ['deleteAllData', 'everything', undefined],
])('%s of %s', (actionName, _target, id) => {
  test('deletes the file', async () => {
    const { actions, services } = await loadPlan();
    await actions[actionName](id);
    expect(await services.fileStore.listFiles()).toEqual([]);
  });

  test('keeps the file and the record if the write fails', async () => {
    const { actions, services, getState } = await loadPlan();
    services.keyValueStore.writeError = DISK_FULL_ERROR;
    await actions[actionName](id);
    expect(await services.fileStore.listFiles()).toEqual([attachment.localUri]);
    expect(getState().records.attachments.size).toBe(1);
  });

  test('succeeds if the file cannot be deleted, and the next launch deletes it', async () => {
    const { actions, services } = await loadPlan();
    jest.spyOn(services.fileStore, 'deleteFile').mockRejectedValueOnce(new Error('EBUSY'));
    expect(await actions[actionName](id)).toBeTruthy();
    expect(await services.fileStore.listFiles()).toEqual([attachment.localUri]);

    await loadStore(services);

    expect(await services.fileStore.listFiles()).toEqual([]);
  });
});

test('removeAttachment keeps the other records and files of the task', async () => {
  const otherAttachment = createPdfRecord(plan.ids.Sketch);
  const entries = createEntries([plan], { attachments: [attachment, otherAttachment] });
  const { actions, services } = await loadStore(
    createServicesWith(entries, [attachment.localUri, otherAttachment.localUri]),
  );
  await actions.removeAttachment(attachment.id);
  expect(readStoredRecords(services, 'attachments')).toEqual([otherAttachment]);
  expect(await services.fileStore.listFiles()).toEqual([otherAttachment.localUri]);
});

describe('a launch', () => {
  test('deletes the copies that an interrupted import left in the cache', async () => {
    const services = createFakeServices();
    services.fileStore.writeCacheFile('%PDF-1.7');
    await loadStore(services);
    expect(services.fileStore.listCacheFiles()).toEqual([]);
  });

  test('deletes unreferenced files before the app is ready', async () => {
    const services = createServicesWith(ENTRIES, [attachment.localUri, UNREFERENCED_URI]);
    const { store, actions } = createAppStore(services);
    let urisWhenReady;
    store.subscribe(() => (urisWhenReady = [...services.fileStore.files.keys()]));
    await actions.load();
    expect(urisWhenReady).toEqual([attachment.localUri]);
  });

  test('without schemaVersion opens the records and deletes no file', async () => {
    const values = { projects: ENTRIES.projects, tasks: ENTRIES.tasks };
    const { services, getState } = await loadStore(createServicesWith(values, [UNREFERENCED_URI]));
    expect(getState().records.tasks.size).toBe(2);
    expect(await services.fileStore.listFiles()).toEqual([UNREFERENCED_URI]);
  });

  test('succeeds if the files cannot be listed', async () => {
    const services = createServicesWith(ENTRIES);
    jest.spyOn(services.fileStore, 'listFiles').mockRejectedValue(new Error('EACCES'));
    expect((await loadStore(services)).getState().loadStatus).toBe('ready');
  });
});

test("deleteAllData deletes the pickers' copies in the cache", async () => {
  const { actions, services } = await loadStore();
  services.fileStore.writeCacheFile('%PDF-1.7');
  await actions.deleteAllData();
  expect(services.fileStore.listCacheFiles()).toEqual([]);
});

describe('the settings after deleteAllData', () => {
  test('are the defaults, except for the language', async () => {
    const { actions, services } = await loadPlan();
    await actions.deleteAllData();
    const { settings } = (await loadStore(services)).getState();
    expect(settings).toMatchObject({ language: 'ja', ganttScale: 'day', expandedTaskIds: [] });
  });

  test('keep the language on screen if it cannot be stored', async () => {
    const { actions, services, getState } = await loadPlan();
    jest.spyOn(services.keyValueStore, 'setMany').mockRejectedValue(DISK_FULL_ERROR);
    expect(await actions.deleteAllData()).toBe(true);
    expect(getState().settings.language).toBe('ja');
  });
});
