/**
 * Attachment files. A `localUri` is relative to the documents directory: `attachments/<id>.<extension>`.
 * A `sourceUri` is absolute and comes from a picker or from the image converter.
 */
export interface FileStore {
  /** Returns the `localUri` of every stored file. */
  listFiles(): Promise<string[]>;
  /** Returns the absolute URI that a viewer can open, or null if the file does not exist. */
  resolveUri(localUri: string): Promise<string | null>;
  /** Resolves with the size of the copy in bytes. A failure can leave a partial file at `localUri`. */
  copyFile(sourceUri: string, localUri: string): Promise<number>;
  /** Does nothing if the file does not exist. */
  deleteFile(localUri: string): Promise<void>;
  getAvailableBytes(): Promise<number>;

  /** Returns the size in bytes, or null if the file does not exist or cannot be read. */
  getSourceSize(sourceUri: string): Promise<number | null>;
  /** Returns fewer than `length` bytes at the end of the file. */
  readSourceBytes(sourceUri: string, offset: number, length: number): Promise<Uint8Array>;
  /** Deletes every copy that a picker or the image converter made, and never a file that another app owns. */
  deleteTemporaryFiles(): Promise<void>;
}
