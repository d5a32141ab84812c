import { randomUUID } from 'node:crypto';

import { createFakeKeyValueStore } from './key-value-store';

/** `entries` is the initial content of the key-value store. The other options replace a service. */
export function createFakeServices({ entries = {}, ...overrides } = {}) {
  return {
    keyValueStore: createFakeKeyValueStore(entries),
    fileStore: { listFiles: async () => [], deleteFile: async () => {}, getAvailableBytes: async () => Infinity },
    haptics: { play: jest.fn() },
    deviceLocale: { languageCode: 'en', regionCode: 'US' },
    generateId: randomUUID,
    hideSplashScreen: jest.fn(),
    ...overrides,
  };
}
