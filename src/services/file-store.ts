/** Attachment files. A `localUri` is relative to the documents directory: `attachments/<id>.<extension>`. */
export interface FileStore {
  /** Returns the `localUri` of every stored file. */
  listFiles(): Promise<string[]>;
  /** Does nothing if the file does not exist. */
  deleteFile(localUri: string): Promise<void>;
  getAvailableBytes(): Promise<number>;
}
