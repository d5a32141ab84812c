/** It has no type or size, because the values that pickers report are missing or wrong on some devices. */
export interface SourceFile {
  uri: string;
  name?: string | null;
  /** In pixels, after EXIF rotation. Zero or negative if the picker could not decode the image. */
  width?: number;
  height?: number;
}

export type PhotoAccess = 'granted' | 'limited' | 'denied';

export interface ImagePicker {
  /** Shows the system prompt if the user has not answered it yet. */
  requestAccess(): Promise<PhotoAccess>;
  /**
   * Resolves with the files in picked order, possibly more than `maxCount`. If the user cancels, it resolves with none,
   * or with the selection of the previous pick if that was for the same `taskId` and the system interrupted it.
   */
  pickImages(taskId: string, maxCount: number): Promise<SourceFile[]>;
}

export interface DocumentPicker {
  /** Resolves with no files if the user cancels. */
  pickPdfs(): Promise<SourceFile[]>;
}

export interface ImageConverter {
  /** Writes a temporary JPEG of the same resolution. Rejects if `sourceUri` cannot be decoded. */
  convertToJpeg(sourceUri: string): Promise<SourceFile>;
}
