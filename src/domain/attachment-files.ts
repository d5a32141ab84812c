import { MAX_ATTACHMENT_BYTES } from './limits';
import type { Attachment } from './schemas';
import { normalizeLine } from './text';

export const ATTACHMENTS_DIRECTORY = 'attachments';
export const MAX_ATTACHMENT_MEGABYTES = MAX_ATTACHMENT_BYTES / 1024 ** 2;

/** A PDF's signature can start anywhere in its first 1,024 bytes. */
export const HEADER_LENGTH = 1024;
export const JPEG_END_MARKER = '\xFF\xD9';

export type StoredFormat = 'jpeg' | 'png' | 'pdf';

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
const HEVC_BRANDS = ['heic', 'heix', 'heim', 'heis', 'hevc', 'hevx'];

/** Maps each byte to one character, so that signatures can be compared as strings. */
export function toBinaryString(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes);
}

/**
 * HEIC, AVIF and MP4 all start with an `ftyp` box: its size, "ftyp", a major brand, a version and the compatible brands,
 * four bytes each. The major brand can be the generic `mif1`, so every brand is checked.
 */
function hasHevcBrand(header: string): boolean {
  if (!header.startsWith('ftyp', 4)) return false;
  const boxSize = header.charCodeAt(2) * 256 + header.charCodeAt(3);
  const brands = header.slice(8, boxSize).match(/.{4}/gs) ?? [];
  return brands.some((brand) => HEVC_BRANDS.includes(brand));
}

/** `headerBytes` are the first `HEADER_LENGTH` bytes of a file. Returns null for an unsupported format. */
export function detectFormat(headerBytes: Uint8Array): StoredFormat | 'heic' | null {
  const header = toBinaryString(headerBytes);
  if (header.startsWith('\xFF\xD8\xFF')) return 'jpeg';
  if (header.startsWith('\x89PNG\r\n\x1A\n')) return 'png';
  if (hasHevcBrand(header)) return 'heic';
  return header.includes('%PDF-') ? 'pdf' : null;
}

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
