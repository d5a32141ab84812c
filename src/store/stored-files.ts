import type { Records } from '@/domain/records';
import type { FileStore } from '@/services/file-store';

/** Never rejects: a file that remains is unreferenced, so the next launch deletes it. */
export async function deleteFiles(fileStore: FileStore, localUris: readonly string[]): Promise<void> {
  for (const localUri of localUris) {
    await fileStore.deleteFile(localUri).catch((error) => console.warn(`Deleting ${localUri} failed:`, error));
  }
}

export async function deleteUnreferencedFiles(fileStore: FileStore, records: Records): Promise<void> {
  const referencedUris = new Set([...records.attachments.values()].map((attachment) => attachment.localUri));
  try {
    const storedUris = await fileStore.listFiles();
    await deleteFiles(
      fileStore,
      storedUris.filter((localUri) => !referencedUris.has(localUri)),
    );
  } catch (error) {
    console.warn('Listing the attachment files failed:', error);
  }
}

/** Deletes the copies that pickers leave in the cache. Never rejects, because the system also clears the cache. */
export async function deleteTemporaryFiles(fileStore: FileStore): Promise<void> {
  await fileStore.deleteTemporaryFiles().catch((error) => console.warn('Deleting temporary files failed:', error));
}
