const LOGIC_TESTS = '<rootDir>/__tests__/(domain|storage|store|i18n|theme|config)/';

const sharedConfig = {
  roots: ['<rootDir>/__tests__', '<rootDir>/src'],
  testMatch: ['**/*.test.ts?(x)'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
};

function createBabelTransformer(platform, supportsReactCompiler) {
  return [
    'babel-jest',
    { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler } },
  ];
}

/** The platform presets of jest-expo omit the Babel preset. As in the app's bundles, React Compiler runs on src/ only. */
function createTransform(platform) {
  return {
    '^(?!.*node_modules).*/src/.*\\.tsx?$': createBabelTransformer(platform, true),
    '\\.[jt]sx?$': createBabelTransformer(platform, false),
  };
}

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: createTransform(platform),
    testPathIgnorePatterns: [LOGIC_TESTS],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  };
}

/** Code that does not import React Native runs once; everything else runs as iOS and as Android. */
const logicProject = {
  ...sharedConfig,
  displayName: 'logic',
  transform: createTransform('ios'),
  testMatch: [`${LOGIC_TESTS}**/*.test.ts`],
};

module.exports = {
  projects: [logicProject, createPlatformProject('ios'), createPlatformProject('android')],
  testTimeout: 60_000,
};
