import type { ErrorTable } from './error-table';

export const BOOKINGS_ERRORS = {
  OWN_TRIP: [400, 'You cannot book a seat on your own trip.'],
  TRIP_FOR_WOMEN_ONLY: [403, 'This trip is for verified women only.'],
  TRIP_FOR_VERIFIED_ONLY: [403, 'This driver takes verified passengers only.'],
  NOT_ON_ROUTE: [400, 'The trip does not run between these stops.'],
  BOOKING_CLOSED: [409, 'This trip no longer takes bookings.'],
  ALREADY_BOOKED: [409, 'You already have a booking on this trip.'],
  BOOKING_LAPSED: [409, 'The time to answer this request has run out.'],
  RIDE_UNDER_WAY: [409, 'Your ride has begun, so it can no longer be cancelled.'],
  NO_SEAT_TO_SHARE: [409, 'This booking has no extra seat left to invite someone to.'],
  INVITATION_TAKEN: [409, 'Someone else has already paid for this seat.'],
  INVITATION_ENDED: [410, 'This invitation has ended.'],
  HAS_ACTIVE_BOOKING: [409, 'You have a booking that has not ended. Finish or cancel it first.'],
} as const satisfies ErrorTable;

export const BOOKINGS_NOTICES = [
  // To the driver.
  'booking_requested',
  'booking_made',
  'booking_waiting',
  'booking_withdrawn',
  'booking_cancelled',
  'booking_cancelled_late',
  // To the riders.
  'booking_accepted',
  'booking_declined',
  'booking_lapsed',
  'booking_no_room',
  'booking_called_off',
  'companion_paid',
  'companion_left',
  'ride_changed',
  'ride_reminder',
  'ride_started',
  'ride_started_early',
  'ride_completed',
  'ride_cancelled',
] as const;
