import type { ImageConverter, SourceFile } from '@/services/pickers';

import { addTemporaryFile, getTemporaryFile } from './browser-file-store';

function openFileChooser(accept: string): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true, accept });
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

/** Like the device's picker, it reports dimensions only for a file that decodes as an image. */
async function toSourceFile(file: File): Promise<SourceFile> {
  const bitmap = await createImageBitmap(file).catch(() => null);
  const sourceFile = { uri: addTemporaryFile(file), name: file.name, width: bitmap?.width, height: bitmap?.height };
  bitmap?.close();
  return sourceFile;
}

/** `accept` is the attribute of a file input. */
export async function pickFiles(accept: string): Promise<SourceFile[]> {
  const files = await openFileChooser(accept);
  return Promise.all(files.map(toSourceFile));
}

/** Only Safari decodes HEIC. Other browsers reject, and the app reports the file as unreadable. */
export const browserImageConverter: ImageConverter = {
  async convertToJpeg(sourceUri) {
    const bitmap = await createImageBitmap(getTemporaryFile(sourceUri));
    const { width, height } = bitmap;
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('bitmaprenderer')?.transferFromImageBitmap(bitmap);
    return { uri: addTemporaryFile(await canvas.convertToBlob({ type: 'image/jpeg' })), width, height };
  },
};
