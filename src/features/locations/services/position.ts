import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

/** Five decimals are about one meter, and match the precision of `buildingKey`. */
function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(5));
}

export async function getDevicePosition(): Promise<{ lat: number; lng: number }> {
  const { granted } = await requestForegroundPermissionsAsync();
  if (!granted) throw new Error('The foreground location permission was denied');
  const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High });
  return { lat: roundCoordinate(coords.latitude), lng: roundCoordinate(coords.longitude) };
}
