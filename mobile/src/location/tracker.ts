import { SECOND } from '@intercity/domain/durations';
import { POSITION_INTERVAL } from '@intercity/domain/tracking';
import { isRunningInExpoGo } from 'expo';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { t } from '../i18n';
import { restoreSession, useSession } from '../storage/session';
import { openAppTracker } from './openAppTracker';
import { toPoint } from './position';
import { reportPosition, useTrackedTrips } from './reporting';
import type { Tracker } from './types';

const TASK = 'trip-tracking';
// Android's fixes come a little early or late, and an early one must not be dropped.
const SHORTEST_GAP = POSITION_INTERVAL - SECOND;

let reportedAt = 0;

/** Goes on with the screen off. Started while the app is open, it needs no "always" permission. */
const backgroundTracker: Tracker = {
  start: () =>
    Location.startLocationUpdatesAsync(TASK, {
      accuracy: Location.Accuracy.High,
      timeInterval: POSITION_INTERVAL,
      deferredUpdatesInterval: SHORTEST_GAP,
      // A car that stands still must not look like one that has lost its signal.
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      activityType: Location.ActivityType.AutomotiveNavigation,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: t('tracking.service.title'),
        notificationBody: t('tracking.service.message'),
      },
    }),
  async stop() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK)) {
      await Location.stopLocationUpdatesAsync(TASK);
    }
  },
};

defineTask<{ locations: Location.LocationObject[] } | null>(TASK, async ({ data }) => {
  const latest = data?.locations.at(-1);
  // iOS ignores the interval while the app is open, and calls every second.
  if (!latest || Math.abs(latest.timestamp - reportedAt) < SHORTEST_GAP) return;
  reportedAt = latest.timestamp;
  if (!useSession.getState().token) await restoreSession();
  await reportPosition(toPoint(latest));
  if (useTrackedTrips.getState().tripIds.length === 0) await backgroundTracker.stop();
});

/** Expo Go has no background location. */
export const tracker = isRunningInExpoGo() ? openAppTracker : backgroundTracker;
