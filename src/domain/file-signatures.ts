export type FileFormat = 'jpeg' | 'png' | 'heic' | 'pdf';

/** A PDF's signature can start anywhere in its first 1,024 bytes. */
export const HEADER_LENGTH = 1024;
export const JPEG_END_MARKER = '\xFF\xD9';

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
export function detectFormat(headerBytes: Uint8Array): FileFormat | null {
  const header = toBinaryString(headerBytes);
  if (header.startsWith('\xFF\xD8\xFF')) return 'jpeg';
  if (header.startsWith('\x89PNG\r\n\x1A\n')) return 'png';
  if (hasHevcBrand(header)) return 'heic';
  return header.includes('%PDF-') ? 'pdf' : null;
}
