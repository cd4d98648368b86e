import { ifValid } from '@intercity/domain/refusal';
import { stopAt } from '@intercity/domain/trip-legs';
import { placeIdsOf, planStops } from '@intercity/domain/trip-route';
import type { ReactNode } from 'react';
import { Callout } from '../../../components/Callout';
import { PlaceField } from '../../../components/inputs/PlaceField';
import { RouteMap } from '../../../components/map/RouteMap';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { MeetingPointField } from './MeetingPointField';
import type { StepProps } from './steps';
import { StopsField } from './StopsField';

export const RouteStep = ({ form, hasBookings }: StepProps): ReactNode => {
  const { originPlaceId, destPlaceId } = form.values;
  const destination = ifValid(() => stopAt(planStops(form.values), -1));

  /** Prices typed for the old legs would be wrong for the new ones. */
  const bindRoute: typeof form.bind = (name) => ({
    ...form.bind(name),
    onChange(value) {
      const isRerouted =
        placeIdsOf({ ...form.values, [name]: value }).join() !== placeIdsOf(form.values).join();
      if (isRerouted) form.bind('legPrices').onChange(null);
      form.bind(name).onChange(value);
    },
  });

  return (
    <>
      {hasBookings ? (
        <Callout icon="lock-closed" tone="neutral" message={t('errors.ROUTE_IS_FIXED')} />
      ) : (
        <>
          <PlaceField {...bindRoute('originPlaceId')} label={t('trips.post.from')} />
          <PlaceField {...bindRoute('destPlaceId')} label={t('trips.post.to')} />
        </>
      )}
      <MeetingPointField
        {...form.bind('pickupText')}
        placeId={originPlaceId}
        label={t('trips.post.pickup')}
      />
      <MeetingPointField
        {...form.bind('dropoffText')}
        placeId={destPlaceId}
        label={t('common.optional', { label: t('trips.post.dropoff') })}
      />
      {destination && (
        <>
          <RouteMap placeIds={placeIdsOf(form.values)} height={170} />
          <Text variant="caption" centered>
            {t('bookings.trip.length', { km: destination.km, minutes: destination.minutes })}
          </Text>
        </>
      )}
      {originPlaceId !== '' && destPlaceId !== '' && (
        <StopsField
          {...bindRoute('stops')}
          placeIds={placeIdsOf(form.values)}
          isFixed={hasBookings}
        />
      )}
    </>
  );
};
