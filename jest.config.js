// These packages publish Flow, or depend on the plugins of babel-preset-expo.
const BABEL_PACKAGES = ['(jest-)?react-native', '@react-native', 'expo', '@expo', '@gorhom'];

// These publish ES modules, TypeScript or JSX, which esbuild converts much faster than Babel.
const ESBUILD_PACKAGES = [
  'react-native-(calendars|gesture-handler|reanimated|screens|worklets|zoom-toolkit)',
  '@react-navigation',
  '@shopify',
  '@reduxjs',
  'immer',
  'react-redux',
  'standard-navigation',
  'supercluster',
  'kdbush',
];

const ESBUILD_TRANSFORMER = '<rootDir>/test/app/esbuildTransformer.js';

export default {
  // Jest's default would use only one of two cores.
  maxWorkers: 2,
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    clearMocks: true,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/app', '<rootDir>/test/app'],
    testMatch: ['**/*.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/app/setup.ts'],
    transform: {
      [`node_modules/(${ESBUILD_PACKAGES.join('|')})/.+\\.[jt]sx?$`]: ESBUILD_TRANSFORMER,
      // Test files stay on Babel, which hoists their jest.mock() calls.
      '^(?!.*node_modules).*/(app|core)/src/.+(?<!\\.test)\\.tsx?$': ESBUILD_TRANSFORMER,
    },
    transformIgnorePatterns: [
      `node_modules/(?!${[...BABEL_PACKAGES, ...ESBUILD_PACKAGES].join('|')})`,
      'react-native-reanimated/plugin/',
      '@react-native/babel-preset/',
      // The renderer is large, and already plain JavaScript.
      'react-native/Libraries/Renderer/implementations/',
    ],
  })),
};
