import type { TripDetails } from '@intercity/api-client';
import { hasTripEnded, isAwaitingStart, type TripEvent } from '@intercity/domain/trip';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useMe } from '../../api/account';
import { refreshEverything } from '../../api/queryClient';
import { useDrivenTrip } from '../../api/trips';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { LoadedPart } from '../../components/LoadedPart';
import { LoadedScreen } from '../../components/LoadedScreen';
import { MoreButton } from '../../components/MoreButton';
import { Screen } from '../../components/Screen';
import { Timeline } from '../../components/Timeline';
import { ShareTripButton } from '../../components/trips/ShareTripButton';
import { TripRules } from '../../components/trips/TripRules';
import { TripStatusPill } from '../../components/trips/TripStatusPill';
import { VehicleSummary } from '../../components/trips/VehicleSummary';
import { t } from '../../i18n';
import { formatDateTime, formatRoute } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/screenTable';
import { LiveTripButton } from '../Tracking/LiveTripButton';
import { CancelTrip } from './manage/CancelTrip';
import { Earnings } from './manage/Earnings';
import { LateWarning } from './manage/LateWarning';
import { Manifest } from './manage/Manifest';
import { NextStepButton } from './manage/NextStepButton';
import { PassengerGroup } from './manage/PassengerGroup';
import { PostAgainButton } from './manage/PostAgainButton';
import { type Passengers, usePassengers } from './manage/usePassengers';
import { PriceFacts } from './PriceFacts';

const DrivenTrip = ({
  trip,
  passengers,
}: {
  trip: TripDetails;
  passengers: Passengers;
}): ReactNode => {
  const navigation = useNavigation();
  const { query, requests, aboard, gone } = passengers;
  const isWaiting = isAwaitingStart(trip.status);
  const hasEnded = hasTripEnded(trip.status);
  const manifest = <Manifest trip={trip} aboard={aboard} />;
  const earnings = <Earnings trip={trip} bookings={[...aboard, ...gone]} />;

  return (
    <Screen
      // Each stage starts at the top, where the live map or the earnings have appeared.
      stage={isWaiting ? 'waiting' : trip.status}
      title={formatRoute(trip.originPlaceId, trip.destPlaceId)}
      subtitle={formatDateTime(trip.departAt)}
      actions={<ShareTripButton trip={trip} />}
      onRefresh={refreshEverything}
      footer={<NextStepButton trip={trip} />}
    >
      <Row>
        <TripStatusPill status={trip.status} />
      </Row>
      {trip.status === 'started' && <LiveTripButton tripId={trip.id} variant="secondary" />}
      {isWaiting && (
        <>
          <LateWarning departAt={trip.departAt} />
          <Row>
            <Button
              compact
              grow
              variant="secondary"
              icon="pencil"
              label={t('trips.manage.edit')}
              onPress={() => navigation.navigate('EditTrip', { tripId: trip.id })}
            />
            <PostAgainButton compact grow tripId={trip.id} />
          </Row>
        </>
      )}
      <PassengerGroup title={t('trips.manage.requests')} bookings={requests} />
      {hasEnded ? earnings : manifest}
      <LoadedPart query={query} whenOffline={t('trips.manage.passengersOffline')}>
        {() => <PassengerGroup title={t('trips.manage.passengers')} bookings={aboard} />}
      </LoadedPart>
      {hasEnded ? manifest : earnings}
      <Card>
        <VehicleSummary car={trip.car} />
        <PriceFacts {...trip} />
        <TripRules trip={trip} />
      </Card>
      {trip.timeline.length > 0 && (
        <Card title={t('trips.manage.timeline')}>
          <Timeline
            steps={trip.timeline.map(({ status, at }) => ({
              title: t(`trips.timeline.${status as TripEvent}`),
              aside: formatDateTime(at),
            }))}
          />
        </Card>
      )}
      <PassengerGroup title={t('trips.manage.gone')} bookings={gone} />
      <MoreButton query={query} label={t('trips.manage.more')} />
      {!hasEnded && <CancelTrip trip={trip} />}
    </Screen>
  );
};

export const DriverTripScreen = ({ route, navigation }: ScreenProps<'DriverTrip'>): ReactNode => {
  const { tripId } = route.params;
  const me = useMe();
  const query = useDrivenTrip(tripId);
  const passengers = usePassengers(tripId);

  // A driver may share this screen's address with people who want a seat.
  const isVisitor = query.data !== undefined && query.data.driverId !== me.id;
  useEffect(() => {
    if (isVisitor) navigation.replace('TripDetail', { tripId });
  }, [isVisitor, navigation, tripId]);

  return (
    <LoadedScreen title={t('trips.mine.title')} query={query}>
      {(trip) => !isVisitor && <DrivenTrip trip={trip} passengers={passengers} />}
    </LoadedScreen>
  );
};
