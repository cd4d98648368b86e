import type { Point } from '@intercity/domain/distance';
import { Accuracy, getCurrentPositionAsync, type LocationObject } from 'expo-location';

// Without `maximumAge`, which phones ignore, a browser gives its first answer for ever.
const FRESH_FIX = { accuracy: Accuracy.High, maximumAge: 0 };

export function toPoint({ coords }: LocationObject): Point {
  return { lat: coords.latitude, lon: coords.longitude };
}

export async function currentPoint(): Promise<Point> {
  return toPoint(await getCurrentPositionAsync(FRESH_FIX));
}
