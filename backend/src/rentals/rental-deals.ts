import { isUnderWay } from '@intercity/domain/rentals';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { type Deal, Deals } from '../deals/deals';
import { Statement } from '../wallet/statement';
import { Rental } from './rental.entity';

function stageOf(rental: Rental): Deal['stage'] {
  if (!rental.confirmedAt) return 'unagreed';
  if (isUnderWay(rental)) return 'agreed';
  return rental.status === 'returned' ? 'completed' : 'cancelled';
}

/** Lets chat, ratings and reports find the two sides of a rental. */
@Injectable()
export class RentalDeals {
  constructor(db: Database, deals: Deals, statement: Statement) {
    statement.describe('rental', `SELECT id, car ->> 'model' AS "carModel" FROM rentals`);
    deals.register('rental', async (id) => {
      const rental = await db.get(Rental, id);
      const { renterId: customerId, ownerId: providerId, endedAt, carId } = rental;
      return { kind: 'rental', id, customerId, providerId, stage: stageOf(rental), endedAt, carId };
    });
  }
}
