import type { CalendarDate } from '@intercity/domain/calendar';
import { isSameRoute, type Route } from '@intercity/domain/trip-search';
import { createAccountStore } from './accountStore';

const KEPT = 3;

export interface Search extends Route {
  date: CalendarDate;
  seats: number;
}

/** The latest first, and one for each route. */
export const useRecentSearches = createAccountStore('recentSearches', { searches: [] as Search[] });

export function rememberSearch(latest: Search): void {
  useRecentSearches.setState(({ searches }) => ({
    searches: [latest, ...searches.filter((search) => !isSameRoute(search, latest))].slice(0, KEPT),
  }));
}

export function forgetSearches(): void {
  useRecentSearches.setState({ searches: [] });
}
