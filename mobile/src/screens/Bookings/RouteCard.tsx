import type { TripView } from '@intercity/api-client';
import { type Part, placeIdsAlong, stopAt } from '@intercity/domain/trip-legs';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { RouteMap } from '../../components/map/RouteMap';
import { Text } from '../../components/Text';
import { StopList } from '../../components/trips/StopList';
import { t } from '../../i18n';

const MAP_HEIGHT = 176;

export const RouteCard = ({ stops, part }: Pick<TripView, 'stops'> & { part: Part }): ReactNode => {
  const [from, to] = [stopAt(stops, part.fromIndex), stopAt(stops, part.toIndex)];
  return (
    <Card>
      <RouteMap placeIds={placeIdsAlong(stops, part)} height={MAP_HEIGHT} />
      <StopList stops={stops} part={part} />
      <Text variant="caption">
        {t('bookings.trip.length', { km: to.km - from.km, minutes: to.minutes - from.minutes })}
      </Text>
    </Card>
  );
};
