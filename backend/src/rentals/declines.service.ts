import type { DateRange } from '@intercity/domain/calendar';
import type { DeclineCause } from '@intercity/domain/rentals';
import { Injectable } from '@nestjs/common';
import { CarDatesBlocked, CarWithdrawn } from '../cars/car.events';
import { Clock } from '../clock/clock';
import { Database } from '../database/database';
import { EventBus } from '../events/event-bus';
import { WalletService } from '../wallet/wallet.service';
import { RentalFunds } from './rental-funds';
import { RentalStore } from './rental-store';
import type { Rental } from './rental.entity';

const ALL_DAYS: DateRange = { startDate: '-infinity', endDate: 'infinity' };

const ASKING_FOR = `
  SELECT * FROM rentals
  WHERE "carId" = $1 AND status IN ('requested', 'confirmed', 'active') AND CASE status
    WHEN 'requested' THEN "startDate" <= $3 AND "endDate" >= $2
    ELSE (extension->>'startDate')::date <= $3 AND (extension->>'endDate')::date >= $2 END
  ORDER BY id FOR NO KEY UPDATE`;

/** Turns down requests for a car's days, and releases their money. The car must be locked. */
@Injectable()
export class DeclinesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly store: RentalStore,
    private readonly funds: RentalFunds,
    private readonly wallets: WalletService,
    events: EventBus,
  ) {
    events.on(CarDatesBlocked, ({ carId, range }) => this.declineAllFor(carId, range));
    events.on(CarWithdrawn, ({ carId }) => this.declineAllFor(carId, ALL_DAYS));
  }

  async declineRequest(rental: Rental, ending: DeclineCause): Promise<void> {
    await this.store.move(rental, 'declined', { ending, endedAt: this.clock.now() });
    await this.funds.releaseAll(rental);
    await this.store.tell(rental, { renter: `rental_${ending}` });
  }

  /** Does nothing when no extension is waiting. */
  async dropExtension(rental: Rental, cause: 'declined' | 'lapsed' | 'withdrawn'): Promise<void> {
    if (!rental.extension) return;
    await this.funds.releaseExtension(rental);
    await this.store.update(rental, { extension: null }, `extension_${cause}`);
    await this.store.tell(
      rental,
      cause === 'withdrawn' ? {} : { renter: 'rental_extension_declined' },
    );
  }

  /** `payerIds` are about to pay in this transaction, so their wallets join the ordered lock. */
  async declineAllFor(carId: string, range: DateRange, payerIds: string[] = []): Promise<void> {
    const asking = await this.db.rows<Rental>(ASKING_FOR, [carId, range.startDate, range.endDate]);
    if (asking.length === 0) return;
    await this.wallets.lock([...payerIds, ...asking.map(({ renterId }) => renterId)]);
    for (const rental of asking) {
      if (rental.status === 'requested') await this.declineRequest(rental, 'unavailable');
      else await this.dropExtension(rental, 'declined');
    }
  }
}
