import {
  BOOKING_ENDINGS,
  BOOKING_STATUSES,
  type BookingEnding,
  type BookingStatus,
} from '@intercity/domain/bookings';
import { type Instant, toInstant } from '@intercity/domain/cairo-time';
import type { Piastres, Pounds } from '@intercity/domain/money';
import * as Out from '../http/response-fields';
import { TripView } from '../trips/trips.responses';
import { PublicProfile } from '../users/public-profile';
import type { Booking } from './booking.entity';

const ROLES = ['booker', 'companion', 'driver'] as const;

export class BookingView {
  @Out.Id() id!: string;
  @Out.Id() tripId!: string;
  @Out.Id() passengerId!: string;
  @Out.Choice(BOOKING_STATUSES) status!: BookingStatus;
  @Out.WholeNumber() seats!: number;
  @Out.Pounds({ description: 'Frozen at booking.' }) seatPrice!: Pounds;
  @Out.Piastres() amount!: Piastres;
  @Out.Text() note!: string;
  @Out.WholeNumber() fromIndex!: number;
  @Out.WholeNumber() toIndex!: number;
  @Out.Text() fromPlaceId!: string;
  @Out.Text() toPlaceId!: string;
  @Out.Instant({ description: 'At the stop where the passenger boards.' }) departAt!: Instant;
  @Out.Instant() arriveAt!: Instant;
  @Out.Instant() createdAt!: Instant;
  @Out.Instant({ description: 'When it lapses, if it is still pending.' }) answerBy!: Instant;
  @Out.Instant({ nullable: true }) acceptedAt!: Instant | null;
  @Out.Instant({ nullable: true }) tripChangedAt!: Instant | null;
  @Out.Instant({ nullable: true }) endedAt!: Instant | null;
  @Out.Choice(BOOKING_ENDINGS, { nullable: true }) ending!: BookingEnding | null;
  @Out.Text({ nullable: true }) declineReason!: string | null;
}

export class InvitationView {
  @Out.Text() token!: string;
}

class SeatRefund {
  @Out.Piastres({ description: "For the booker's own seats." }) refund!: Piastres;
  @Out.Flag() isLate!: boolean;
  @Out.Instant({ nullable: true, description: 'When the refund will fall, if it will.' })
  freeUntil!: Instant | null;
}

/** A booking as one of the people on it sees it. It is whole, so that a phone can keep it. */
export class Ticket extends BookingView {
  @Out.Choice(ROLES, { description: "The reader's." }) role!: (typeof ROLES)[number];
  @Out.Nested(TripView) trip!: TripView;
  @Out.Nested(PublicProfile) passenger!: PublicProfile;
  @Out.Nested(PublicProfile, { list: true, description: 'Those who pay for their own seat.' })
  companions!: PublicProfile[];
  @Out.Nested(InvitationView, { list: true, description: 'Not yet accepted. For the booker.' })
  invitations!: InvitationView[];
  @Out.WholeNumber({ description: 'How many of the seats the reader pays for.' }) ownSeats!: number;
  @Out.Piastres({ description: 'What each seat paid, or will pay as things stand.' })
  seatCharge!: Piastres;
  @Out.Nested(SeatRefund, {
    nullable: true,
    description: 'Null if the reader cannot cancel.',
  })
  cancellation!: SeatRefund | null;
}

export class InvitationOffer {
  @Out.Id() bookingId!: string;
  @Out.Flag({ description: 'The reader already rides on this booking.' }) isAboard!: boolean;
  @Out.Choice(BOOKING_STATUSES) status!: BookingStatus;
  @Out.Nested(PublicProfile) booker!: PublicProfile;
  @Out.Nested(TripView) trip!: TripView;
  @Out.WholeNumber() fromIndex!: number;
  @Out.WholeNumber() toIndex!: number;
  @Out.Instant() departAt!: Instant;
  @Out.Pounds() seatPrice!: Pounds;
}

export function toBookingView(booking: Booking): BookingView {
  return {
    id: booking.id,
    tripId: booking.tripId,
    passengerId: booking.passengerId,
    status: booking.status,
    seats: booking.seats,
    seatPrice: booking.seatPrice,
    amount: booking.amount,
    note: booking.note,
    fromIndex: booking.fromIndex,
    toIndex: booking.toIndex,
    fromPlaceId: booking.fromPlaceId,
    toPlaceId: booking.toPlaceId,
    departAt: toInstant(booking.departAt),
    arriveAt: toInstant(booking.arriveAt),
    createdAt: toInstant(booking.createdAt),
    answerBy: toInstant(booking.answerBy),
    acceptedAt: toInstant(booking.acceptedAt),
    tripChangedAt: toInstant(booking.tripChangedAt),
    endedAt: toInstant(booking.endedAt),
    ending: booking.ending,
    declineReason: booking.declineReason,
  };
}
