import { correctExtension, createLocalUri, STORED_FORMATS, type StoredFormat } from '@/domain/attachment-files';
import type { StoredFile } from '@/domain/attachment-rules';
import { detectFormat, HEADER_LENGTH, JPEG_END_MARKER, toBinaryString } from '@/domain/file-signatures';
import { MAX_ATTACHMENT_BYTES } from '@/domain/limits';
import type { FileStore } from '@/services/file-store';
import type { SourceFile } from '@/services/pickers';
import type { Services } from '@/services/services';
import { MIN_AVAILABLE_BYTES } from '@/storage/disk-space';

import { ImportRefusal } from './import-refusal';
import { deleteFiles } from './stored-files';

export interface NamedFile extends SourceFile {
  name: string;
}

/** A source file in a format that is stored as it is. */
interface StorableFile extends NamedFile {
  format: StoredFormat;
  sizeBytes: number;
}

async function convertHeic({ fileStore, imageConverter }: Services, file: NamedFile): Promise<StorableFile> {
  const jpeg = await imageConverter.convertToJpeg(file.uri);
  const sizeBytes = (await fileStore.getSourceSize(jpeg.uri)) ?? 0;
  // Android ignores the encoder's result, so a full disk can truncate the file without an error.
  const markerOffset = Math.max(sizeBytes - JPEG_END_MARKER.length, 0);
  const lastBytes = await fileStore.readSourceBytes(jpeg.uri, markerOffset, JPEG_END_MARKER.length);
  if (toBinaryString(lastBytes) !== JPEG_END_MARKER) throw new Error(`Converted JPEG ends after ${sizeBytes} bytes`);
  if (sizeBytes > MAX_ATTACHMENT_BYTES) throw new ImportRefusal('tooLargeAsJpeg', file.name);
  return { ...jpeg, name: file.name, format: 'jpeg', sizeBytes };
}

async function toStorableFile(services: Services, file: NamedFile): Promise<StorableFile> {
  const sizeBytes = await services.fileStore.getSourceSize(file.uri);
  if (sizeBytes === null) throw new ImportRefusal('unreadable', file.name);
  if (sizeBytes === 0) throw new ImportRefusal('empty', file.name);
  const format = detectFormat(await services.fileStore.readSourceBytes(file.uri, 0, HEADER_LENGTH));
  if (format === null) throw new ImportRefusal('unsupportedType', file.name);
  return format === 'heic' ? convertHeic(services, file) : { ...file, format, sizeBytes };
}

async function copyAndVerify(fileStore: FileStore, file: StorableFile, localUri: string): Promise<void> {
  try {
    const copiedBytes = await fileStore.copyFile(file.uri, localUri);
    if (copiedBytes !== file.sizeBytes) throw new Error(`Copied ${copiedBytes} of ${file.sizeBytes} bytes`);
  } catch (error) {
    await deleteFiles(fileStore, [localUri]);
    throw error;
  }
}

function getDimensions({ width = 0, height = 0 }: SourceFile): Pick<StoredFile, 'width' | 'height'> {
  return width > 0 && height > 0 ? { width, height } : {};
}

/** Checks one picked file and copies it to the documents directory. If it rejects, that directory is unchanged. */
export async function importFile(services: Services, pickedFile: NamedFile): Promise<StoredFile> {
  const file = await toStorableFile(services, pickedFile);
  if (file.sizeBytes > MAX_ATTACHMENT_BYTES) throw new ImportRefusal('tooLarge', file.name);
  const availableBytes = await services.fileStore.getAvailableBytes();
  if (availableBytes < file.sizeBytes + MIN_AVAILABLE_BYTES) throw new ImportRefusal('diskFull', file.name);

  const id = services.generateId();
  const localUri = createLocalUri(id, file.format);
  await copyAndVerify(services.fileStore, file, localUri);

  const { kind, mimeType } = STORED_FORMATS[file.format];
  const fileName = correctExtension(file.name, file.format);
  return { id, kind, fileName, localUri, mimeType, sizeBytes: file.sizeBytes, ...getDimensions(file) };
}
