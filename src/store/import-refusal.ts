import type { FileStore } from '@/services/file-store';
import { isDiskFullError } from '@/storage/disk-space';

type RefusalReason =
  'tooLarge' | 'tooLargeAsJpeg' | 'tooMany' | 'unsupportedType' | 'empty' | 'unreadable' | 'diskFull';

/** Stops an import. `fileName` is null if the cause arose before the picker returned a file. */
export class ImportRefusal extends Error {
  readonly reason: RefusalReason;
  readonly fileName: string | null;

  constructor(reason: RefusalReason, fileName: string | null) {
    super(`Import refused: ${reason}`);
    this.name = 'ImportRefusal';
    this.reason = reason;
    this.fileName = fileName;
  }
}

/** Classifies any error of an import, and logs those that the refusal does not explain. */
export async function toRefusal(error: unknown, fileName: string | null, fileStore: FileStore): Promise<ImportRefusal> {
  if (error instanceof ImportRefusal) return error;
  if (await isDiskFullError(error, fileStore)) return new ImportRefusal('diskFull', fileName);
  console.warn('Import failed:', error);
  return new ImportRefusal('unreadable', fileName);
}
