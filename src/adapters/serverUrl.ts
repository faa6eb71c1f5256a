import Constants from 'expo-constants';

const DEFAULT_SERVER_PORT = 4000;

/**
 * Returns EXPO_PUBLIC_API_URL, which `app.config.ts` requires of a release build. Without it, a
 * development build uses the computer that serves its bundle.
 */
export function getServerUrl(): string {
  const configuredUrl: string | undefined = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) return configuredUrl.replace(/\/+$/, '');
  const bundlerHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  if (!bundlerHost) throw new Error('EXPO_PUBLIC_API_URL must be set when the bundle is not served by Metro');
  return `http://${bundlerHost}:${DEFAULT_SERVER_PORT}`;
}
