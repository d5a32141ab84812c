import { JPEG_FILE } from './picked-files';

/** Set `selection` to the `{ name, bytes, width?, height? }` files that the user picks next. Empty is a cancellation. */
export function createFakePickers(fileStore) {
  const copyToCache = ({ bytes, ...metadata }) => ({ ...metadata, uri: fileStore.writeCacheFile(bytes) });

  const imagePicker = {
    access: 'granted',
    selection: [],
    requestAccess: async () => imagePicker.access,
    pickImages: jest.fn(async () => imagePicker.selection.map(copyToCache)),
  };
  const documentPicker = {
    selection: [],
    pickPdfs: jest.fn(async () => documentPicker.selection.map(copyToCache)),
  };
  const imageConverter = {
    output: JPEG_FILE,
    convertToJpeg: jest.fn(async () => copyToCache(imageConverter.output)),
  };
  return { imagePicker, documentPicker, imageConverter };
}
