import type { Booking } from './booking.entity';

/** Seats that were taken are on sale again. The trip is locked, and already shows them. */
export class SeatsFreed {
  constructor(readonly tripId: string) {}
}

/** The passenger has their seats. The trip is locked. */
export class BookingAccepted {
  constructor(readonly booking: Booking) {}
}
