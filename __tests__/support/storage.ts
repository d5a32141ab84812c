import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';

import { createMemoryFileStore } from '../fakes/memory-file-store';
import { createFakeServices } from '../fakes/services';

export const MAX_PAGE_BYTES = 64 * 1024;
/** 30,000 bytes of UTF-8, so a page holds two such memos at most. */
export const FULL_JAPANESE_MEMO = '設'.repeat(10_000);

export function createPdfRecord(taskId, fields = {}) {
  const id = randomUUID();
  return {
    id,
    taskId,
    kind: 'pdf',
    fileName: 'Quote.pdf',
    localUri: `attachments/${id}.pdf`,
    mimeType: 'application/pdf',
    sizeBytes: 1024,
    createdAt: '2026-01-01T00:00:00.000Z',
    ...fields,
  };
}

/** `values` maps each key to a value that is stored as JSON, or to a string that is stored as it is. */
export function createServicesWith(values, localUris = []) {
  const entries = Object.entries(values).map(([key, value]) => [
    key,
    typeof value === 'string' ? value : JSON.stringify(value),
  ]);
  return createFakeServices({
    entries: Object.fromEntries(entries),
    fileStore: createMemoryFileStore(localUris.map((localUri) => [localUri, 1024])),
  });
}

export function readValue({ keyValueStore }, key) {
  return JSON.parse(keyValueStore.entries.get(key));
}

export function listOversizedKeys(entries) {
  return [...entries].filter(([, json]) => Buffer.byteLength(json) > MAX_PAGE_BYTES).map(([key]) => key);
}

export function listLoadedTitles({ getState }) {
  return [...getState().records.tasks.values()].map((task) => task.title).sort();
}

export function readToastText({ getState }) {
  const { toast, dictionary } = getState();
  return toast?.message(dictionary);
}

/** Replaces console.warn for each test of the calling file or block. */
export function captureWarnings() {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
  afterEach(() => console.warn.mockRestore());
}
