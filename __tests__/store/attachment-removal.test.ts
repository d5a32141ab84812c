import { DISK_FULL_ERROR } from '../fakes/key-value-store';
import { JPEG_FILE, PNG_FILE } from '../fakes/picked-files';
import { loadAttachmentStore } from '../support/attachment-store';
import { loadStore, readStoredRecords } from '../support/store';

let app;
let fileStore;

beforeEach(async () => {
  app = await loadAttachmentStore();
  fileStore = app.services.fileStore;
  await app.importImages(PNG_FILE, JPEG_FILE);
});

afterEach(() => jest.restoreAllMocks());

test('removing an attachment deletes only its record and file', async () => {
  const [removed, kept] = app.listAttachments();
  await app.actions.removeAttachment(removed.id);

  expect(readStoredRecords(app.services, 'attachments')).toEqual([kept]);
  expect(await fileStore.listFiles()).toEqual([kept.localUri]);
});

test.each([
  ['task', () => app.actions.deleteTask(app.taskId)],
  ['parent task', () => app.actions.deleteTask(app.plan.ids.Design)],
  ['project', () => app.actions.deleteProject(app.plan.project.id)],
])('deleting the %s deletes the files', async (_description, deleteRecord) => {
  await deleteRecord();

  expect(await fileStore.listFiles()).toEqual([]);
});

test('a removal that cannot be written keeps the file', async () => {
  app.services.keyValueStore.writeError = DISK_FULL_ERROR;
  await app.actions.removeAttachment(app.listAttachments()[0].id);

  expect(app.listAttachments()).toHaveLength(2);
  expect(await fileStore.listFiles()).toHaveLength(2);
});

test('the next launch deletes a file that could not be deleted', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(fileStore, 'deleteFile').mockRejectedValueOnce(new Error('File is busy'));
  const [removed, kept] = app.listAttachments();
  await app.actions.removeAttachment(removed.id);
  expect(app.listAttachments()).toEqual([kept]);
  expect(await fileStore.listFiles()).toHaveLength(2);

  await loadStore(app.services);

  expect(await fileStore.listFiles()).toEqual([kept.localUri]);
});
