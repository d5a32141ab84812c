import type { FileStore } from '@/services/file-store';

/** With less free space than this, a write is considered to have failed because the disk is full. */
export const MIN_AVAILABLE_BYTES = 10 * 1024 * 1024;

const DISK_FULL_MESSAGE = /disk is full|SQLITE_FULL|ENOSPC|No space left/i;

/** Native errors have no code, and iOS localizes their text, so the free space is checked as well. */
export async function isDiskFullError(error: unknown, fileStore: FileStore): Promise<boolean> {
  if (DISK_FULL_MESSAGE.test(String(error))) return true;
  const availableBytes = await fileStore.getAvailableBytes().catch(() => Infinity);
  return availableBytes < MIN_AVAILABLE_BYTES;
}
