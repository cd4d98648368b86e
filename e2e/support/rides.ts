import type { NewBooking, NewTrip } from '@intercity/api-client';
import { bookSeats } from './bookings';
import { createPerson } from './people';
import type { Server } from './server';
import { postTrip } from './trips';

/** A new driver and passenger, with an accepted booking on tomorrow's trip. */
export async function agreedRide(
  server: Server,
  tripChanges?: Partial<NewTrip>,
  bookingChanges?: Partial<NewBooking>,
) {
  const driver = await createPerson(server, { name: 'كريم شوقي', verified: 'driver' });
  const rider = await createPerson(server, { name: 'منى حسن', pounds: 1000 });
  const trip = await postTrip(server, driver, { autoAccept: true, ...tripChanges });
  return { driver, rider, trip, booking: await bookSeats(rider, trip, bookingChanges) };
}
