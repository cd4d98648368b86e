import type { CallName } from '@intercity/api-client';
import { MAX_RIDE_ALERTS } from '@intercity/domain/trip-search';
import { command } from './commands';
import { pagedQuery, query } from './queries';
import { queryClient } from './queryClient';

const ANSWERS_KEPT = 24;

export const useTripSearch = pagedQuery('searchTrips', { keepOffline: true });
export const useTripDays = query('listTripDays', { keepOffline: true });
export const usePopularRoutes = query('listPopularRoutes', { keepOffline: true });
export const useRouteDemand = pagedQuery('listRouteDemand');
export const useWaitingRiders = query('countWaitingRiders');

const useAlertPages = pagedQuery('listRideAlerts', { keepOffline: true });
export const useRideAlerts = (): ReturnType<typeof useAlertPages> =>
  useAlertPages({ query: { limit: MAX_RIDE_ALERTS } });

export const setRideAlert = command('setRideAlert');
export const removeRideAlert = command('removeRideAlert');

/** Browsing must not crowd a ticket out of the phone's small offline store. */
export function forgetOldResults(): void {
  const cache = queryClient.getQueryCache();
  for (const name of ['searchTrips', 'listTripDays'] satisfies CallName[]) {
    const newestFirst = cache
      .findAll({ queryKey: [name], type: 'inactive' })
      .filter(({ state }) => state.data !== undefined)
      .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
    for (const answer of newestFirst.slice(ANSWERS_KEPT)) cache.remove(answer);
  }
}
