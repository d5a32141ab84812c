import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.nidan.planner';

// Expo compiles only this file, so it cannot import src/theme. A test keeps these values equal to the tokens.
const LIGHT_CANVAS_COLOR = '#F4F4F6';
const DARK_CANVAS_COLOR = '#1A1A1D';
const ICON_BACKGROUND_COLOR = '#6D4CF5';

const PHOTO_PERMISSION_TEXT = {
  en: 'Nidan uses the photos you choose as task attachments. They stay on this device.',
  ja: '選択した写真をタスクに添付するために使用します。写真はこの端末にのみ保存されます。',
};

/** iOS finds a font by the PostScript name inside its file. Android needs each file registered under that name. */
const FONTS = [
  { family: 'Manrope-Light', weight: 300, path: '@expo-google-fonts/manrope/300Light/Manrope_300Light.ttf' },
  { family: 'Manrope-Regular', weight: 400, path: '@expo-google-fonts/manrope/400Regular/Manrope_400Regular.ttf' },
  { family: 'Manrope-Medium', weight: 500, path: '@expo-google-fonts/manrope/500Medium/Manrope_500Medium.ttf' },
  { family: 'Manrope-SemiBold', weight: 600, path: '@expo-google-fonts/manrope/600SemiBold/Manrope_600SemiBold.ttf' },
  {
    family: 'NotoSansJP-Regular',
    weight: 400,
    path: '@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf',
  },
  {
    family: 'NotoSansJP-SemiBold',
    weight: 600,
    path: '@expo-google-fonts/noto-sans-jp/600SemiBold/NotoSansJP_600SemiBold.ttf',
  },
  {
    family: 'MaterialIcons-Regular',
    weight: 400,
    path: '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialIcons.ttf',
  },
];

/** Libraries and Expo's template add these. A development build needs some of them to reach Metro. */
const RELEASE_BLOCKED_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WAKE_LOCK',
];

const config: ExpoConfig = {
  name: 'Nidan',
  slug: 'nidan',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  experiments: { reactCompiler: true },
  locales: {
    en: { ios: { NSPhotoLibraryUsageDescription: PHOTO_PERMISSION_TEXT.en } },
    ja: { ios: { NSPhotoLibraryUsageDescription: PHOTO_PERMISSION_TEXT.ja } },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    icon: { light: './assets/icon.png', dark: './assets/logo-dark.png' },
    config: { usesNonExemptEncryption: false },
    privacyManifests: { NSPrivacyTracking: false, NSPrivacyTrackingDomains: [], NSPrivacyCollectedDataTypes: [] },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      // A themed icon uses only the alpha channel.
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ICON_BACKGROUND_COLOR,
    },
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/logo-light.png',
        imageWidth: 180,
        backgroundColor: LIGHT_CANVAS_COLOR,
        dark: { image: './assets/logo-dark.png', backgroundColor: DARK_CANVAS_COLOR },
      },
    ],
    [
      'expo-font',
      {
        ios: { fonts: FONTS.map((font) => font.path) },
        android: {
          fonts: FONTS.map(({ family, weight, path }) => ({
            fontFamily: family,
            fontDefinitions: [{ path, weight }],
          })),
        },
      },
    ],
    [
      'expo-image-picker',
      { photosPermission: PHOTO_PERMISSION_TEXT.en, cameraPermission: false, microphonePermission: false },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ja'], supportsRTL: false }],
    ['./plugins/with-release-blocked-permissions', RELEASE_BLOCKED_PERMISSIONS],
  ],
};

export default config;
