import type { Ticket, TripView } from '@intercity/api-client';
import { assertBookingOpen, assertMayRide, quoteSeats } from '@intercity/domain/booking-terms';
import { BOOKING_NOTE_LENGTH } from '@intercity/domain/bookings';
import type { Instant } from '@intercity/domain/cairo-time';
import type { Seat } from '@intercity/domain/cost-split';
import { optional, readText } from '@intercity/domain/input';
import { Refusal, refusalOf } from '@intercity/domain/refusal';
import { findPart, partPrice, seatsLeftOn, stopAt, wholeRoute } from '@intercity/domain/trip-legs';
import { useMe } from '../../../api/account';
import { useUpcomingBookings } from '../../../api/bookings';
import { itemsOf } from '../../../api/queries';
import { type Clean, type Form, useForm } from '../../../hooks/useForm';
import { useNow } from '../../../hooks/useNow';
import type { BookingsRoutes } from '../../../navigation/routes/bookings';

const READERS = { note: optional((typed) => readText(typed, BOOKING_NOTE_LENGTH)) };

interface Ride {
  fromPlaceId: string;
  toPlaceId: string;
  seats: number;
}

type Typed = Ride & { note: string };

export interface SeatChoice {
  form: Form<Typed, Clean<Typed, typeof READERS>>;
  ride: Ride;
  seat: Seat;
  departAt: Instant;
  seatsLeft: number;
  ownBooking: Ticket | undefined;
  /** Why the server would refuse this choice. */
  obstacle: Refusal | undefined;
}

/** The seats and stops that a passenger wants, starting from what they searched for. */
export function useSeatChoice(trip: TripView, searched: BookingsRoutes['TripDetail']): SeatChoice {
  const me = useMe();
  const now = useNow();
  const ownBooking = itemsOf(useUpcomingBookings().data).find(({ tripId }) => tripId === trip.id);

  const { stops, legSeatsLeft } = trip;
  const searchedPart = findPart(stops, searched.fromPlaceId, searched.toPlaceId);
  const seatsWanted = Math.trunc(Number(searched.seats)) || 1;
  const form = useForm(
    {
      fromPlaceId: searched.fromPlaceId ?? trip.originPlaceId,
      toPlaceId: searched.toPlaceId ?? trip.destPlaceId,
      seats: Math.max(1, Math.min(seatsWanted, seatsLeftOn(legSeatsLeft, searchedPart))),
      note: '',
    },
    READERS,
  );

  const { fromPlaceId, toPlaceId, seats } = form.values;
  // Getting in at or beyond the chosen end means riding on to the destination.
  const part =
    findPart(stops, fromPlaceId, toPlaceId) ?? findPart(stops, fromPlaceId) ?? wholeRoute(stops);
  const [from, to] = [stopAt(stops, part.fromIndex), stopAt(stops, part.toIndex)];
  const ride = { fromPlaceId: from.placeId, toPlaceId: to.placeId, seats };
  const obstacle = refusalOf(() => {
    assertBookingOpen(trip.status, new Date(from.at), now);
    assertMayRide(trip, me);
    quoteSeats(trip, ride);
  });

  return {
    form,
    ride,
    seat: { ...part, seatPrice: partPrice(trip, part) },
    departAt: from.at,
    seatsLeft: seatsLeftOn(legSeatsLeft, part),
    ownBooking,
    obstacle,
  };
}
