import type { Input, TripDay } from '@intercity/api-client';
import { cairoDate } from '@intercity/domain/cairo-time';
import { addDays, type CalendarDate } from '@intercity/domain/calendar';
import type { TripSort } from '@intercity/domain/trip-search';
import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useEffect, useMemo } from 'react';
import { forgetOldResults, useTripDays, useTripSearch } from '../../../api/search';
import { useToday } from '../../../hooks/useNow';
import type { ScreenProps } from '../../../navigation/screenTable';
import { rememberSearch, type Search } from '../../../storage/recentSearches';
import { DAYS_EITHER_SIDE } from './DateStrip';
import { type Asked, type Filters, readParams, type ResultsParams } from './params';

const NO_DAYS: TripDay[] = [];
const NEARBY_AT_ONCE = 5;

type DaysQuery = Input<'listTripDays'>['query'];

export type TripPages = ReturnType<typeof useTripSearch>;

interface Results {
  search: Search;
  sort: TripSort;
  filters: Filters;
  /** Where the date strip starts. */
  firstDate: CalendarDate;
  /** Empty until the counts arrive. */
  days: TripDay[];
  trips: TripPages;
  nearby: TripPages;
}

function criteriaOf({
  originPlaceId,
  destPlaceId,
  seats,
  filters,
}: Asked): Omit<DaysQuery, 'date'> {
  return {
    originPlaceId,
    destPlaceId,
    seats,
    ...filters,
    wishes: filters.wishes.join() || undefined,
  };
}

function daysQuery(asked: Asked, today: CalendarDate): DaysQuery {
  const earlierDate = addDays(asked.date ?? today, -DAYS_EITHER_SIDE);
  return { ...criteriaOf(asked), date: earlierDate < today ? today : earlierDate };
}

function tripsQuery(asked: Asked, date: CalendarDate): Input<'searchTrips'>['query'] {
  return { ...criteriaOf(asked), date, sort: asked.sort };
}

/** The requests leave first, so that the server works while a slow phone draws the screen. */
export function useOpenResults(): (params: ResultsParams) => void {
  const { navigate } = useNavigation();
  return (params) => {
    const today = cairoDate(new Date());
    const asked = readParams(params, today);
    if (asked.date) useTripSearch.prefetch({ query: tripsQuery(asked, asked.date) });
    useTripDays.prefetch({ query: daysQuery(asked, today) });
    setTimeout(() => navigate('TripResults', params));
  };
}

/** The address holds the whole search, so that reloading or sharing it shows the same list. */
export function useResults({ route, navigation }: ScreenProps<'TripResults'>): Results {
  const today = useToday();
  const asked = readParams(route.params, today);
  const { originPlaceId, destPlaceId, date: askedDate, seats, sort, filters } = asked;

  const strip = daysQuery(asked, today);
  const outlook = useTripDays({ query: strip });
  const days = outlook.data?.items ?? NO_DAYS;
  const date = askedDate ?? days.find((day) => day.trips > 0)?.date ?? today;
  const isDateKnown = askedDate !== undefined || !outlook.isFetching;

  const query = tripsQuery(asked, date);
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

  return { search, sort, filters, firstDate: strip.date, days, trips, nearby };
}
