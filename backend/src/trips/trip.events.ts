import type { Trip } from './trip.entity';

/** Also published after an edit, since the trip may now suit other people. */
export class TripPosted {
  constructor(readonly trip: Trip) {}
}

/** Completed or cancelled, with its bookings already settled. */
export class TripEnded {
  constructor(readonly trip: Trip) {}
}
