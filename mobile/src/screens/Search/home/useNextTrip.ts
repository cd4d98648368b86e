import type { Ticket, TripView } from '@intercity/api-client';
import type { Instant } from '@intercity/domain/cairo-time';
import { useNavigation } from '@react-navigation/native';
import { useMe } from '../../../api/account';
import { useBookingRequests, useUpcomingBookings } from '../../../api/bookings';
import { itemsOf } from '../../../api/queries';
import { useMyTrips } from '../../../api/trips';

export interface NextTrip {
  stage: 'riding' | 'driving' | 'pending' | 'asked' | 'started';
  placeIds: [from: string, to: string];
  departAt: Instant;
  open(): void;
}

function stageOf({ status, role, trip }: Ticket): NextTrip['stage'] {
  if (status === 'pending') return role === 'driver' ? 'asked' : 'pending';
  return trip.status === 'started' ? 'started' : 'riding';
}

/** What needs this person next: a trip under way, a request to answer, or the soonest trip. */
export function useNextTrip(): NextTrip | undefined {
  const { navigate } = useNavigation();
  const { driverVerified: enabled } = useMe();
  const rides = itemsOf(useUpcomingBookings().data);
  const requests = itemsOf(useBookingRequests({}, { enabled }).data);
  const drives = itemsOf(useMyTrips({ query: { when: 'upcoming' } }, { enabled }).data);

  const ofTicket = (ticket: Ticket): NextTrip => ({
    stage: stageOf(ticket),
    placeIds: [ticket.fromPlaceId, ticket.toPlaceId],
    departAt: ticket.departAt,
    open: () => navigate('Booking', { bookingId: ticket.id }),
  });
  const ofDrive = (trip: TripView): NextTrip => ({
    stage: trip.status === 'started' ? 'started' : 'driving',
    placeIds: [trip.originPlaceId, trip.destPlaceId],
    departAt: trip.departAt,
    open: () => navigate('DriverTrip', { tripId: trip.id }),
  });

  const soonestFirst = [...rides.map(ofTicket), ...drives.map(ofDrive)].sort(
    (first, second) => Date.parse(first.departAt) - Date.parse(second.departAt),
  );
  const onTheRoad = soonestFirst.filter(({ stage }) => stage === 'started');
  return [...onTheRoad, ...requests.map(ofTicket), ...soonestFirst][0];
}
