import { command } from './commands';
import { pagedQuery, query } from './queries';

export const useTrip = query('getTrip', { keepOffline: true });
export const useMyTrips = pagedQuery('listMyTrips', { keepOffline: true });
export const useMeetingPoints = query('getMeetingPoints', { keepOffline: true });
export const usePriceGuide = query('getPriceGuide', { keepOffline: true });

export const postTrip = command('postTrip');
