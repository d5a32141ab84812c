import { Buffer } from 'node:buffer';

const MAX_READ_BYTES = 2 * 1024 * 1024;
const MAX_BATCH_KEY_COUNT = 999;

export const DISK_FULL_ERROR = new Error('database or disk is full (code 13 SQLITE_FULL)');

/** An in-memory AsyncStorage with Android's read limits. Set `writeError` or `readError` to make it reject. */
export function createFakeKeyValueStore(initialEntries = {}) {
  const store = {
    entries: new Map<string, string>(Object.entries(initialEntries)),
    /** The argument of each successful setMany call. */
    writes: [],
    writeError: null,
    readError: null,

    async getAllKeys() {
      if (store.readError) throw store.readError;
      return [...store.entries.keys()];
    },
    async getMany(keys) {
      if (store.readError) throw store.readError;
      if (keys.length > MAX_BATCH_KEY_COUNT) throw new Error('too many SQL variables');
      if (keys.some((key) => Buffer.byteLength(store.entries.get(key) ?? '') > MAX_READ_BYTES)) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return Object.fromEntries(keys.map((key) => [key, store.entries.get(key) ?? null]));
    },
    async setMany(values) {
      if (store.writeError) throw store.writeError;
      store.writes.push(values);
      for (const [key, value] of Object.entries(values)) store.entries.set(key, value);
    },
    async clear() {
      if (store.writeError) throw store.writeError;
      store.entries.clear();
    },
  };
  return store;
}
