import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { Services } from '@/services/services';

export function createBrowserServices(): Services {
  const locale = new Intl.Locale(navigator.language);
  return {
    keyValueStore: createAsyncStorage('nidan'),
    fileStore: { listFiles: async () => [], deleteFile: async () => {}, getAvailableBytes: async () => Infinity },
    haptics: { play: () => {} },
    deviceLocale: { languageCode: locale.language, regionCode: locale.region ?? null },
    generateId: () => crypto.randomUUID(),
    hideSplashScreen: () => {},
  };
}
