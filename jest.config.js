// These packages publish untranspiled or ESM-only code.
const TRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@gorhom',
  '@shopify',
  '@reduxjs',
  'immer',
  'react-redux',
  'standard-navigation',
  'supercluster',
  'kdbush',
];

export default {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    clearMocks: true,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/app', '<rootDir>/test/app'],
    testMatch: ['**/*.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/app/setup.ts'],
    transformIgnorePatterns: [
      `node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`,
      'react-native-reanimated/plugin/',
      '@react-native/babel-preset/',
      // The renderer is large, and already plain JavaScript.
      'react-native/Libraries/Renderer/implementations/',
    ],
  })),
};
