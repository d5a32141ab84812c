import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { PhotoAccess } from '@/services/pickers';
import type { Services } from '@/services/services';

import { version } from '../package.json';
import { browserFileStore } from './browser-file-store';
import { browserImageConverter, pickFiles } from './browser-pickers';
import { BrowserPdfViewer } from './BrowserPdfViewer';

function parsePhotoAccess(value: string | null): PhotoAccess {
  return value === 'denied' || value === 'limited' ? value : 'granted';
}

/** Reads still work and every record write fails, with the message that SQLite gives on a device. */
export function withFullDisk(services: Services): Services {
  const { keyValueStore, fileStore } = services;
  return {
    ...services,
    keyValueStore: {
      getAllKeys: () => keyValueStore.getAllKeys(),
      getMany: (keys) => keyValueStore.getMany(keys),
      setMany: () => Promise.reject(new Error('database or disk is full')),
      clear: () => keyValueStore.clear(),
    },
    fileStore: { ...fileStore, getAvailableBytes: async () => 0 },
  };
}

/** `photosSwitch` is the URL's `photos` parameter. "Open Settings" stands for the user allowing access there. */
export function createBrowserServices(photosSwitch: string | null): Services {
  const locale = new Intl.Locale(navigator.language);
  let photoAccess = parsePhotoAccess(photosSwitch);
  return {
    keyValueStore: createAsyncStorage('nidan'),
    draftStore: createAsyncStorage('nidan-draft'),
    fileStore: browserFileStore,
    imagePicker: { requestAccess: async () => photoAccess, pickImages: () => pickFiles('image/*,.heic,.heif') },
    documentPicker: { pickPdfs: () => pickFiles('application/pdf') },
    imageConverter: browserImageConverter,
    PdfViewer: BrowserPdfViewer,
    haptics: { play: () => {} },
    deviceLocale: { languageCode: locale.language, regionCode: locale.region ?? null },
    appVersion: version,
    generateId: () => crypto.randomUUID(),
    async openSystemSettings() {
      photoAccess = 'granted';
    },
    hideSplashScreen: () => {},
  };
}
