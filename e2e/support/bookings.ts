import type { Api, NewBooking } from '@intercity/api-client';

export function bookSeats(rider: Api, trip: { id: string }, changes: Partial<NewBooking> = {}) {
  return rider.call('bookSeats', { body: { tripId: trip.id, seats: 1, ...changes } });
}
