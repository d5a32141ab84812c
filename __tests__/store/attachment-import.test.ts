import { Buffer } from 'node:buffer';

import { MAX_ATTACHMENT_BYTES } from '@/domain/limits';
import { getTaskAttachments } from '@/domain/records';
import { en } from '@/i18n/en';

import { DISK_FULL_ERROR } from '../fakes/key-value-store';
import { GIF_FILE, HEIC_FILE, JPEG_FILE, PDF_FILE, PNG_FILE, resizeFile } from '../fakes/picked-files';
import { loadAttachmentStore } from '../support/attachment-store';
import { loadStore, readStoredRecords } from '../support/store';

let app;
let fileStore;

beforeEach(async () => {
  app = await loadAttachmentStore();
  fileStore = app.services.fileStore;
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

function silenceWarnings() {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
}

function createNumberedImages(count) {
  return Array.from({ length: count }, (_, index) => ({ ...PNG_FILE, name: `${index + 1}.png` }));
}

async function expectNothingStored() {
  expect(readStoredRecords(app.services, 'attachments')).toEqual([]);
  expect(await fileStore.listFiles()).toEqual([]);
  expect(fileStore.listCacheFiles()).toEqual([]);
}

describe('an accepted selection', () => {
  test('is copied to the documents directory under a generated name', async () => {
    await app.importImages(PNG_FILE);

    const [attachment] = readStoredRecords(app.services, 'attachments');
    expect(attachment).toMatchObject({
      kind: 'image',
      fileName: 'north-wall.png',
      localUri: `attachments/${attachment.id}.png`,
      mimeType: 'image/png',
      sizeBytes: PNG_FILE.bytes.length,
      width: 640,
      height: 480,
    });
    expect(fileStore.readFile(attachment.localUri)).toEqual(PNG_FILE.bytes);
  });

  test('leaves no temporary copy', async () => {
    await app.importImages(PNG_FILE, HEIC_FILE);

    expect(app.listAttachments()).toHaveLength(2);
    expect(fileStore.listCacheFiles()).toEqual([]);
  });

  test('is one write', async () => {
    await app.importImages(PNG_FILE, JPEG_FILE);

    expect(app.services.keyValueStore.writes).toHaveLength(1);
  });

  test('takes its type from the bytes', async () => {
    await app.importPdfs({ ...PNG_FILE, name: 'scan.pdf' });

    expect(app.listAttachments()).toMatchObject([{ kind: 'image', mimeType: 'image/png', fileName: 'scan.png' }]);
  });

  test('stores a HEIC as a JPEG and measures the JPEG', async () => {
    await app.importImages(resizeFile(HEIC_FILE, MAX_ATTACHMENT_BYTES + 1));

    expect(app.listAttachments()).toMatchObject([
      { fileName: 'IMG_0042.jpg', mimeType: 'image/jpeg', sizeBytes: JPEG_FILE.bytes.length, width: 600, height: 800 },
    ]);
  });

  test('can hold a file of exactly 25 MB', async () => {
    await app.importPdfs(resizeFile(PDF_FILE, MAX_ATTACHMENT_BYTES));

    expect(app.listAttachments()).toMatchObject([{ sizeBytes: MAX_ATTACHMENT_BYTES }]);
  });

  test('reports its progress from the opening of the picker to the end', async () => {
    const activeImports = new Set();
    app.store.subscribe((state) => activeImports.add(state.activeImport));
    await app.importImages(PNG_FILE, JPEG_FILE);

    const { taskId } = app;
    expect([...activeImports]).toEqual([
      { taskId, progress: 'picking' },
      { taskId, progress: { completedCount: 0, totalCount: 2 } },
      { taskId, progress: { completedCount: 1, totalCount: 2 } },
      null,
    ]);
  });

  test('keeps its order after a restart, whatever the stored order and the clock', async () => {
    const images = createNumberedImages(5);
    jest.useFakeTimers({ now: new Date('2026-05-02') });
    await app.importImages(...images.slice(0, 3));
    jest.setSystemTime(new Date('2026-05-01'));
    await app.importImages(...images.slice(3));
    const reversedRecords = readStoredRecords(app.services, 'attachments').reverse();
    app.services.keyValueStore.entries.set('attachments', JSON.stringify(reversedRecords));

    const { records } = (await loadStore(app.services)).getState();

    const fileNames = getTaskAttachments(records, app.taskId).map((attachment) => attachment.fileName);
    expect(fileNames).toEqual(['1.png', '2.png', '3.png', '4.png', '5.png']);
  });
});

describe('a refused selection', () => {
  test.each([
    ['tooLarge', resizeFile(JPEG_FILE, MAX_ATTACHMENT_BYTES + 1)],
    ['unsupportedType', GIF_FILE],
    ['empty', { name: 'empty.png', bytes: Buffer.alloc(0) }],
  ])('stores nothing if its last file is %s', async (reason, file) => {
    expect(await app.importImages(PNG_FILE, file)).toMatchObject({ reason, fileName: file.name });
    await expectNothingStored();
  });

  test('names the 21st file', async () => {
    expect(await app.importImages(...createNumberedImages(22))).toMatchObject({
      reason: 'tooMany',
      fileName: '21.png',
    });
    await expectNothingStored();
  });

  test('opens no picker for a task with 20 attachments', async () => {
    await app.importImages(...createNumberedImages(20));

    expect(await app.importPdfs(PDF_FILE)).toMatchObject({ reason: 'tooMany', fileName: null });
    expect(app.services.documentPicker.pickPdfs).not.toHaveBeenCalled();
  });

  test('is too large if the conversion makes it so', async () => {
    const bytes = Buffer.concat([resizeFile(JPEG_FILE, MAX_ATTACHMENT_BYTES).bytes, JPEG_FILE.bytes.subarray(-2)]);
    app.services.imageConverter.output = { bytes };

    expect(await app.importImages(HEIC_FILE)).toMatchObject({ reason: 'tooLargeAsJpeg', fileName: 'IMG_0042.HEIC' });
    await expectNothingStored();
  });

  test('is unreadable if the converted JPEG is truncated', async () => {
    silenceWarnings();
    app.services.imageConverter.output = { bytes: JPEG_FILE.bytes.subarray(0, 500) };

    expect(await app.importImages(HEIC_FILE)).toMatchObject({ reason: 'unreadable', fileName: 'IMG_0042.HEIC' });
    await expectNothingStored();
  });

  test('is unreadable if the picked file no longer exists', async () => {
    jest.spyOn(fileStore, 'getSourceSize').mockResolvedValue(null);

    expect(await app.importPdfs(PDF_FILE)).toMatchObject({ reason: 'unreadable', fileName: 'permit.pdf' });
  });

  test('is unreadable if the copy is shorter than its source', async () => {
    silenceWarnings();
    jest.spyOn(fileStore, 'copyFile').mockImplementation(async (_sourceUri, localUri) => {
      fileStore.writeFile(localUri, '');
      return 0;
    });

    expect(await app.importPdfs(PDF_FILE)).toMatchObject({ reason: 'unreadable' });
    await expectNothingStored();
  });

  test('is not copied if too little space would remain', async () => {
    fileStore.availableBytes = PDF_FILE.bytes.length;

    expect(await app.importPdfs(PDF_FILE)).toMatchObject({ reason: 'diskFull', fileName: 'permit.pdf' });
    await expectNothingStored();
  });

  test('leaves no file if its records cannot be written', async () => {
    app.services.keyValueStore.writeError = DISK_FULL_ERROR;
    await app.importImages(PNG_FILE, JPEG_FILE);

    expect(app.getState().toast.message(en)).toBe('Not enough storage space');
    await expectNothingStored();
  });
});

test('a cancellation writes and shows nothing', async () => {
  expect(await app.importImages()).toBeNull();
  expect(app.services.keyValueStore.writes).toEqual([]);
  expect(app.getState().toast).toBeNull();
});

test('a second import opens no picker while the first is running', async () => {
  await Promise.all([app.importImages(PNG_FILE), app.importPdfs(PDF_FILE)]);

  expect(app.services.documentPicker.pickPdfs).not.toHaveBeenCalled();
  expect(app.getState().toast.message(en)).toBe(en.attachments.importInProgress);
  expect(app.listAttachments()).toMatchObject([{ fileName: 'north-wall.png' }]);
});

describe.each([
  ['deleting the task', () => app.actions.deleteTask(app.taskId)],
  ['deleting the project', () => app.actions.deleteProject(app.plan.project.id)],
  ['"Delete all data"', () => app.actions.deleteAllData()],
])('%s during an import', (_description, deleteRecords) => {
  test('leaves no file if it happens between two copies', async () => {
    const { copyFile } = fileStore;
    jest
      .spyOn(fileStore, 'copyFile')
      .mockImplementationOnce(copyFile)
      .mockImplementationOnce((...uris) => deleteRecords().then(() => copyFile(...uris)));

    expect(await app.importImages(PNG_FILE, JPEG_FILE, PNG_FILE)).toBeNull();
    await expectNothingStored();
  });

  test('leaves no file if it is queued just before the commit', async () => {
    const { copyFile } = fileStore;
    const { keyValueStore } = app.services;
    const { setMany, clear } = keyValueStore;
    const waitForMacrotask = () => new Promise((resolve) => setTimeout(resolve));
    jest.spyOn(keyValueStore, 'setMany').mockImplementation((values) => waitForMacrotask().then(() => setMany(values)));
    jest.spyOn(keyValueStore, 'clear').mockImplementation(() => waitForMacrotask().then(clear));
    jest.spyOn(fileStore, 'copyFile').mockImplementation((...uris) => {
      void deleteRecords();
      return copyFile(...uris);
    });

    await app.importImages(PNG_FILE);

    expect(app.getState().toast.message(en)).toBe(en.errors.recordNotFound);
    await expectNothingStored();
  });
});
