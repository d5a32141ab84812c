import { JPEG_FILE, PNG_FILE } from '../picked-files';
import { disk } from './expo-file-system';

/** `retainedCount` is the number of native objects that hold a bitmap. */
export const codec = {
  reset() {
    Object.assign(codec, { retainedCount: 0, decodeError: null, encodeError: null });
  },
};

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

function createSharedObject(methods) {
  codec.retainedCount += 1;
  return { ...methods, release: () => (codec.retainedCount -= 1) };
}

async function saveAsync({ format }) {
  if (codec.encodeError) throw codec.encodeError;
  const { bytes, width, height } = format === SaveFormat.JPEG ? JPEG_FILE : PNG_FILE;
  return { uri: disk.writeCacheFile('ImageManipulator', format, bytes), width, height };
}

async function renderAsync() {
  if (codec.decodeError) throw codec.decodeError;
  return createSharedObject({ saveAsync });
}

export const ImageManipulator = { manipulate: () => createSharedObject({ renderAsync }) };
