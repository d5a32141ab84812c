import type { DeviceLocale } from '@/domain/settings';

import type { FileStore } from './file-store';
import type { KeyValueStore } from './key-value-store';

/** `light` marks a status change or a drop, `selection` a snapped day, `success` and `error` the result of Save. */
export type HapticFeedback = 'light' | 'selection' | 'success' | 'error';

/** Everything that touches the device. Each entry point passes its own implementation to App. */
export interface Services {
  keyValueStore: KeyValueStore;
  fileStore: FileStore;
  haptics: { play(feedback: HapticFeedback): void };
  deviceLocale: DeviceLocale;
  generateId(): string;
  hideSplashScreen(): void;
}
