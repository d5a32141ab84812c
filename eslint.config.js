const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'];
const NETWORK_MESSAGE = 'The app makes no network calls.';

/** Layers from top to bottom. A layer imports only from itself and the layers after it. */
const LAYERS = [
  ['navigation', 'screens'],
  ['components', 'hooks'],
  ['store'],
  ['storage', 'services'],
  ['i18n', 'theme'],
  ['domain'],
];

const DEVICE_MODULES = {
  group: [
    '@/services/native/*',
    '@react-native-async-storage/*',
    'expo-crypto',
    'expo-document-picker',
    'expo-file-system',
    'expo-haptics',
    'expo-image-manipulator',
    'expo-image-picker',
    'expo-localization',
    'expo-splash-screen',
    'react-native-blob-util',
    'react-native-pdf',
  ],
  message: 'Only src/services/native imports a device-only module. Use the Services interface.',
};
const REACT_MODULES = { regex: '^(react|expo)', message: 'src/domain holds pure rules.' };
const ALWAYS_RESTRICTED = [
  { regex: '^\\.\\./', message: 'Import other directories through "@/", so that the layer rules apply.' },
  { regex: '(^|/)dev/', message: 'src/ never imports dev/.' },
  { group: ['expo/fetch', 'axios'], message: NETWORK_MESSAGE },
];
const RAW_COMPONENTS = {
  name: 'react-native',
  importNames: ['Text', 'TextInput', 'Modal', 'Alert'],
  allowTypeImports: true,
  message: 'Use AppText, AppTextInput and the overlays of src/components/ui.',
};

function restrictImports(files, patterns, paths = [RAW_COMPONENTS]) {
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { paths, patterns: [...ALWAYS_RESTRICTED, ...patterns] }] },
  };
}

function restrictHigherLayers(directory) {
  const layerIndex = LAYERS.findIndex((layer) => layer.includes(directory));
  const higherLayers = LAYERS.slice(0, layerIndex)
    .flat()
    .map((name) => `@/${name}/*`);
  // The route types are the one thing that components take from the navigators.
  return {
    group: ['@/App', ...higherLayers, '!@/navigation/routes'],
    message: `src/${directory} must not import a higher layer.`,
  };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'screenshots/', 'test-results/'] },
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.config.js', 'plugins/**'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['src/**/*.ts', 'src/**/*.tsx', 'dev/**/*.ts', 'dev/**/*.tsx'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-globals': ['error', ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE }))],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK_GLOBALS, 'downloadFileAsync', 'openURL'].map((property) => ({
          property,
          message: NETWORK_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value="web"]', message: 'Browser-specific code belongs in dev/.' },
        {
          selector: 'ImportDeclaration[source.value=/async-storage/] > ImportDefaultSpecifier',
          message: 'The default export is the legacy store. Use createAsyncStorage.',
        },
      ],
    },
  },
  restrictImports(['src/**'], [DEVICE_MODULES]),
  ...LAYERS.flat().map((directory) =>
    restrictImports([`src/${directory}/**`], [DEVICE_MODULES, restrictHigherLayers(directory)]),
  ),
  restrictImports(['src/domain/**'], [DEVICE_MODULES, REACT_MODULES, restrictHigherLayers('domain')]),
  restrictImports(['src/services/native/**'], [restrictHigherLayers('services')]),
  restrictImports(
    ['src/components/ui/AppText.tsx', 'src/components/ui/AppTextInput.tsx', 'src/components/ui/Icon.tsx'],
    [DEVICE_MODULES, restrictHigherLayers('components')],
    [],
  ),
]);
