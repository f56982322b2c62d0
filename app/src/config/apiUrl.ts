import Constants from 'expo-constants';

/** Returns the server address that app.config.ts read from QUADSIDE_API_URL at build time. */
export function getConfiguredApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string') throw new Error('QUADSIDE_API_URL was not set for this build');
  return apiUrl;
}
