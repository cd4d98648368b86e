import { ApiError } from '@intercity/api-client';
import type { Point } from '@intercity/domain/distance';
import { AppState } from 'react-native';
import { api } from '../api/client';
import { socket } from '../api/socket';
import { createAccountStore } from '../storage/accountStore';

/** Saved, since the phone can wake the tracking task without opening the app. */
export const useTrackedTrips = createAccountStore<{ tripIds: string[] }>('trackedTrips', {
  tripIds: [],
});

async function reportFor(tripId: string, point: Point): Promise<void> {
  // Behind other apps a socket can die unnoticed, and only HTTP says when the trip has ended.
  if (socket.connected && AppState.currentState === 'active') {
    return void socket.emit('trip:location', { tripId, ...point });
  }
  try {
    await api.call('reportPosition', { id: tripId, body: point });
  } catch (error) {
    // A lost position is not sent again, since the next one is better.
    if (!(error instanceof ApiError) || error.body.code !== 'TRIP_NOT_UNDER_WAY') return;
    useTrackedTrips.setState(({ tripIds }) => ({ tripIds: tripIds.filter((id) => id !== tripId) }));
  }
}

export async function reportPosition(point: Point): Promise<void> {
  await Promise.all(useTrackedTrips.getState().tripIds.map((tripId) => reportFor(tripId, point)));
}
