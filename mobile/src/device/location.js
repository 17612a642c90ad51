import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

const PATIENCE_MS = 15_000;

/** One position fix as `{lat, lng}`; null when permission is denied, or the fix fails or is slow. */
export async function currentPlace() {
  let timer;
  try {
    if (!(await requestForegroundPermissionsAsync()).granted) return null;
    const fix = await Promise.race([
      // In a browser, expo-location accepts a remembered position of any age unless told otherwise.
      getCurrentPositionAsync({ accuracy: Accuracy.High, maximumAge: 60_000 }),
      new Promise((resolve) => {
        timer = setTimeout(resolve, PATIENCE_MS, null);
      }),
    ]);
    return fix && { lat: fix.coords.latitude, lng: fix.coords.longitude };
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
}
