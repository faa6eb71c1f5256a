const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ESM_ONLY_PACKAGES = ['image-dimensions', 'uuid', 'fractional-indexing', '@shopify/flash-list'];

/** Logic tests (`.test.ts`) run once in Node. Component tests (`.test.tsx`) run under both phone presets. */
const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/pdf-webview'],
  modulePathIgnorePatterns: ['<rootDir>/dev/dist'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ESM_ONLY_PACKAGES.join('|')}|`),
  ),
};

const componentProjects = ['ios', 'android'].map((platform) => ({
  ...sharedOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpComponentTests.ts'],
}));

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,pdf-webview}/**/*.test.ts'],
    },
    ...componentProjects,
  ],
};
