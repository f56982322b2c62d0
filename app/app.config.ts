import type { ConfigContext } from 'expo/config';

/** Adds the build settings from the environment to app.json. */
export default function buildAppConfig({ config }: ConfigContext): ConfigContext['config'] {
  const mapsKeys = {
    iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
    androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
  };
  return {
    ...config,
    plugins: [...(config.plugins ?? []), ['react-native-maps', mapsKeys]],
    extra: { apiUrl: process.env.QUADSIDE_API_URL },
  };
}
