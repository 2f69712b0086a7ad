import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Google Maps crashes an Android build that was made without `GOOGLE_MAPS_API_KEY`. */
export function isMapAvailable(): boolean {
  return Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;
}
