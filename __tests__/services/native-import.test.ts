import { writeFileSync } from 'node:fs';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { nativeDocumentPicker } from '@/services/native/document-picker';
import { nativeFileStore } from '@/services/native/file-store';
import { nativeImageConverter } from '@/services/native/image-converter';
import { nativeImagePicker } from '@/services/native/image-picker';

import { documentProvider } from '../fakes/libraries/expo-document-picker';
import { disk } from '../fakes/libraries/expo-file-system';
import { codec } from '../fakes/libraries/expo-image-manipulator';
import { launchImageLibraryAsync, photoLibrary } from '../fakes/libraries/expo-image-picker';
import { HEIC_FILE, JPEG_FILE, PDF_FILE, PNG_FILE } from '../fakes/picked-files';
import { loadAttachmentStore } from '../support/attachment-store';
import { loadStore, readStoredRecords } from '../support/store';

jest.mock('expo-document-picker', () => jest.requireActual('../fakes/libraries/expo-document-picker'));
jest.mock('expo-file-system', () => jest.requireActual('../fakes/libraries/expo-file-system'));
jest.mock('expo-image-manipulator', () => jest.requireActual('../fakes/libraries/expo-image-manipulator'));
jest.mock('expo-image-picker', () => jest.requireActual('../fakes/libraries/expo-image-picker'));
jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn(async () => {}) } }));

const IS_IOS = Platform.OS === 'ios';
const OTHER_TASK_ID = '00000000-0000-4000-8000-000000000001';

let app;

beforeEach(async () => {
  jest.clearAllMocks();
  for (const mockState of [disk, photoLibrary, documentProvider, codec]) mockState.reset();
  app = await loadAttachmentStore({
    fileStore: nativeFileStore,
    imagePicker: nativeImagePicker,
    documentPicker: nativeDocumentPicker,
    imageConverter: nativeImageConverter,
  });
});

function importImages(...files) {
  photoLibrary.selection = files;
  return app.startImport('image');
}

function importPdfs(...files) {
  documentProvider.selection = files;
  return app.startImport('pdf');
}

function listFileNames() {
  return app.listAttachments().map((attachment) => attachment.fileName);
}

/** Calls `action` and discards the warnings that it logs. */
async function runSilently(action) {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  return action().finally(() => warn.mockRestore());
}

describe('the file store', () => {
  test('lists no files before the first import', async () => {
    expect(await nativeFileStore.listFiles()).toEqual([]);
  });

  test('lists files by the localUri of their records', async () => {
    await importPdfs(PDF_FILE);

    expect(await nativeFileStore.listFiles()).toEqual([app.listAttachments()[0].localUri]);
  });

  test('resolves a missing file to null', async () => {
    expect(await nativeFileStore.resolveUri('attachments/missing.pdf')).toBeNull();
  });

  test('ignores the deletion of a missing file', async () => {
    await expect(nativeFileStore.deleteFile('attachments/missing.pdf')).resolves.toBeUndefined();
  });

  test('finds a file after the documents directory has moved', async () => {
    await importPdfs(PDF_FILE);
    const [{ localUri }] = app.listAttachments();
    disk.moveContainer();
    await loadStore(app.services);

    expect(await nativeFileStore.resolveUri(localUri)).toMatch(`/Updated%20App%20Data/Documents/${localUri}`);
  });

  test('excludes the attachments from iCloud on iOS only, by an encoded path without a scheme', async () => {
    await importPdfs(PDF_FILE);

    const expectedCalls = IS_IOS ? [[encodeURI(disk.getPath('Documents', 'attachments/'))]] : [];
    expect(BlobUtil.ios.excludeFromBackupKey.mock.calls).toEqual(expectedCalls);
  });

  test('closes every file that it reads', async () => {
    await importImages(PNG_FILE, HEIC_FILE);

    expect(disk.openHandleCount).toBe(0);
  });

  test('deletes the temporary copies and no other cache file', async () => {
    writeFileSync(disk.getPath('Caches', 'unrelated.db'), '');
    await importImages(PNG_FILE, HEIC_FILE);
    await importPdfs(PDF_FILE);

    expect(disk.listFiles('Caches')).toEqual(['unrelated.db']);
  });

  test('reports the free space, so a full disk is refused', async () => {
    disk.availableBytes = 0;

    expect(await importPdfs(PDF_FILE)).toMatchObject({ reason: 'diskFull' });
  });

  test('keeps no partial file if the disk fills during a copy', async () => {
    disk.copyLimitBytes = 100;

    expect(await importPdfs(PDF_FILE)).toMatchObject({ reason: 'diskFull', fileName: 'permit.pdf' });
    expect(disk.listFiles('Documents')).toEqual([]);
  });
});

describe('the image picker', () => {
  test.each([
    ['all', 'granted'],
    ['limited', 'limited'],
    ['none', 'denied'],
  ])('reports the privileges "%s" as %s', async (accessPrivileges, expectedAccess) => {
    photoLibrary.accessPrivileges = accessPrivileges;

    expect(await nativeImagePicker.requestAccess()).toBe(expectedAccess);
  });

  test('returns no files if the user cancels', async () => {
    expect(await nativeImagePicker.pickImages(app.taskId, 20)).toEqual([]);
  });

  test('asks for the files in picked order', async () => {
    await importImages(JPEG_FILE, PNG_FILE);

    expect(launchImageLibraryAsync).toHaveBeenCalledWith(expect.objectContaining({ orderedSelection: true }));
    expect(listFileNames()).toEqual(['sink.jpg', 'north-wall.png']);
  });

  test('limits the selection on iOS, and on Android returns the excess so that it is refused', async () => {
    photoLibrary.selection = [PNG_FILE, PNG_FILE, PNG_FILE];

    expect(await nativeImagePicker.pickImages(app.taskId, 2)).toHaveLength(IS_IOS ? 2 : 3);
  });

  test('attaches an image that has no name, size or dimensions', async () => {
    await importImages({ bytes: PNG_FILE.bytes, width: -1, height: -1 });

    const [attachment] = app.listAttachments();
    expect(attachment).toMatchObject({ fileName: 'image-1.png', sizeBytes: PNG_FILE.bytes.length });
    expect(attachment).not.toHaveProperty('width');
  });

  test("attaches a document provider's file that has no type, and leaves the original", async () => {
    await importImages({ bytes: JPEG_FILE.bytes, untypedProvider: 'document' });

    expect(listFileNames()).toEqual(['image-1.jpg']);
    expect(disk.listFiles('OtherApp')).toHaveLength(1);
  });

  test("refuses another provider's file that has no type, because it cannot be opened", async () => {
    const refusal = await runSilently(() => importImages({ bytes: JPEG_FILE.bytes, untypedProvider: 'media' }));

    expect(refusal).toMatchObject({ reason: 'unreadable', fileName: 'image-1' });
  });
});

describe('the selection of an interrupted pick', () => {
  /** Opens the picker and never returns, as when Android destroys the app. */
  function startInterruptedPick(taskId) {
    return new Promise((resolve) => {
      launchImageLibraryAsync.mockImplementationOnce(() => new Promise(() => resolve()));
      void nativeImagePicker.pickImages(taskId, 20);
    });
  }

  function pickAndCancel(taskId) {
    photoLibrary.selection = [];
    return nativeImagePicker.pickImages(taskId, 20);
  }

  beforeEach(async () => {
    await startInterruptedPick(app.taskId);
    photoLibrary.pendingSelection = [PNG_FILE];
  });

  test('is attached on Android if the next pick is for the same task and is cancelled', async () => {
    const { actions } = await loadStore(app.services);
    await actions.importAttachments({ taskId: app.taskId, kind: 'image' });

    const fileNames = readStoredRecords(app.services, 'attachments').map((attachment) => attachment.fileName);
    expect(fileNames).toEqual(IS_IOS ? [] : ['north-wall.png']);
  });

  test('does not reach another task', async () => {
    expect(await pickAndCancel(OTHER_TASK_ID)).toEqual([]);
  });

  test('does not reach another task whose own pick was also interrupted', async () => {
    await startInterruptedPick(OTHER_TASK_ID);

    expect(await pickAndCancel(OTHER_TASK_ID)).toEqual([]);
  });

  test('is discarded once the user has picked again', async () => {
    await importImages(JPEG_FILE);

    expect(await pickAndCancel(app.taskId)).toEqual([]);
  });

  test('does not prevent a new pick if its files can no longer be read', async () => {
    photoLibrary.pendingError = new Error('Permission Denial');
    photoLibrary.selection = [JPEG_FILE];

    expect(await nativeImagePicker.pickImages(OTHER_TASK_ID, 20)).toMatchObject([{ name: 'sink.jpg' }]);
  });
});

describe('the document picker', () => {
  test('returns no files if the user cancels', async () => {
    expect(await nativeDocumentPicker.pickPdfs()).toEqual([]);
  });

  test('attaches several PDFs of unreported size', async () => {
    await importPdfs(PDF_FILE, PDF_FILE);

    const sizeBytes = PDF_FILE.bytes.length;
    expect(app.listAttachments()).toMatchObject([{ sizeBytes }, { sizeBytes }]);
  });

  test('keeps a Japanese name with spaces and % out of the path', async () => {
    await importPdfs({ ...PDF_FILE, name: '見積書 10%引き %20.pdf' });

    const [{ id, fileName, localUri }] = app.listAttachments();
    expect(fileName).toBe('見積書 10%引き %20.pdf');
    expect(await nativeFileStore.resolveUri(localUri)).toMatch(`/attachments/${id}.pdf`);
  });

  test('leaves no copy if it fails partway', async () => {
    documentProvider.error = new Error('Failed to read the selected document.');

    expect(await runSilently(() => importPdfs(PDF_FILE))).toMatchObject({ reason: 'unreadable', fileName: null });
    expect(disk.listFiles('Caches')).toEqual([]);
  });
});

describe('the image converter', () => {
  test('converts HEIC bytes under a .jpeg name', async () => {
    await importImages({ ...HEIC_FILE, name: 'IMG_0042.jpeg' });

    expect(app.listAttachments()).toMatchObject([
      { mimeType: 'image/jpeg', sizeBytes: JPEG_FILE.bytes.length, width: 600, height: 800 },
    ]);
  });

  test('releases its bitmaps', async () => {
    await importImages(HEIC_FILE, HEIC_FILE);

    expect(codec.retainedCount).toBe(0);
  });

  test.each(['decodeError', 'encodeError'])('refuses the file and releases its bitmaps after a %s', async (field) => {
    codec[field] = new Error('Codec failed');

    const refusal = await runSilently(() => importImages(HEIC_FILE));

    expect(refusal).toMatchObject({ reason: 'unreadable', fileName: 'IMG_0042.HEIC' });
    expect(codec.retainedCount).toBe(0);
  });
});
