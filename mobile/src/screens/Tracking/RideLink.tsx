import type { TripView } from '@intercity/api-client';
import { hasTripEnded } from '@intercity/domain/trip';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMyBookings } from '../../api/bookings';
import { itemsOf } from '../../api/queries';
import { Button } from '../../components/Button';
import { t } from '../../i18n';
import { ChatButton } from '../Chat/ChatButton';

/** Leads a rider to the chat on the way, and to the receipt and the rating at the end. */
export const RideLink = ({ trip }: { trip: TripView }): ReactNode => {
  const { navigate } = useNavigation();
  const hasEnded = hasTripEnded(trip.status);
  const bookings = useMyBookings({ query: { when: hasEnded ? 'past' : 'upcoming' } });
  const booking = itemsOf(bookings.data).find(
    ({ tripId, acceptedAt }) => tripId === trip.id && acceptedAt,
  );
  if (!booking) return null;
  if (!hasEnded) {
    return booking.role === 'booker' && <ChatButton compact kind="booking" id={booking.id} />;
  }
  return (
    <Button
      icon="ticket"
      label={t('bookings.trip.openTicket')}
      onPress={() => navigate('Booking', { bookingId: booking.id }, { pop: true })}
    />
  );
};
