import { ATTACHMENTS_DIRECTORY } from '@/domain/attachment-files';
import type { FileStore } from '@/services/file-store';

/** Picked and converted files by object URL. It stands in for the cache directory. */
const temporaryFiles = new Map<string, Blob>();
const objectUrlsByLocalUri = new Map<string, string>();

export function addTemporaryFile(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  temporaryFiles.set(uri, blob);
  return uri;
}

export function getTemporaryFile(uri: string): Blob {
  const blob = temporaryFiles.get(uri);
  if (!blob) throw new Error(`No temporary file has the URI ${uri}`);
  return blob;
}

async function openDirectory(): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle(ATTACHMENTS_DIRECTORY, { create: true });
}

function getEntryName(localUri: string): string {
  return localUri.slice(`${ATTACHMENTS_DIRECTORY}/`.length);
}

async function listFiles(): Promise<string[]> {
  const localUris = [];
  for await (const name of (await openDirectory()).keys()) localUris.push(`${ATTACHMENTS_DIRECTORY}/${name}`);
  return localUris;
}

function ignoreNotFound(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

/** Keeps attachments in the origin private file system, so they survive a reload. */
export const browserFileStore: FileStore = {
  listFiles,
  async resolveUri(localUri) {
    const directory = await openDirectory();
    const handle = await directory.getFileHandle(getEntryName(localUri)).catch(ignoreNotFound);
    if (!handle) return null;
    const file = await handle.getFile();
    const objectUrl = objectUrlsByLocalUri.get(localUri) ?? URL.createObjectURL(file);
    objectUrlsByLocalUri.set(localUri, objectUrl);
    return objectUrl;
  },
  async copyFile(sourceUri, localUri) {
    const directory = await openDirectory();
    const handle = await directory.getFileHandle(getEntryName(localUri), { create: true });
    await getTemporaryFile(sourceUri)
      .stream()
      .pipeTo(await handle.createWritable());
    return (await handle.getFile()).size;
  },
  async deleteFile(localUri) {
    const directory = await openDirectory();
    await directory.removeEntry(getEntryName(localUri)).catch(ignoreNotFound);
  },
  async getAvailableBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  async getSourceSize(sourceUri) {
    return temporaryFiles.get(sourceUri)?.size ?? null;
  },
  async readSourceBytes(sourceUri, offset, length) {
    const slice = getTemporaryFile(sourceUri).slice(offset, offset + length);
    return new Uint8Array(await slice.arrayBuffer());
  },
  async deleteTemporaryFiles() {
    for (const uri of temporaryFiles.keys()) URL.revokeObjectURL(uri);
    temporaryFiles.clear();
  },
};
