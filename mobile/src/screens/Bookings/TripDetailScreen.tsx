import type { TripView } from '@intercity/api-client';
import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTrip } from '../../api/trips';
import { Card } from '../../components/Card';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { t } from '../../i18n';
import { formatDateTime, formatRoute } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/screenTable';
import { PersonReviews } from '../Ratings/Reviews';
import { CancellationTerms } from './CancellationTerms';
import { CostSplit } from './CostSplit';
import { DriverCard } from './DriverCard';
import { RouteCard } from './RouteCard';
import { SharedPrices } from './SharedPrices';
import { BookingSheet } from './trip/BookingSheet';
import { TripAction } from './trip/TripAction';
import { useSeatChoice } from './trip/useSeatChoice';

interface TripDetailProps extends ScreenProps<'TripDetail'> {
  trip: TripView;
  query: UseQueryResult<TripView>;
}

const TripDetail = ({ trip, query, route, navigation }: TripDetailProps): ReactNode => {
  const choice = useSeatChoice(trip, route.params);
  const [isBooking, setBooking] = useState(false);
  const { ride, seat, departAt } = choice;
  return (
    <Screen
      title={formatRoute(ride.fromPlaceId, ride.toPlaceId)}
      subtitle={formatDateTime(departAt)}
      onRefresh={query.refetch}
      footer={<TripAction trip={trip} choice={choice} onBook={() => setBooking(true)} />}
    >
      <Loaded query={query}>{() => <RouteCard stops={trip.stops} part={seat} />}</Loaded>
      <DriverCard trip={trip} />
      {trip.sharedCost !== null && (
        <Card tone="success" title={t('bookings.split.shared')}>
          <SharedPrices trip={trip} seat={seat} joining={choice.ownBooking ? 0 : ride.seats} />
        </Card>
      )}
      <CostSplit trip={trip} seat={seat} ownSeats={ride.seats} />
      <CancellationTerms departAt={departAt} />
      <PersonReviews userId={trip.driverId} />
      <BookingSheet
        trip={trip}
        choice={choice}
        isOpen={isBooking}
        onClose={() => setBooking(false)}
        onBooked={(bookingId) => navigation.replace('Booking', { bookingId })}
      />
    </Screen>
  );
};

export const TripDetailScreen = (screen: ScreenProps<'TripDetail'>): ReactNode => {
  const query = useTrip({ id: screen.route.params.tripId });
  if (query.data)
    return <TripDetail key={query.data.id} trip={query.data} query={query} {...screen} />;
  return (
    <Screen title={t('bookings.trip.title')}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
};
