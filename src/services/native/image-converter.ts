import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import type { ImageConverter } from '@/services/pickers';

const JPEG_QUALITY = 0.9;

export const nativeImageConverter: ImageConverter = {
  async convertToJpeg(sourceUri) {
    const context = ImageManipulator.manipulate(sourceUri);
    let image: ImageRef | undefined;
    try {
      image = await context.renderAsync();
      const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
      return { uri, width, height };
    } finally {
      // Both hold the decoded bitmap, about 190 MB for a 48-megapixel photo.
      image?.release();
      context.release();
    }
  },
};
