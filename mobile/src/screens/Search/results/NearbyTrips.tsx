import { NEARBY_KM } from '@intercity/domain/place-areas';
import type { ReactNode } from 'react';
import { itemsOf } from '../../../api/queries';
import { useIsOnline } from '../../../api/socket';
import { ActionButton } from '../../../components/ActionButton';
import { ErrorCallout } from '../../../components/ErrorCallout';
import { Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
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
        <Stack gap="none">
          <Text role="heading" aria-level={2} variant="heading">
            {t('search.nearby.title')}
          </Text>
          <Text variant="caption">{t('search.nearby.about', { km: NEARBY_KM })}</Text>
        </Stack>
      )}
      {trips.map((trip) => (
        <TripCard key={trip.id} trip={trip} search={search} />
      ))}
      {isOnline && <ErrorCallout error={query.error} onRetry={query.refetch} />}
      {query.hasNextPage && (
        <ActionButton
          variant="secondary"
          label={t('search.nearby.more')}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
};
