import { Buffer } from 'node:buffer';

import { correctExtension, normalizeFileName } from '@/domain/attachment-files';
import { detectFormat, HEADER_LENGTH } from '@/domain/file-signatures';

import { createFileTypeBox, GIF_FILE, JPEG_FILE, PDF_FILE, PNG_FILE } from '../fakes/picked-files';

test.each([
  ['a JPEG', JPEG_FILE.bytes, 'jpeg'],
  ['a PNG', PNG_FILE.bytes, 'png'],
  ['a PDF', PDF_FILE.bytes, 'pdf'],
  ['a PDF after 1,000 other bytes', Buffer.concat([Buffer.alloc(1000), PDF_FILE.bytes]), 'pdf'],
  ['a PDF after 1,024 other bytes', Buffer.concat([Buffer.alloc(1024), PDF_FILE.bytes]), null],
  ['a HEIC', createFileTypeBox('heic', 'mif1'), 'heic'],
  ['a 10-bit HEIC', createFileTypeBox('heix', 'mif1'), 'heic'],
  ['a HEIC with the generic major brand', createFileTypeBox('mif1', 'mif1', 'heic'), 'heic'],
  ['an AVIF', createFileTypeBox('avif', 'mif1', 'miaf'), null],
  ['an MP4', createFileTypeBox('mp42', 'isom'), null],
  ['a WebP', Buffer.from('RIFF\0\0\0\0WEBPVP8 '), null],
  ['a GIF', GIF_FILE.bytes, null],
  ['one byte', Buffer.from([0xff]), null],
])('detectFormat classifies %s', (_description, bytes, expectedFormat) => {
  expect(detectFormat(bytes.subarray(0, HEADER_LENGTH))).toBe(expectedFormat);
});

test.each([
  ['IMG_1.HEIC', 'jpeg', 'IMG_1.jpg'],
  ['photo.JPEG', 'jpeg', 'photo.JPEG'],
  ['scan.pdf', 'png', 'scan.png'],
  ['Plan v1.2', 'pdf', 'Plan v1.2.pdf'],
])('correctExtension names %s with %s bytes %s', (fileName, format, expectedName) => {
  expect(correctExtension(fileName, format)).toBe(expectedName);
});

test.each([null, undefined, '', ' \n'])('normalizeFileName replaces %j with the fallback', (pickedName) => {
  expect(normalizeFileName(pickedName, 'image-1')).toBe('image-1');
});

test('normalizeFileName composes decomposed kana', () => {
  expect(normalizeFileName('カ\u3099ス.pdf', 'pdf-1')).toBe('\u30ACス.pdf');
});
