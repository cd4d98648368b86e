import type { TripDay } from '@intercity/api-client';
import { addDays, type CalendarDate, datesIn } from '@intercity/domain/calendar';
import type { TripSort } from '@intercity/domain/trip-search';
import { useDeferredValue, useEffect, useMemo } from 'react';
import { forgetOldResults, useTripDays, useTripSearch } from '../../../api/search';
import { useToday } from '../../../hooks/useNow';
import type { ScreenProps } from '../../../navigation/screenTable';
import { rememberSearch, type Search } from '../../../storage/recentSearches';
import { type Filters, readParams } from './params';

const DAYS_EITHER_SIDE = 2;
const NEARBY_AT_ONCE = 5;

export type TripPages = ReturnType<typeof useTripSearch>;

interface Results {
  search: Search;
  sort: TripSort;
  filters: Filters;
  /** The chosen date with those around it. */
  dates: CalendarDate[];
  /** Empty until the counts arrive. */
  days: TripDay[];
  trips: TripPages;
  nearby: TripPages;
}

/** The address holds the whole search, so that reloading or sharing it shows the same list. */
export function useResults({ route, navigation }: ScreenProps<'TripResults'>): Results {
  const today = useToday();
  const { date: askedDate, sort, filters, ...wanted } = readParams(route.params, today);
  const { originPlaceId, destPlaceId, seats } = wanted;
  const criteria = { ...wanted, ...filters, wishes: filters.wishes.join() || undefined };

  const earlierDate = addDays(askedDate ?? today, -DAYS_EITHER_SIDE);
  const startDate = earlierDate < today ? today : earlierDate;
  const outlook = useTripDays({ query: { ...criteria, date: startDate } });
  const days = outlook.data?.items ?? [];
  const date = askedDate ?? days.find((day) => day.trips > 0)?.date ?? today;
  const isDateKnown = askedDate !== undefined || !outlook.isFetching;

  const query = { ...criteria, date, sort };
  const trips = useTripSearch({ query }, { enabled: isDateKnown });
  const nearby = useTripSearch(
    { query: { ...query, nearby: true, limit: NEARBY_AT_ONCE } },
    { enabled: trips.isSuccess && !trips.hasNextPage },
  );

  useEffect(() => {
    if (isDateKnown && !askedDate) navigation.setParams({ date });
  }, [isDateKnown, askedDate, date, navigation]);

  const search = useMemo(
    () => ({ originPlaceId, destPlaceId, date, seats }),
    [originPlaceId, destPlaceId, date, seats],
  );
  // Remembering a search redraws the screen underneath, which can wait for the results to show.
  const isShowingTrips = useDeferredValue(trips.isSuccess) && trips.isSuccess;
  useEffect(() => {
    if (!isShowingTrips) return;
    rememberSearch(search);
    forgetOldResults();
  }, [isShowingTrips, search]);

  const dates = datesIn({ startDate, endDate: addDays(startDate, 2 * DAYS_EITHER_SIDE) });
  return { search, sort, filters, dates, days, trips, nearby };
}
