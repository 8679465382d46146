// Runs the app's tests on React Native's Android preset, with the real NativeWind styles.
const { transformIgnorePatterns } = require('jest-expo/jest-preset');

module.exports = {
  preset: 'jest-expo/android',
  resolver: 'react-native-reanimated/jest/resolver',
  globalSetup: '<rootDir>/test/compileStyles.js',
  setupFilesAfterEnv: ['<rootDir>/test/mockNativeModules.js', '<rootDir>/test/setup.ts'],
  testMatch: ['<rootDir>/**/*.test.ts?(x)'],
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/dist/', '<rootDir>/dev/dist/'],
  passWithNoTests: false,
  testTimeout: 120000,
  moduleNameMapper: { '\\.css$': '<rootDir>/test/registerStyles.js' },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(@shopify/flash-list|'),
  ),
};
