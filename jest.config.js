const {availableParallelism} = require('node:os');

/** Packages that ship ES modules, JSX or Flow, by the start of their names. */
const packagesToCompile = [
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

/** React Native's own packages have Flow and worklets, and a test's `jest.mock` has to be hoisted. */
const needsBabel = /(node_modules\/.*react-native.*|\.test)\.[jt]sx?$/;

const everyTest = [
  '<rootDir>/src/**/*.test.{ts,tsx}',
  '<rootDir>/tests/{acceptance,app,apart,batches}/**/*.test.{ts,tsx}',
];

/** The acceptance checks, and the folders whose code differs between the platforms. */
const onBothPlatforms = [
  '<rootDir>/src/{components,device}/**/*.test.{ts,tsx}',
  '<rootDir>/tests/acceptance/**/*.test.{ts,tsx}',
  '<rootDir>/tests/batches/acceptance.test.ts',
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
    transform: {
      [needsBabel.source]: 'babel-jest',
      [/\.[jt]sx?$/.source]: '<rootDir>/tests/support/esbuildTransformer.js',
    },
    transformIgnorePatterns: [`node_modules/(?!${packagesToCompile.join('|')})`],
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
