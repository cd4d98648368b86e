import { Refusal } from '@intercity/domain/refusal';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock';
import { newId } from '../database/columns';
import { Database } from '../database/database';
import { Deals } from '../deals/deals';
import { EventBus } from '../events/event-bus';
import { PushSender } from '../notifications/push-sender';
import { AccountDeleted } from '../users/account.events';
import { PersonRated } from '../users/person-rated';
import { Rating } from './rating.entity';
import { dealNamedBy, type NewRating, type RatedDeal } from './ratings.requests';

@Injectable()
export class RatingsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly deals: Deals,
    private readonly push: PushSender,
    private readonly events: EventBus,
  ) {
    // A comment by or about someone often names them.
    events.on(AccountDeleted, ({ userId }) =>
      this.db.write(
        'UPDATE ratings SET comment = NULL WHERE "fromUserId" = $1 OR "toUserId" = $1',
        [userId],
      ),
    );
  }

  rate(fromUserId: string, { stars, comment, ...rated }: NewRating): Promise<Rating> {
    const [dealKind, dealId] = dealNamedBy(rated);
    return this.db.transaction(async () => {
      const deal = await this.deals.getFor(fromUserId, dealKind, dealId);
      if (deal.stage !== 'completed') throw new Refusal('RATING_TOO_EARLY');

      const rating = await this.db.insert(Rating, {
        id: newId(),
        createdAt: this.clock.now(),
        fromUserId,
        toUserId: deal.otherId,
        dealKind,
        dealId,
        carId: (fromUserId === deal.customerId && deal.carId) || null,
        stars,
        comment: comment ?? null,
      });

      if (rating.carId) await this.addToAverage('cars', rating.carId, stars);
      await this.addToAverage('users', rating.toUserId, stars);
      await this.events.publish(new PersonRated(rating.toUserId));
      await this.push.deliver(rating.toUserId, {
        type: 'rating_received',
        subject: { kind: dealKind, id: dealId },
      });
      return rating;
    });
  }

  givenBy(fromUserId: string, rated: RatedDeal): Promise<Rating | undefined> {
    const [, dealId] = dealNamedBy(rated);
    return this.db.row<Rating>('SELECT * FROM ratings WHERE "fromUserId" = $1 AND "dealId" = $2', [
      fromUserId,
      dealId,
    ]);
  }

  /** Rounding recovers the whole sum of earlier stars, so the mean stays exact. */
  private async addToAverage(table: 'users' | 'cars', id: string, stars: number): Promise<void> {
    await this.db.write(
      `UPDATE ${table} SET "ratingCount" = "ratingCount" + 1,
         "ratingAvg" = (round("ratingAvg" * "ratingCount") + $2) / ("ratingCount" + 1)
       WHERE id = $1`,
      [id, stars],
    );
  }
}
