import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import * as Haptics from 'expo-haptics';
import * as SplashScreen from 'expo-splash-screen';
import { Linking } from 'react-native';

import { createNativeServices } from '@/services/native/create-native-services';

import { loadStore } from '../support/store';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(() => jest.requireActual('../fakes/key-value-store').createFakeKeyValueStore()),
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageTag: 'ja', languageCode: 'ja', regionCode: null },
    { languageTag: 'en-US', languageCode: 'en', regionCode: 'US' },
  ],
}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(async () => true), hide: jest.fn() }));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-pdf', () => 'Pdf');

let services;

beforeEach(() => {
  jest.clearAllMocks();
  services = createNativeServices('1.2.3');
});

test('stores records with generated ids in the named SQLite database', async () => {
  const { actions } = await loadStore(services);
  await actions.createProject({ name: 'Garden' });

  expect(createAsyncStorage.mock.calls).toEqual([['nidan'], ['nidan-draft']]);
  expect(services.keyValueStore.entries.get('projects')).toContain('Garden');
});

test('uses the first preferred locale, which can lack a region', () => {
  expect(services.deviceLocale).toEqual({ languageCode: 'ja', regionCode: null });
});

test('keeps the splash screen until it is hidden', () => {
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  services.hideSplashScreen();

  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('opens the system settings', async () => {
  await services.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

test.each([
  ['light', 'impactAsync', ['light']],
  ['selection', 'selectionAsync', []],
  ['success', 'notificationAsync', ['success']],
  ['error', 'notificationAsync', ['error']],
])('plays the %s feedback with %s', (feedback, functionName, expectedArguments) => {
  services.haptics.play(feedback);

  expect(jest.mocked(Haptics)[functionName].mock.calls).toEqual([expectedArguments]);
});
