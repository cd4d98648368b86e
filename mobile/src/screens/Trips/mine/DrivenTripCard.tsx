import type { TripView } from '@intercity/api-client';
import { cairoDate } from '@intercity/domain/cairo-time';
import { hasTripEnded, isAwaitingStart, startOpensOn } from '@intercity/domain/trip';
import { seatsTaken } from '@intercity/domain/trip-edits';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { CardHeadline } from '../../../components/CardHeadline';
import { Row, Stack } from '../../../components/Layout';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { TripStatusPill } from '../../../components/trips/TripStatusPill';
import { t } from '../../../i18n';
import { formatDateTime, formatPlace, formatPounds, formatRoute } from '../../../i18n/format';
import { NextStepButton } from '../manage/NextStepButton';
import { usePassengers } from '../manage/usePassengers';

/** Loads a trip's passengers ahead of time, so that their list opens without a signal. */
function useKeptForTheRoad(trip: TripView, isNear: boolean): void {
  const enabled = isNear && !hasTripEnded(trip.status) && seatsTaken(trip) > 0;
  usePassengers(trip.id, { enabled });
}

export const DrivenTripCard = ({ trip }: { trip: TripView }): ReactNode => {
  const navigation = useNavigation();
  const towns = trip.stops.slice(1, -1).map(({ placeId }) => formatPlace(placeId));
  const isFarOff =
    isAwaitingStart(trip.status) && cairoDate(new Date()) < startOpensOn(new Date(trip.departAt));
  useKeptForTheRoad(trip, !isFarOff);

  return (
    <Card tone={trip.status === 'started' ? 'warning' : undefined}>
      <Touchable onPress={() => navigation.navigate('DriverTrip', { tripId: trip.id })}>
        <Stack gap="sm">
          <CardHeadline
            title={formatRoute(trip.originPlaceId, trip.destPlaceId)}
            detail={formatDateTime(trip.departAt)}
            price={formatPounds(trip.pricePerSeat)}
          >
            {towns.length > 0 && (
              <Text variant="caption">{t('trips.mine.via', { towns: towns.join(' · ') })}</Text>
            )}
          </CardHeadline>
          <Row wrap>
            <TripStatusPill status={trip.status} />
            {trip.status !== 'cancelled' && (
              <Pill
                icon="people"
                label={t('trips.manage.booked', {
                  taken: seatsTaken(trip),
                  total: trip.seatsTotal,
                })}
              />
            )}
            {trip.seriesId !== null && <Pill icon="repeat" label={t('trips.mine.weekly')} />}
          </Row>
        </Stack>
      </Touchable>
      {!isFarOff && <NextStepButton compact trip={trip} />}
    </Card>
  );
};
