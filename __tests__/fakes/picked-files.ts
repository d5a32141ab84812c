import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

function readFixture(name, dimensions = {}) {
  return { name, bytes: readFileSync(join(__dirname, '..', 'fixtures', name)), ...dimensions };
}

/** Returns the `ftyp` box that starts a HEIC, AVIF or MP4 file. */
export function createFileTypeBox(majorBrand, ...compatibleBrands) {
  const content = `ftyp${majorBrand}\0\0\0\0${compatibleBrands.join('')}`;
  return Buffer.concat([Buffer.from([0, 0, 0, 4 + content.length]), Buffer.from(content)]);
}

export const PNG_FILE = readFixture('north-wall.png', { width: 640, height: 480 });
export const JPEG_FILE = readFixture('sink.jpg', { width: 600, height: 800 });
/** It has three pages. */
export const PDF_FILE = readFixture('permit.pdf');
export const LOCKED_PDF_FILE = readFixture('locked.pdf');
export const DAMAGED_PDF_FILE = { name: 'truncated.pdf', bytes: PDF_FILE.bytes.subarray(0, 40) };
export const DAMAGED_PNG_FILE = { name: 'truncated.png', bytes: PNG_FILE.bytes.subarray(0, 12) };
export const HEIC_FILE = { name: 'IMG_0042.HEIC', bytes: createFileTypeBox('heic', 'mif1', 'heic') };
export const GIF_FILE = { name: 'animation.gif', bytes: Buffer.from('GIF89a') };

/** Pads `file` with zero bytes. */
export function resizeFile(file, sizeBytes) {
  return { ...file, bytes: Buffer.concat([file.bytes], sizeBytes) };
}
