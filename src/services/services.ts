import type { ComponentType } from 'react';

import type { DeviceLocale } from '@/domain/settings';

import type { FileStore } from './file-store';
import type { KeyValueStore } from './key-value-store';
import type { PdfViewerProps } from './pdf-viewer';
import type { DocumentPicker, ImageConverter, ImagePicker } from './pickers';

/** `light` marks a status change or a drop, `selection` a snapped day, `success` and `error` the result of Save. */
export type HapticFeedback = 'light' | 'selection' | 'success' | 'error';

/** Everything that touches the device. Each entry point passes its own implementation to App. */
export interface Services {
  keyValueStore: KeyValueStore;
  /** Holds the unsaved edits of a task while the app is in the background. */
  draftStore: KeyValueStore;
  fileStore: FileStore;
  imagePicker: ImagePicker;
  documentPicker: DocumentPicker;
  imageConverter: ImageConverter;
  PdfViewer: ComponentType<PdfViewerProps>;
  haptics: { play(feedback: HapticFeedback): void };
  deviceLocale: DeviceLocale;
  appVersion: string;
  generateId(): string;
  /** Opens the app's page in the system settings. */
  openSystemSettings(): Promise<void>;
  hideSplashScreen(): void;
}
