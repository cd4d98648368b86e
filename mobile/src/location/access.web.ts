import * as Location from 'expo-location';
import { showToast } from '../components/Toasts';
import { t } from '../i18n';
import type { LocationAccess, Remedy } from './types';

export async function requestLocationAccess(): Promise<LocationAccess> {
  // Not `granted`, which is false when the person agreed but the first fix failed.
  const { status } = await Location.requestForegroundPermissionsAsync();
  return status === Location.PermissionStatus.GRANTED ? 'granted' : 'denied';
}

/** A page cannot open the browser's settings. */
export const REMEDY: Remedy = {
  label: 'tracking.permission.showHow',
  open: async () => showToast(t('tracking.permission.inBrowser'), 'info'),
};
