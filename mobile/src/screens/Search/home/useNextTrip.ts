import type { Ticket, TripView } from '@intercity/api-client';
import type { Instant } from '@intercity/domain/cairo-time';
import { useNavigation } from '@react-navigation/native';
import { useMe } from '../../../api/account';
import { useBookingRequests, useUpcomingBookings } from '../../../api/bookings';
import { itemsOf } from '../../../api/queries';
import { useMyTrips } from '../../../api/trips';
import { formatRoute } from '../../../i18n/format';

export interface NextTrip {
  stage: 'riding' | 'driving' | 'pending' | 'asked' | 'started';
  route: string;
  departAt: Instant;
  open(): void;
}

function stageOf({ status, role, trip }: Ticket): NextTrip['stage'] {
  if (status === 'pending') return role === 'driver' ? 'asked' : 'pending';
  return trip.status === 'started' ? 'started' : 'riding';
}

/** What needs this person next: a request to answer, or else their soonest ride or drive. */
export function useNextTrip(): NextTrip | undefined {
  const { navigate } = useNavigation();
  const { driverVerified: enabled } = useMe();
  const [ride] = itemsOf(useUpcomingBookings().data);
  const [request] = itemsOf(useBookingRequests({}, { enabled }).data);
  const [drive] = itemsOf(useMyTrips({ query: { when: 'upcoming' } }, { enabled }).data);

  const ofTicket = (ticket: Ticket): NextTrip => ({
    stage: stageOf(ticket),
    route: formatRoute(ticket.fromPlaceId, ticket.toPlaceId),
    departAt: ticket.departAt,
    open: () => navigate('Booking', { bookingId: ticket.id }),
  });
  const ofDrive = (trip: TripView): NextTrip => ({
    stage: trip.status === 'started' ? 'started' : 'driving',
    route: formatRoute(trip.originPlaceId, trip.destPlaceId),
    departAt: trip.departAt,
    open: () => navigate('DriverTrip', { tripId: trip.id }),
  });

  if (request && drive?.status !== 'started') return ofTicket(request);
  if (drive && (!ride || drive.departAt < ride.departAt)) return ofDrive(drive);
  return ride && ofTicket(ride);
}
