const MODULES_TO_TRANSFORM = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  'immer',
  'react-redux',
  '@reduxjs',
  '@shopify/flash-list',
  '@exodus/bytes',
];

const sharedConfig = {
  roots: ['<rootDir>/test'],
  moduleNameMapper: { '^@/assets/(.*)$': '<rootDir>/assets/$1', '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [`/node_modules/(?!${MODULES_TO_TRANSFORM.join('|')})`],
};

module.exports = {
  testTimeout: 120_000,
  maxWorkers: '100%',
  projects: [
    { ...sharedConfig, displayName: 'node', testEnvironment: 'node', testMatch: ['**/*.test.ts'] },
    ...['ios', 'android'].map((platform) => ({
      ...sharedConfig,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ['**/*.test.tsx'],
      setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/screens/native-mocks.js'],
    })),
  ],
};
