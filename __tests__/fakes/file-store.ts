import { randomUUID } from 'node:crypto';
import * as fs from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { createTemporaryDirectory } from './temporary-directory';

function listEntries(path) {
  return fs.existsSync(path) ? fs.readdirSync(path) : [];
}

function writeFile(path, bytes) {
  fs.mkdirSync(dirname(path), { recursive: true });
  fs.writeFileSync(path, bytes);
}

/**
 * A FileStore on a real directory, created at the first write, with `Documents` and `Caches` in it. It uses the
 * synchronous API, because fake timers do not wait for real I/O.
 */
export function createFakeFileStore() {
  let containerPath = null;
  const hasPath = (...segments) => containerPath !== null && fs.existsSync(join(containerPath, ...segments));
  const getPath = (...segments) => join((containerPath ??= createTemporaryDirectory()), ...segments);

  const store = {
    availableBytes: Infinity,

    async listFiles() {
      if (!hasPath('Documents')) return [];
      return listEntries(getPath('Documents', 'attachments')).map((name) => `attachments/${name}`);
    },
    async resolveUri(localUri) {
      return hasPath('Documents', localUri) ? pathToFileURL(getPath('Documents', localUri)).href : null;
    },
    async copyFile(sourceUri, localUri) {
      const bytes = fs.readFileSync(fileURLToPath(sourceUri));
      store.writeFile(localUri, bytes);
      return bytes.length;
    },
    async deleteFile(localUri) {
      if (hasPath('Documents', localUri)) fs.rmSync(getPath('Documents', localUri));
    },
    async getAvailableBytes() {
      return store.availableBytes;
    },
    async getSourceSize(sourceUri) {
      return fs.statSync(fileURLToPath(sourceUri), { throwIfNoEntry: false })?.size ?? null;
    },
    async readSourceBytes(sourceUri, offset, length) {
      return fs.readFileSync(fileURLToPath(sourceUri)).subarray(offset, offset + length);
    },
    async deleteTemporaryFiles() {
      if (hasPath('Caches')) store.clearCache();
    },

    // The rest is for tests.
    writeFile: (localUri, bytes) => writeFile(getPath('Documents', localUri), bytes),
    readFile: (localUri) => fs.readFileSync(getPath('Documents', localUri)),
    /** Returns the new file's URI. */
    writeCacheFile(bytes) {
      const path = getPath('Caches', randomUUID());
      writeFile(path, bytes);
      return pathToFileURL(path).href;
    },
    listCacheFiles: () => listEntries(getPath('Caches')),
    clearCache: () => fs.rmSync(getPath('Caches'), { recursive: true, force: true }),
    /** Changes the absolute path of every file, as an app update can on iOS. */
    moveContainer() {
      const nextPath = join(createTemporaryDirectory(), 'container');
      fs.renameSync(getPath(), nextPath);
      containerPath = nextPath;
    },
  };
  return store;
}
