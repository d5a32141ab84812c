import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { ATTACHMENTS_DIRECTORY } from '@/domain/attachment-files';
import type { FileStore } from '@/services/file-store';

/** The subdirectories of the cache where the two pickers and the image manipulator write. Each recreates its own. */
const TEMPORARY_DIRECTORIES = ['ImagePicker', 'DocumentPicker', 'ImageManipulator'];

async function prepareAttachmentsDirectory(): Promise<void> {
  const directory = new Directory(Paths.document, ATTACHMENTS_DIRECTORY);
  directory.create({ idempotent: true });
  // iCloud backs up the documents directory by default. The library prepends "file://" itself.
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(directory.uri.replace('file://', ''));
}

/** `delete` throws if the entry does not exist. */
export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const nativeFileStore: FileStore = {
  async listFiles() {
    const directory = new Directory(Paths.document, ATTACHMENTS_DIRECTORY);
    return directory.exists ? directory.list().map((entry) => `${ATTACHMENTS_DIRECTORY}/${entry.name}`) : [];
  },
  async resolveUri(localUri) {
    const file = new File(Paths.document, localUri);
    return file.exists ? file.uri : null;
  },
  async copyFile(sourceUri, localUri) {
    await prepareAttachmentsDirectory();
    const target = new File(Paths.document, localUri);
    await new File(sourceUri).copy(target);
    return target.size;
  },
  async deleteFile(localUri) {
    deleteIfExists(new File(Paths.document, localUri));
  },
  async getAvailableBytes() {
    return Paths.availableDiskSpace;
  },
  async getSourceSize(sourceUri) {
    const file = new File(sourceUri);
    return file.exists ? file.size : null;
  },
  async readSourceBytes(sourceUri, offset, length) {
    // It throws for a content:// URI, unless that belongs to a document provider.
    const handle = new File(sourceUri).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      // Awaited because the call is asynchronous from SDK 58.
      return await handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
  async deleteTemporaryFiles() {
    for (const name of TEMPORARY_DIRECTORIES) deleteIfExists(new Directory(Paths.cache, name));
  },
};
