const {availableParallelism} = require('node:os');

/** Packages that ship ES modules, JSX or Flow, by the start of their names. */
const packagesForBabel = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@dr.pogodin',
  '@sayem314',
  '@reduxjs',
  'react-redux',
  'immer',
  'uuid',
];

const everyTest = [
  '<rootDir>/src/**/*.test.{ts,tsx}',
  '<rootDir>/tests/{acceptance,app}/**/*.test.{ts,tsx}',
];

/** The acceptance checks, and the folders whose code differs between the platforms. */
const onBothPlatforms = [
  '<rootDir>/src/{components,device}/**/*.test.{ts,tsx}',
  '<rootDir>/tests/acceptance/**/*.test.{ts,tsx}',
];

function projectFor(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: [
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/flash-list/jestSetup.js',
      '<rootDir>/tests/support/reactNativeVersion.js',
    ],
    transformIgnorePatterns: [`node_modules/(?!${packagesForBabel.join('|')})`],
    testMatch,
  };
}

/** @type {import('jest').Config} */
module.exports = {
  projects: [projectFor('android', everyTest), projectFor('ios', onBothPlatforms)],
  maxWorkers: Math.min(4, availableParallelism()),
  // A worker with a larger heap is so slow to exit that Jest warns of a leak.
  workerIdleMemoryLimit: '700MB',
  globalSetup: '<rootDir>/tests/support/jestSetup.js',
  globalTeardown: '<rootDir>/tests/support/jestTeardown.js',
  // React Native loads its modules on first use, so a file's first test pays for compiling them.
  testTimeout: 60_000,
};
