const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'supercluster',
  'kdbush',
  'memoize',
  'mimic-function',
  'p-limit',
  'p-retry',
  'p-timeout',
  'yocto-queue',
  'is-network-error',
];

const transformIgnorePatterns = [
  `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
  '/node_modules/@react-native/babel-preset/',
  '/node_modules/react-native-worklets/plugin/',
];

/** Rendered tests and device adapter tests run once under each platform's preset. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.tsx', '<rootDir>/test/device/**/*.test.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transformIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/device/'],
      transformIgnorePatterns,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
