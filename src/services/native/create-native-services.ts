import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Linking } from 'react-native';

import type { Services } from '@/services/services';

import { nativeDocumentPicker } from './document-picker';
import { nativeFileStore } from './file-store';
import { nativeHaptics } from './haptics';
import { nativeImageConverter } from './image-converter';
import { nativeImagePicker } from './image-picker';
import { NativePdfViewer } from './NativePdfViewer';

/** Call it before the first render: it keeps the splash screen visible until `hideSplashScreen`. */
export function createNativeServices(appVersion: string): Services {
  void SplashScreen.preventAutoHideAsync();
  const [{ languageCode, regionCode }] = getLocales();
  return {
    keyValueStore: createAsyncStorage('nidan'),
    draftStore: createAsyncStorage('nidan-draft'),
    fileStore: nativeFileStore,
    imagePicker: nativeImagePicker,
    documentPicker: nativeDocumentPicker,
    imageConverter: nativeImageConverter,
    PdfViewer: NativePdfViewer,
    haptics: nativeHaptics,
    deviceLocale: { languageCode, regionCode },
    appVersion,
    generateId: randomUUID,
    openSystemSettings: () => Linking.openSettings(),
    hideSplashScreen: SplashScreen.hide,
  };
}
