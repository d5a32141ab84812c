import { randomUUID } from 'node:crypto';

import { createFakeFileStore } from './file-store';
import { createFakeKeyValueStore } from './key-value-store';
import { FakePdfViewer } from './pdf-viewer';
import { createFakePickers } from './pickers';
import { version } from '../../package.json';

/** `entries` is the initial content of the key-value store. The other options replace a service. */
export function createFakeServices({ entries = {}, ...overrides } = {}) {
  const fileStore = createFakeFileStore();
  return {
    keyValueStore: createFakeKeyValueStore(entries),
    draftStore: createFakeKeyValueStore(),
    fileStore,
    ...createFakePickers(fileStore),
    PdfViewer: FakePdfViewer,
    haptics: { play: jest.fn() },
    deviceLocale: { languageCode: 'en', regionCode: 'US' },
    appVersion: version,
    generateId: randomUUID,
    openSystemSettings: jest.fn(async () => {}),
    hideSplashScreen: jest.fn(),
    ...overrides,
  };
}
