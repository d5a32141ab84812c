import type { FileFormat } from './file-signatures';
import type { Attachment } from './schemas';
import { normalizeLine } from './text';

export const ATTACHMENTS_DIRECTORY = 'attachments';

/** HEIC is converted to JPEG. */
export type StoredFormat = Exclude<FileFormat, 'heic'>;

interface FormatInfo extends Pick<Attachment, 'kind' | 'mimeType'> {
  extension: string;
  extensionPattern: RegExp;
}

export const STORED_FORMATS: Record<StoredFormat, FormatInfo> = {
  jpeg: { kind: 'image', mimeType: 'image/jpeg', extension: 'jpg', extensionPattern: /\.jpe?g$/i },
  png: { kind: 'image', mimeType: 'image/png', extension: 'png', extensionPattern: /\.png$/i },
  pdf: { kind: 'pdf', mimeType: 'application/pdf', extension: 'pdf', extensionPattern: /\.pdf$/i },
};

const KNOWN_EXTENSION = /\.(jpe?g|png|hei[cf]|pdf)$/i;

/** The name is ASCII, because the PDF library decodes its path twice on iOS. */
export function createLocalUri(attachmentId: string, format: StoredFormat): string {
  return `${ATTACHMENTS_DIRECTORY}/${attachmentId}.${STORED_FORMATS[format].extension}`;
}

/** Returns `fallbackName` if the picker reported no name. iOS reports kana and their voicing marks decomposed. */
export function normalizeFileName(pickedName: string | null | undefined, fallbackName: string): string {
  return normalizeLine(pickedName ?? '').normalize('NFC') || fallbackName;
}

/** Makes the extension agree with the stored bytes: "IMG_1.HEIC" becomes "IMG_1.jpg". */
export function correctExtension(fileName: string, format: StoredFormat): string {
  const { extension, extensionPattern } = STORED_FORMATS[format];
  return extensionPattern.test(fileName) ? fileName : `${fileName.replace(KNOWN_EXTENSION, '')}.${extension}`;
}
