import type { LiveTrip } from '@intercity/api-client';
import { isNearEgypt } from '@intercity/domain/tracking';
import { hasTripEnded } from '@intercity/domain/trip';
import { placeIdsAlong, stopAt } from '@intercity/domain/trip-legs';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useMe } from '../../api/account';
import { useLiveTrip } from '../../api/tracking';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Loaded } from '../../components/Loaded';
import { RouteMap } from '../../components/map/RouteMap';
import { Screen } from '../../components/Screen';
import { DriverAndCar } from '../../components/trips/DriverAndCar';
import { t } from '../../i18n';
import { formatRoute } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/screenTable';
import { NextStepButton } from '../Trips/manage/NextStepButton';
import { LocationNotice } from './LocationNotice';
import { Progress } from './Progress';
import { RideLink } from './RideLink';
import { ShareButton, SharingCard } from './Sharing';
import { SosButton, SosStatus } from './Sos';

const MAP_SHARE_OF_SCREEN = 0.38;

function routeOf({ trip, fromIndex, toIndex }: LiveTrip): string {
  return formatRoute(stopAt(trip.stops, fromIndex).placeId, stopAt(trip.stops, toIndex).placeId);
}

const Journey = ({ live, receivedAt }: { live: LiveTrip; receivedAt: number }): ReactNode => {
  const { trip, position, shareLink } = live;
  const isDriver = useMe().id === trip.driverId;
  const { height } = useWindowDimensions();
  return (
    <>
      {trip.status === 'started' && <LocationNotice isDriver={isDriver} />}
      <RouteMap
        placeIds={placeIdsAlong(trip.stops, live)}
        car={position && isNearEgypt(position) ? position : undefined}
        height={Math.round(height * MAP_SHARE_OF_SCREEN)}
      />
      <Progress live={live} receivedAt={receivedAt} />
      {!isDriver && <RideLink trip={trip} />}
      {isDriver && trip.status === 'started' && <NextStepButton trip={trip} />}
      {!isDriver && (
        <Card>
          <DriverAndCar trip={trip} />
        </Card>
      )}
      {shareLink && <SharingCard link={shareLink} />}
    </>
  );
};

export const LiveTripScreen = ({ route }: ScreenProps<'LiveTrip'>): ReactNode => {
  const { tripId } = route.params;
  const query = useLiveTrip(tripId);
  const live = query.data;
  const hasEnded = live !== undefined && hasTripEnded(live.trip.status);
  return (
    <Screen
      // Starts at the top again, where it says that the trip has ended.
      stage={hasEnded ? 'ended' : 'live'}
      title={t('tracking.title')}
      subtitle={live && routeOf(live)}
      onRefresh={query.refetch}
      // SOS is there even when the trip cannot be loaded.
      footer={
        <>
          <SosStatus tripId={tripId} />
          <Row align="flex-start">
            {live && !hasEnded && (
              <ShareButton tripId={tripId} link={live.shareLink} route={routeOf(live)} />
            )}
            <SosButton tripId={tripId} />
          </Row>
        </>
      }
    >
      <Loaded query={query}>
        {(loaded) => <Journey live={loaded} receivedAt={query.dataUpdatedAt} />}
      </Loaded>
    </Screen>
  );
};
