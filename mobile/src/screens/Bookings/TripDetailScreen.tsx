import type { NewBooking, TripView } from '@intercity/api-client';
import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { bookSeats } from '../../api/bookings';
import { refreshEverything } from '../../api/queryClient';
import { useTrip } from '../../api/trips';
import { Card } from '../../components/Card';
import { Loaded } from '../../components/Loaded';
import { LoadedScreen } from '../../components/LoadedScreen';
import { Screen } from '../../components/Screen';
import { ShareTripButton } from '../../components/trips/ShareTripButton';
import { t } from '../../i18n';
import { formatDateTime, formatRoute } from '../../i18n/format';
import type { BookingsRoutes } from '../../navigation/routes/bookings';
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

interface TripDetailProps {
  trip: TripView;
  query: UseQueryResult<TripView>;
  searched: BookingsRoutes['TripDetail'];
  onBook(request: NewBooking): Promise<void>;
}

const TripDetail = ({ trip, query, searched, onBook }: TripDetailProps): ReactNode => {
  const choice = useSeatChoice(trip, searched);
  const [isSheetOpen, setSheetOpen] = useState(false);
  const { ride, seat, departAt } = choice;
  return (
    <Screen
      title={formatRoute(ride.fromPlaceId, ride.toPlaceId)}
      subtitle={formatDateTime(departAt)}
      actions={<ShareTripButton trip={trip} />}
      onRefresh={refreshEverything}
      footer={<TripAction trip={trip} choice={choice} onBook={() => setSheetOpen(true)} />}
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
        isOpen={isSheetOpen && !choice.ownBooking}
        onClose={() => setSheetOpen(false)}
        onBook={onBook}
      />
    </Screen>
  );
};

export const TripDetailScreen = ({ route, navigation }: ScreenProps<'TripDetail'>): ReactNode => {
  const [isPaying, setPaying] = useState(false);
  // Reloading meanwhile would tell the person who is taking the last seat that it has gone.
  const query = useTrip({ id: route.params.tripId }, { enabled: !isPaying });

  const book = async (body: NewBooking): Promise<void> => {
    setPaying(true);
    try {
      const booking = await bookSeats({ body });
      navigation.replace('Booking', { bookingId: booking.id });
    } catch (error) {
      setPaying(false);
      throw error;
    }
  };

  return (
    <LoadedScreen title={t('bookings.trip.title')} query={query}>
      {(trip) => (
        <TripDetail key={trip.id} trip={trip} query={query} searched={route.params} onBook={book} />
      )}
    </LoadedScreen>
  );
};
