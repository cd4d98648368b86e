import { getForegroundPermissionsAsync } from 'expo-location';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useAgenda } from '../api/tracking';
import { showToast } from '../components/Toasts';
import { useIsAppOpen } from '../hooks/useIsAppOpen';
import { t } from '../i18n';
import { onSessionEnd } from '../storage/session';
import { useTrackedTrips } from './reporting';
import { tracker } from './tracker';

/** True when a trip is under way and this phone cannot say where the car is. */
export const useIsTrackingBlocked = create(() => false);

const isDriving = (): boolean => useTrackedTrips.getState().tripIds.length > 0;

/** Starts or stops to suit the tracked trips. It never prompts, so it is safe to repeat. */
export async function resumeTracking(): Promise<void> {
  const isAllowed = isDriving() && (await getForegroundPermissionsAsync()).granted;
  // Asked again, since the trip can end while the phone answers.
  const change = isAllowed && isDriving() ? tracker.start() : tracker.stop();
  const [{ status }] = await Promise.allSettled([change]);
  useIsTrackingBlocked.setState(isDriving() && (!isAllowed || status === 'rejected'), true);
}

/** Shares the driver's position for as long as the server has a started trip of theirs. */
export function useDriverTracking(): void {
  const tripIds = useAgenda().data?.drivingTripIds;
  const isAppOpen = useIsAppOpen();
  const isBlocked = useIsTrackingBlocked();

  useEffect(() => {
    if (!tripIds) return;
    useTrackedTrips.setState({ tripIds });
    // Android lets only an app that is on screen start its location service.
    if (isAppOpen || tripIds.length === 0) void resumeTracking();
  }, [tripIds, isAppOpen]);

  useEffect(() => {
    if (isBlocked) showToast(t('tracking.blocked.toast'), 'danger');
  }, [isBlocked]);
}

onSessionEnd(tracker.stop);
