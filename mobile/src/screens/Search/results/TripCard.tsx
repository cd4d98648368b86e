import type { TripMatch } from '@intercity/api-client';
import { dateOf, type Instant } from '@intercity/domain/cairo-time';
import { MINUTE } from '@intercity/domain/durations';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMe } from '../../../api/account';
import { Card } from '../../../components/Card';
import { Divider, Row, Stack } from '../../../components/Layout';
import { PersonRow } from '../../../components/PersonRow';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { UserText } from '../../../components/UserText';
import { t } from '../../../i18n';
import {
  formatClock,
  formatDate,
  formatDuration,
  formatPlace,
  formatPounds,
} from '../../../i18n/format';
import type { Search } from '../../../storage/recentSearches';
import { typography } from '../../../theme/typography';
import { RouteEnd } from '../RouteEnd';

const { lineHeight } = typography.heading;

interface TripCardProps {
  trip: TripMatch;
  search: Search;
}

interface StopLineProps {
  at: Instant;
  placeId: string;
  note?: string;
}

const StopLine = ({ at, placeId, note }: StopLineProps): ReactNode => (
  <Row wrap style={styles.stop}>
    <Text variant="heading">{formatClock(at)}</Text>
    <Text variant="strong">{formatPlace(placeId)}</Text>
    {note !== undefined && <Text variant="caption">{note}</Text>}
  </Row>
);

const Highlights = ({ trip, search }: TripCardProps): ReactNode => {
  const distancePill = (km: number, placeId: string): ReactNode =>
    km > 0 && (
      <Pill tone="warning" icon="location" label={t('search.card.kmFrom', { km, placeId })} />
    );
  return (
    <Row wrap>
      <Text variant="label" tone={trip.seatsLeft === 1 ? 'warning' : 'plain'}>
        {t('search.card.seatsLeft', { count: trip.seatsLeft })}
      </Text>
      <Text variant="caption">{trip.carName}</Text>
      {distancePill(trip.fromDistanceKm, search.originPlaceId)}
      {distancePill(trip.toDistanceKm, search.destPlaceId)}
      {trip.autoAccept && <Pill tone="accent" icon="flash" label={t('trips.rules.autoAccept')} />}
      {trip.womenOnly && <Pill tone="accent" icon="woman" label={t('trips.rules.womenOnly')} />}
      {trip.verifiedOnly && <Pill icon="shield-checkmark" label={t('trips.rules.verifiedOnly')} />}
      {trip.sharedCost !== null && (
        <Pill tone="success" icon="trending-down" label={t('search.card.sharedCost')} />
      )}
    </Row>
  );
};

export const TripCard = memo(function TripCard({ trip, search }: TripCardProps): ReactNode {
  const { navigate } = useNavigation();
  const me = useMe();
  const { id: tripId, fromPlaceId, toPlaceId, departAt, arriveAt } = trip;
  const minutes = Math.round((Date.parse(arriveAt) - Date.parse(departAt)) / MINUTE);
  const isOnLaterDay = dateOf(arriveAt) !== dateOf(departAt);
  const open = (): void =>
    trip.driverId === me.id
      ? navigate('DriverTrip', { tripId })
      : navigate('TripDetail', { tripId, fromPlaceId, toPlaceId, seats: String(search.seats) });

  return (
    <Card onPress={open}>
      <Stack gap="none">
        <RouteEnd end="originPlaceId" lineHeight={lineHeight}>
          <Row align="flex-start">
            <Stack grow>
              <StopLine at={departAt} placeId={fromPlaceId} />
            </Stack>
            <Text variant="heading" tone="accent">
              {formatPounds(trip.pricePerSeat)}
            </Text>
          </Row>
          <Row>
            <Stack grow>
              <UserText variant="caption" numberOfLines={1}>
                {trip.pickupText}
              </UserText>
            </Stack>
            <Text variant="caption">
              {t(trip.sharedCost === null ? 'search.card.perSeat' : 'search.card.perSeatAtMost')}
            </Text>
          </Row>
        </RouteEnd>
        <RouteEnd end="destPlaceId" lineHeight={lineHeight}>
          <StopLine
            at={arriveAt}
            placeId={toPlaceId}
            note={isOnLaterDay ? formatDate(arriveAt) : formatDuration(minutes)}
          />
        </RouteEnd>
      </Stack>
      <Divider />
      <PersonRow person={trip.driver} />
      <Highlights trip={trip} search={search} />
    </Card>
  );
});

const styles = StyleSheet.create({ stop: { rowGap: 0 } });
