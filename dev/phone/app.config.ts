/// <reference types="node" />
// Expo compiles only this file. tsx lets it import the app's TypeScript config.
import 'tsx/cjs';
import buildAppConfig from '@quadside/app/app.config';
import appJson from '@quadside/app/app.json';
import type { ConfigContext } from 'expo/config';
import { dirname, join } from 'node:path';

const NOTIFEE_MAVEN_DIRECTORY = join(
  dirname(require.resolve('@notifee/react-native/package.json')),
  'android/libs',
);

/** The production config with its own identifiers, the development client and notifee. */
export default function buildDevConfig(context: ConfigContext): ConfigContext['config'] {
  const staticConfig = JSON.parse(
    JSON.stringify(appJson.expo).replaceAll('./assets/', '../../app/assets/'),
  );
  const config = buildAppConfig({ ...context, config: staticConfig });
  return {
    ...config,
    name: 'Quadside Dev',
    slug: 'quadside-dev',
    ios: { ...config.ios, bundleIdentifier: 'app.quadside.dev' },
    android: { ...config.android, package: 'app.quadside.dev' },
    plugins: [
      ...(config.plugins ?? []),
      'expo-dev-client',
      ['expo-build-properties', { android: { extraMavenRepos: [NOTIFEE_MAVEN_DIRECTORY] } }],
    ],
  };
}
