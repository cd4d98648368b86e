import type { Piastres } from '@intercity/domain/money';
import { noShowReportedBy } from '@intercity/domain/rental-actions';
import { cancelsLate, refundOnCancelling } from '@intercity/domain/rental-money';
import type { CancelCause } from '@intercity/domain/rentals';
import { assertRefundShown } from '@intercity/domain/shown-amount';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock';
import { StrikesService } from '../strikes/strikes.service';
import { DeclinesService } from './declines.service';
import { DisputesService } from './disputes.service';
import { RentalFunds } from './rental-funds';
import { RentalStore, subjectOf } from './rental-store';
import type { Rental } from './rental.entity';
import type { RentalComplaint } from './rentals.requests';

const OWNERS_FAULT: CancelCause[] = ['owner_cancelled', 'owner_absent'];

/** Rentals that end before the car changes hands. */
@Injectable()
export class CancellationsService {
  constructor(
    private readonly clock: Clock,
    private readonly store: RentalStore,
    private readonly funds: RentalFunds,
    private readonly declines: DeclinesService,
    private readonly disputes: DisputesService,
    private readonly strikes: StrikesService,
  ) {}

  cancel(userId: string, rentalId: string, expectedRefund?: Piastres): Promise<Rental> {
    return this.store.act(userId, rentalId, 'cancel', async (rental, role) => {
      const now = this.clock.now();
      assertRefundShown(expectedRefund, refundOnCancelling(rental, role, now));
      await this.end(rental, `${role}_cancelled`, cancelsLate(rental, role, now));
      await this.store.tell(
        rental,
        role === 'renter'
          ? { owner: 'rental_renter_cancelled' }
          : { renter: 'rental_owner_cancelled' },
      );
    });
  }

  reportNoShow(userId: string, rentalId: string, complaint: RentalComplaint): Promise<Rental> {
    return this.store.act(userId, rentalId, 'report_no_show', (rental, role) =>
      this.disputes.raise(rental, role, noShowReportedBy(role), complaint),
    );
  }

  async end(rental: Rental, ending: CancelCause, isLate = false): Promise<void> {
    const paid = await this.funds.refund(rental, isLate);
    await this.declines.dropExtension(rental, 'withdrawn');
    await this.store.move(rental, 'cancelled', { ending, paid, endedAt: this.clock.now() });
    await this.disputes.close(rental);
    if (OWNERS_FAULT.includes(ending)) {
      await this.strikes.record(rental.ownerId, subjectOf(rental), true);
    }
  }
}
