import { TRIP_SORTS } from '@intercity/domain/trip-search';
import { type ReactNode, useCallback, useState } from 'react';
import { itemsOf } from '../../api/queries';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { SortAndFilter } from '../../components/SortAndFilter';
import { t } from '../../i18n';
import { formatRoute } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/screenTable';
import { dateAndSeats } from './days';
import { AlertButton } from './results/AlertButton';
import { DateStrip } from './results/DateStrip';
import { FilterForm } from './results/FilterForm';
import { NearbyTrips } from './results/NearbyTrips';
import { NoMatchForFilters, NoTrips } from './results/NoTrips';
import {
  countFilters,
  type Filters,
  NO_FILTERS,
  type ResultsParams,
  toFilterParams,
  toParams,
} from './results/params';
import { TripCard } from './results/TripCard';
import { useResults } from './results/useResults';
import { routeRefusal } from './routeRefusal';
import { SearchForm } from './SearchForm';

export const TripResultsScreen = (screen: ScreenProps<'TripResults'>): ReactNode => {
  const { search, sort, filters, firstDate, days, trips, nearby } = useResults(screen);
  // A link with a mistyped town opens the form that mends it.
  const [sheet, setSheet] = useState<'search' | 'filters' | undefined>(
    () => routeRefusal(search) && 'search',
  );
  const filterCount = countFilters(filters);
  const hasTrips = itemsOf(trips.data).length > 0;
  const hasNearby = itemsOf(nearby.data).length > 0;
  const hasNothingToSort = trips.isSuccess && !hasTrips && !hasNearby && filterCount === 0;

  const { setParams } = screen.navigation;
  const closeSheet = (): void => setSheet(undefined);
  const change = (params: Partial<ResultsParams>): void => {
    closeSheet();
    setParams(params);
  };
  const chooseDate = useCallback((date: string) => setParams({ date }), [setParams]);
  const applyFilters = (chosen: Filters): void => change(toFilterParams(chosen));

  const sortAndFilter = (
    <SortAndFilter
      options={TRIP_SORTS}
      labelOf={(option) => t(`search.sorts.${option}`)}
      value={sort}
      onChange={(chosen) => change({ sort: chosen })}
      filterCount={filterCount}
      onOpenFilters={() => setSheet('filters')}
    />
  );

  return (
    <Screen
      scrolls={false}
      title={formatRoute(search.originPlaceId, search.destPlaceId)}
      subtitle={dateAndSeats(search)}
      actions={
        <IconButton
          icon="search"
          label={t('search.results.change')}
          onPress={() => setSheet('search')}
        />
      }
    >
      <PagedList
        query={trips}
        firstRows={2}
        renderItem={(trip) => <TripCard trip={trip} search={search} />}
        header={
          <>
            <DateStrip
              firstDate={firstDate}
              days={days}
              value={search.date}
              onChange={chooseDate}
            />
            {!hasNothingToSort && sortAndFilter}
          </>
        }
        empty={
          filterCount > 0 ? (
            <NoMatchForFilters onClear={() => applyFilters(NO_FILTERS)} />
          ) : (
            <NoTrips search={search} days={days} hasNearby={hasNearby} onChooseDate={chooseDate} />
          )
        }
        footer={
          <>
            <NearbyTrips query={nearby} search={search} />
            {hasTrips && (
              <AlertButton
                search={search}
                variant="secondary"
                label={t('search.alerts.setForNew')}
              />
            )}
          </>
        }
      />
      <Sheet isOpen={sheet === 'search'} title={t('search.results.change')} onClose={closeSheet}>
        <SearchForm initial={search} onSearch={(changed) => change(toParams(changed))} />
      </Sheet>
      <Sheet isOpen={sheet === 'filters'} title={t('search.filters.title')} onClose={closeSheet}>
        <FilterForm initial={filters} onApply={applyFilters} />
      </Sheet>
    </Screen>
  );
};
