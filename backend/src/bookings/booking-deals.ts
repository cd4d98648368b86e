import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { type Deal, Deals } from '../deals/deals';
import { Statement } from '../wallet/statement';
import { Booking } from './booking.entity';

function stageOf({ status, acceptedAt }: Booking): Deal['stage'] {
  if (!acceptedAt) return 'unagreed';
  return status === 'completed' || status === 'cancelled' ? status : 'agreed';
}

/** Lets chat, ratings and reports find the two sides of a booking. */
@Injectable()
export class BookingDeals {
  constructor(db: Database, deals: Deals, statement: Statement) {
    statement.describe('booking', 'SELECT id, "fromPlaceId", "toPlaceId" FROM bookings');
    deals.register('booking', async (id) => {
      const booking = await db.get(Booking, id);
      const { passengerId: customerId, driverId: providerId, endedAt, tripId } = booking;
      return {
        kind: 'booking',
        id,
        customerId,
        providerId,
        stage: stageOf(booking),
        endedAt,
        tripId,
      };
    });
  }
}
