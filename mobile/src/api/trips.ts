import { command } from './commands';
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
