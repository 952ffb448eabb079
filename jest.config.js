const expoPreset = require('jest-expo/jest-preset');

// d3-shape ships as .mjs, which the preset leaves untransformed.
const transform = { ...expoPreset.transform, '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] };

const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'iconsax-react-nativejs',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  '@formatjs',
  '@fontsource',
  'd3-',
];

const transformIgnorePatterns = [
  `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
  '/node_modules/react-native-reanimated/plugin/',
  '/node_modules/@react-native/babel-preset/',
];

const roots = ['<rootDir>/src', '<rootDir>/test'];

function createPlatformProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    roots,
    testMatch,
    transform: { ...transform, '\\.woff2$': 'jest-expo/src/preset/assetFileTransformer.js' },
    transformIgnorePatterns,
    setupFilesAfterEnv: ['<rootDir>/test/setup/setUpNativeMocks.ts'],
  };
}

module.exports = {
  // The first render in a file transforms React Native when the cache is cold.
  testTimeout: 120_000,
  // Each screen test file leaves its modules in the worker's heap, so a large worker is restarted.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      displayName: 'node',
      testEnvironment: '<rootDir>/test/setup/TimeZoneEnvironment.js',
      roots,
      testMatch: ['**/*.test.ts', '!**/*.platform.test.ts'],
      transform,
      transformIgnorePatterns,
    },
    createPlatformProject('ios', ['**/*.test.tsx', '**/*.platform.test.ts']),
    createPlatformProject('android', ['**/*.platform.test.ts?(x)']),
  ],
};
