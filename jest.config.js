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

/** All other files go through esbuild, which is many times quicker. */
const needsBabelFor = {
  flow: /node_modules\/(@?react-native|@react-native-community\/datetimepicker)\/.*\.js$/,
  worklets: /node_modules\/react-native-drawer-layout\/.*\.js$/,
  aConstantUsedTooEarly: /node_modules\/@react-native-picker\/.*\.js$/,
  hoistedMocks: /\/(src|apart)\/.*\.test\.tsx?$/,
};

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
    setupFilesAfterEnv: ['<rootDir>/tests/support/quickerRendering.js'],
    // Looking up a global is slow in Jest's sandbox, and React does it for every element.
    sandboxInjectedGlobals: ['Array', 'Error', 'Map', 'Math', 'Object', 'Set'],
    transform: {
      ...Object.fromEntries(Object.values(needsBabelFor).map(({source}) => [source, 'babel-jest'])),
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
  testSequencer: '<rootDir>/tests/support/BatchesFirst.js',
  globalSetup: '<rootDir>/tests/support/jestSetup.js',
  globalTeardown: '<rootDir>/tests/support/jestTeardown.js',
  // React Native loads its modules on first use, so a file's first test pays for compiling them.
  testTimeout: 60_000,
};
