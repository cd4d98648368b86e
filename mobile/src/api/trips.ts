import type { TripDetails, TripView } from '@intercity/api-client';
import { command } from './commands';
import { newestCopy, type Read } from './newestCopy';
import { pagedQuery, query } from './queries';

export const useTrip = query('getTrip', { keepOffline: true });
export const useMyTrips = pagedQuery('listMyTrips', { keepOffline: true });
export const useMeetingPoints = query('getMeetingPoints', { keepOffline: true });
export const usePriceGuide = query('getPriceGuide', { keepOffline: true });
export const useTripCancellationCost = query('getTripCancellationCost');
export const useStrikes = pagedQuery('listMyStrikes');

export const postTrip = command('postTrip');
export const updateTrip = command('updateTrip');
export const startTrip = command('startTrip');
export const completeTrip = command('completeTrip');
export const cancelTrip = command('cancelTrip');

/** One of the reader's own trips. Its timeline is empty until its own answer has come. */
export function useDrivenTrip(id: string): Read<TripDetails> {
  const own = useTrip({ id });
  const trip = newestCopy<TripView>(id, own, [
    useMyTrips({ query: { when: 'upcoming' } }, { enabled: false }),
    useMyTrips({ query: { when: 'past' } }, { enabled: false }),
  ]);
  return { data: trip && { ...trip, timeline: own.data?.timeline ?? [] }, error: own.error };
}
