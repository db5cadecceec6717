const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@exodus/bytes',
  'make-plural',
  'react-error-boundary',
  'standard-navigation',
];

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/dev/package.json'],
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')}))`],
};

const NATIVE_TESTS = ['<rootDir>/**/*.test.tsx', '<rootDir>/services/adapters/**/*.test.ts'];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/services/adapters/'],
      setupFiles: ['<rootDir>/dev/testing/setupLogicTests.ts'],
    },
    {
      ...sharedConfig,
      displayName: 'native',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver.js',
      testMatch: NATIVE_TESTS,
      setupFilesAfterEnv: ['<rootDir>/dev/testing/setupNativeTests.ts'],
    },
  ],
};
