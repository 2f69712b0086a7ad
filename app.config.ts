import type { ConfigContext } from 'expo/config';

/** Adds the build settings that come from the environment to `app.json`. */
export default function createConfig({ config }: ConfigContext) {
  const apiKey = process.env.GOOGLE_MAPS_API_KEY;
  return {
    ...config,
    android: { ...config.android, config: { googleMaps: { apiKey } } },
    // Expo removes `android.config` from the config that the app can read.
    extra: { hasAndroidMapsKey: Boolean(apiKey) },
  };
}
