import { disk } from './expo-file-system';

/** `selection` holds `{ name, bytes }`. With `error`, the picker fails after it has copied the selection. */
export const documentProvider = {
  reset() {
    Object.assign(documentProvider, { selection: [], error: null });
  },
};

export async function getDocumentAsync({ multiple = false, copyToCacheDirectory = true }) {
  const files = documentProvider.selection.slice(0, multiple ? Infinity : 1);
  if (files.length === 0) return { canceled: true, assets: null };
  const assets = files.map(({ name, bytes }) => ({
    // A streamed content:// URI reads as an empty file.
    uri: copyToCacheDirectory ? disk.writeCacheFile('DocumentPicker', 'pdf', bytes) : disk.writeSharedFile(''),
    name,
    size: null,
    mimeType: 'application/pdf',
  }));
  if (documentProvider.error) throw documentProvider.error;
  return { canceled: false, assets };
}
