import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { roundCoordinate, type Coordinates } from './coordinates';

export async function getDevicePosition(): Promise<Coordinates> {
  const { granted } = await requestForegroundPermissionsAsync();
  if (!granted) throw new Error('The foreground location permission was denied');
  const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High });
  return { lat: roundCoordinate(coords.latitude), lng: roundCoordinate(coords.longitude) };
}
