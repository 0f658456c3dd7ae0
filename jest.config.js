const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

// A zone with daylight saving time makes date tests deterministic and exposes UTC assumptions.
process.env.TZ = 'Europe/Berlin';

const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'd3-',
  'internmap',
  'fast-check',
  'pure-rand',
];

// A global lookup goes through a proxy in Jest's sandbox. React reads these for every element.
const INJECTED_GLOBALS = [
  'Array',
  'Boolean',
  'Error',
  'Math',
  'Object',
  'Reflect',
  'Symbol',
  'globalThis',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
  setupFilesAfterEnv: ['<rootDir>/test/failOnWarnings.ts'],
  sandboxInjectedGlobals: INJECTED_GLOBALS,
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

function getTransform(preset) {
  return { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] };
}

function createScreenProject(platform, preset) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    transform: getTransform(preset),
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: [...sharedOptions.setupFilesAfterEnv, '<rootDir>/test/setup.ts'],
  };
}

/** `*.test.ts` runs once in Node. `*.test.tsx` runs under both phone presets. */
module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  // A worker with a heap of that size can need more than the default 500 ms to exit.
  workerGracefulExitTimeout: 15_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      transform: getTransform(iosPreset),
    },
    createScreenProject('ios', iosPreset),
    createScreenProject('android', androidPreset),
  ],
};
