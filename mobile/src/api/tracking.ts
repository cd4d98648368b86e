import type { CarPosition, LiveTrip } from '@intercity/api-client';
import type { UseQueryResult } from '@tanstack/react-query';
import { command } from './commands';
import { query } from './queries';
import { queryClient } from './queryClient';
import { useSocketEvent } from './socket';

export const useAgenda = query('getAgenda', { keepOffline: true });
export const createShareLink = command('createShareLink');
export const revokeShareLink = command('revokeShareLink');

const useSnapshot = query('getLiveTrip', { keepOffline: true });

/** Follows the car as it moves. */
export function useLiveTrip(id: string): UseQueryResult<LiveTrip> {
  useSocketEvent('trip:location', (position: CarPosition) => {
    queryClient.setQueryData<LiveTrip>(
      ['getLiveTrip', { id: position.tripId }],
      (live) => live && { ...live, position },
    );
  });
  return useSnapshot({ id });
}
