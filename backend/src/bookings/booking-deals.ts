import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { type Deal, Deals } from '../deals/deals';
import { Statement } from '../wallet/statement';

const AS_DEAL = `
  SELECT 'booking' AS kind, id, "passengerId" AS "customerId", "driverId" AS "providerId",
    "tripId", "endedAt",
    CASE WHEN "acceptedAt" IS NULL THEN 'unagreed'
      WHEN status IN ('completed', 'cancelled') THEN status ELSE 'agreed' END AS stage
  FROM bookings WHERE id = $1`;

/** Lets chat, ratings and reports find the two sides of a booking. */
@Injectable()
export class BookingDeals {
  constructor(db: Database, deals: Deals, statement: Statement) {
    statement.describe('booking', 'SELECT id, "fromPlaceId", "toPlaceId" FROM bookings');
    deals.register('booking', (id) => db.one<Deal>(AS_DEAL, [id]));
  }
}
