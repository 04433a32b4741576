import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

// About ten metres: enough for a distance, and no more.
const rounded = (degrees) => Number(degrees.toFixed(4));

/** The device's `{lat, lng}`, or null when it is refused or unknown. */
export async function locateDevice() {
  try {
    const { granted } = await requestForegroundPermissionsAsync();
    if (!granted) return null;
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Balanced });
    return { lat: rounded(coords.latitude), lng: rounded(coords.longitude) };
  } catch {
    return null;
  }
}
