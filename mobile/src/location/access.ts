import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';
import type { LocationAccess, Remedy } from './types';

export async function requestLocationAccess(): Promise<LocationAccess> {
  if (!(await Location.requestForegroundPermissionsAsync()).granted) return 'denied';
  if (await Location.hasServicesEnabledAsync()) return 'granted';
  // Android offers to switch location on, and rejects if the person declines. iOS does nothing.
  await Promise.allSettled([Location.enableNetworkProviderAsync()]);
  return (await Location.hasServicesEnabledAsync()) ? 'granted' : 'switchedOff';
}

export const REMEDY: Remedy = { label: 'tracking.permission.openSettings', open: openSettings };
