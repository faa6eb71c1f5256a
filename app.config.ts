import type { ConfigContext, ExpoConfig } from 'expo/config';

export default function getAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const serverUrl = process.env.EXPO_PUBLIC_API_URL;
  if (process.env.NODE_ENV === 'production' && !serverUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL in a release build, received ${serverUrl}`);
  }
  return config;
}
