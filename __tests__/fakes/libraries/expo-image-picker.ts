import { Platform } from 'react-native';

import { disk } from './expo-file-system';

/**
 * `selection` holds `{ name?, bytes, width?, height? }`. A file with `untypedProvider`, which is "document" or "media",
 * comes from a provider that reports no type. With `pendingError`, the files of `pendingSelection` cannot be read.
 */
export const photoLibrary = {
  reset() {
    Object.assign(photoLibrary, { accessPrivileges: 'all', selection: [], pendingSelection: [], pendingError: null });
  },
};

function toAsset({ name = null, bytes, width = 0, height = 0, untypedProvider }, quality) {
  // Android hands such a file over without copying it, and without metadata.
  if (untypedProvider) {
    const uri = disk.writeSharedFile(bytes, untypedProvider === 'document');
    return { type: null, uri, width: 0, height: 0, fileName: null };
  }
  if (quality !== 1) throw new Error('The mock does not recompress, which the library does below quality 1');
  // Android names a HEIC copy ".jpeg".
  const uri = disk.writeCacheFile('ImagePicker', 'jpeg', bytes);
  return { type: 'image', uri, fileName: name, width, height, mimeType: 'image/jpeg' };
}

function toResult(files, quality) {
  if (files.length === 0) return { canceled: true, assets: null };
  return { canceled: false, assets: files.map((file) => toAsset(file, quality)) };
}

export async function requestMediaLibraryPermissionsAsync() {
  const { accessPrivileges } = photoLibrary;
  const granted = accessPrivileges !== 'none';
  return { granted, status: granted ? 'granted' : 'denied', canAskAgain: granted, accessPrivileges };
}

/** The iOS picker stops the user at `selectionLimit`. On Android the library drops the files above it afterwards. */
export const launchImageLibraryAsync = jest.fn(async ({ allowsMultipleSelection, selectionLimit, quality }) => {
  const maxCount = allowsMultipleSelection ? selectionLimit || Infinity : 1;
  return toResult(photoLibrary.selection.slice(0, maxCount), quality);
});

/** Android only. Reading the result clears it. */
export async function getPendingResultAsync() {
  const files = photoLibrary.pendingSelection.splice(0);
  if (Platform.OS !== 'android' || files.length === 0) return null;
  if (photoLibrary.pendingError) throw photoLibrary.pendingError;
  return toResult(files, 1);
}
