const PDF_SIGNATURE = new TextEncoder().encode('%PDF-1.7');
const SOURCE_SIZE_BYTES = 2048;

/** A file store without a disk, for store tests. `files` maps each localUri to its size. Every source file is a PDF. */
export function createMemoryFileStore(initialFiles = []) {
  const files = new Map(initialFiles);
  return {
    files,
    listFiles: async () => [...files.keys()],
    async copyFile(_sourceUri, localUri) {
      files.set(localUri, SOURCE_SIZE_BYTES);
      return SOURCE_SIZE_BYTES;
    },
    async deleteFile(localUri) {
      files.delete(localUri);
    },
    getAvailableBytes: async () => Infinity,
    getSourceSize: async () => SOURCE_SIZE_BYTES,
    readSourceBytes: async () => PDF_SIGNATURE,
    deleteTemporaryFiles: async () => {},
  };
}
