export const SCHEMA_VERSION = 1;
export const SCHEMA_VERSION_KEY = 'schemaVersion';
export const SETTINGS_KEY = 'settings';

export type CollectionName = 'projects' | 'tasks' | 'attachments';

export function getPageKey(collectionName: CollectionName, pageIndex: number): string {
  return pageIndex === 0 ? collectionName : `${collectionName}:${pageIndex}`;
}

/** Returns null if `key` is not a page of `collectionName`. */
export function parsePageIndex(collectionName: CollectionName, key: string): number | null {
  if (key === collectionName) return 0;
  const pageIndex = Number(key.slice(collectionName.length + 1));
  return Number.isSafeInteger(pageIndex) && pageIndex > 0 && getPageKey(collectionName, pageIndex) === key
    ? pageIndex
    : null;
}

/** Returns undefined if `json` is absent or malformed. */
export function parseJson(json: string | null | undefined): unknown {
  try {
    return JSON.parse(json ?? '');
  } catch {
    return undefined;
  }
}
