import type { Point } from '@wayhuddle/domain';
import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import pTimeout from 'p-timeout';

/** Indoors a phone can wait for a fix without end. */
const FIX = { milliseconds: 10_000 };

/** Asks for permission if need be. Null when it is refused; rejects when the device cannot tell. */
export async function currentPosition(): Promise<Point | null> {
  const { granted } = await requestForegroundPermissionsAsync();
  if (!granted) return null;
  const { coords } = await pTimeout(getCurrentPositionAsync({ accuracy: Accuracy.Balanced }), FIX);
  return { lat: coords.latitude, lng: coords.longitude };
}
