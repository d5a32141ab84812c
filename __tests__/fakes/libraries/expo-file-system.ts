import { randomUUID } from 'node:crypto';
import * as fs from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { createTemporaryDirectory } from '../temporary-directory';

const CONTENT_SCHEME = 'content://';
const DOCUMENT_URI_PREFIX = `${CONTENT_SCHEME}provider/document/`;
const MEDIA_URI_PREFIX = `${CONTENT_SCHEME}media/picker/`;

/** The device behind the mock. The name of its container needs percent-encoding in a URI. */
export const disk = {
  containerPath: '',
  availableBytes: 0,
  /** If set, a copy writes this many bytes and then fails as on a full disk. */
  copyLimitBytes: null,
  openHandleCount: 0,

  reset() {
    Object.assign(disk, { availableBytes: 2 ** 32, copyLimitBytes: null, openHandleCount: 0 });
    disk.containerPath = join(createTemporaryDirectory(), 'App Data');
    for (const name of ['Documents', 'Caches', 'OtherApp']) fs.mkdirSync(disk.getPath(name), { recursive: true });
  },
  getPath: (...segments) => join(disk.containerPath, ...segments),
  moveContainer() {
    const nextPath = join(createTemporaryDirectory(), 'Updated App Data');
    fs.renameSync(disk.containerPath, nextPath);
    disk.containerPath = nextPath;
  },
  /** Writes a file as the pickers and the image manipulator do, and returns its URI. */
  writeCacheFile(directoryName, extension, bytes) {
    const path = disk.getPath('Caches', directoryName, `${randomUUID()}.${extension}`);
    fs.mkdirSync(dirname(path), { recursive: true });
    fs.writeFileSync(path, bytes);
    return pathToFileURL(path).href;
  },
  /** Returns the content:// URI of a new file that another app owns. */
  writeSharedFile(bytes, isDocument = true) {
    const name = randomUUID();
    fs.writeFileSync(disk.getPath('OtherApp', name), bytes);
    return (isDocument ? DOCUMENT_URI_PREFIX : MEDIA_URI_PREFIX) + name;
  },
  listFiles(directoryName) {
    const entries = fs.readdirSync(disk.getPath(directoryName), { recursive: true, withFileTypes: true });
    return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
  },
};

export const FileMode = { ReadOnly: 'r' };

class Entry {
  constructor(base, ...segments) {
    const baseUri = base.uri ?? base;
    this.contentUri = baseUri.startsWith(CONTENT_SCHEME) ? baseUri : null;
    this.path = this.contentUri
      ? disk.getPath('OtherApp', basename(baseUri))
      : join(fileURLToPath(baseUri), ...segments);
  }

  get name() {
    return basename(this.path);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  delete() {
    if (!this.exists) throw new Error('Unable to delete file or directory: path does not exist');
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  get uri() {
    return pathToFileURL(this.path).href;
  }

  get size() {
    return this.exists ? fs.statSync(this.path).size : null;
  }

  /** Like the library, it needs the target's directory, refuses to overwrite and writes straight to the target. */
  async copy(target) {
    const bytes = fs.readFileSync(this.path);
    fs.writeFileSync(target.path, bytes.subarray(0, disk.copyLimitBytes ?? bytes.length), { flag: 'wx' });
    if (disk.copyLimitBytes !== null) throw new Error('write failed: ENOSPC (No space left on device)');
  }

  async text() {
    return fs.readFileSync(this.path, 'utf8');
  }

  write(content) {
    fs.writeFileSync(this.path, content);
  }

  open() {
    if (this.contentUri?.startsWith(MEDIA_URI_PREFIX)) throw new Error('File handle is not supported');
    const bytes = fs.readFileSync(this.path);
    disk.openHandleCount += 1;
    const handle = {
      offset: 0,
      readBytes: (length) => Uint8Array.from(bytes.subarray(handle.offset, handle.offset + length)),
      close: () => (disk.openHandleCount -= 1),
    };
    return handle;
  }
}

export class Directory extends Entry {
  get uri() {
    return `${pathToFileURL(this.path).href}/`;
  }

  create({ idempotent = false } = {}) {
    if (!(idempotent && this.exists)) fs.mkdirSync(this.path);
  }

  list() {
    return fs.readdirSync(this.path).map((name) => new File(this, name));
  }
}

export const Paths = {
  get document() {
    return new Directory(pathToFileURL(disk.getPath('Documents')).href);
  },
  get cache() {
    return new Directory(pathToFileURL(disk.getPath('Caches')).href);
  },
  get availableDiskSpace() {
    return disk.availableBytes;
  },
};
