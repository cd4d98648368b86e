import { NEARBY_KM } from '@intercity/domain/place-areas';
import type { ReactNode } from 'react';
import { itemsOf } from '../../../api/queries';
import { useIsOnline } from '../../../api/socket';
import { ErrorCallout } from '../../../components/ErrorCallout';
import { MoreButton } from '../../../components/MoreButton';
import { Section } from '../../../components/Section';
import { t } from '../../../i18n';
import type { Search } from '../../../storage/recentSearches';
import { TripCard } from './TripCard';
import type { TripPages } from './useResults';

export const NearbyTrips = ({ query, search }: { query: TripPages; search: Search }): ReactNode => {
  const isOnline = useIsOnline();
  const trips = itemsOf(query.data);
  return (
    <>
      {trips.length > 0 && (
        <Section
          title={t('search.nearby.title')}
          hint={t('search.nearby.about', { km: NEARBY_KM })}
        />
      )}
      {trips.map((trip) => (
        <TripCard key={trip.id} trip={trip} search={search} />
      ))}
      {isOnline && <ErrorCallout error={query.error} onRetry={query.refetch} />}
      <MoreButton query={query} label={t('search.more')} />
    </>
  );
};
