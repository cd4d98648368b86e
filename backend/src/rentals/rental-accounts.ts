import { Refusal } from '@intercity/domain/refusal';
import type { Inspection } from '@intercity/domain/rentals';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { EventBus } from '../events/event-bus';
import { AccountDeleted, AccountDeletionAsked, AccountSuspended } from '../users/account.events';
import { StandingLowered } from '../verification/verification.events';
import { WalletService } from '../wallet/wallet.service';
import { CancellationsService } from './cancellations.service';
import { DeclinesService } from './declines.service';
import { RentalStore, roleIn } from './rental-store';
import { type Rental, RENTAL_IS_OPEN } from './rental.entity';

const THEIRS = `FROM rentals WHERE ("renterId" = $1 OR "ownerId" = $1)`;
const THEIR_OPEN = `${THEIRS} AND ${RENTAL_IS_OPEN}`;

// Their own cars too, so that nobody books one while the account is being closed.
const LOCK_CARS = `
  SELECT FROM cars WHERE id IN (SELECT id FROM cars WHERE "ownerId" = $1 UNION SELECT "carId" ${THEIR_OPEN})
  ORDER BY id FOR NO KEY UPDATE`;

/** Free text can name either person, whoever wrote it. Photos go with whoever took them. */
function scrubbed<Evidence extends object>(evidence: Evidence, isTheirs: boolean): Evidence {
  return { ...evidence, note: '', ...(isTheirs && { photoUrls: [] }) };
}

/** What a suspension, a revoked document or a deletion means for a person's rentals. */
@Injectable()
export class RentalAccounts {
  constructor(
    private readonly db: Database,
    private readonly store: RentalStore,
    private readonly wallets: WalletService,
    private readonly declines: DeclinesService,
    private readonly cancellations: CancellationsService,
    events: EventBus,
  ) {
    events.on(AccountSuspended, ({ userId }) => this.callOffUpcoming(userId));
    // A renter who has lost only a licence keeps the rental, and must show one at handover.
    events.on(StandingLowered, ({ user }) =>
      this.callOffUpcoming(user.id, ({ ownerId }) =>
        ownerId === user.id ? user.driverVerified : user.verification === 'verified',
      ),
    );
    events.on(AccountDeletionAsked, async ({ userId }) => {
      if ((await this.lockOpen(userId)).length > 0) throw new Refusal('RENTAL_STILL_OPEN');
    });
    events.on(AccountDeleted, ({ userId }) => this.forget(userId));
  }

  /** A car that may have changed hands still has to come back, and a dispute keeps its operator. */
  private async callOffUpcoming(
    userId: string,
    mayStay?: (rental: Rental) => boolean,
  ): Promise<void> {
    const open = (await this.lockOpen(userId)).filter((rental) => !mayStay?.(rental));
    await this.wallets.lock(open.map(({ renterId }) => renterId));
    for (const rental of open) {
      const isUpcoming = ['requested', 'confirmed'].includes(rental.status) && !rental.handover;
      if (isUpcoming && rental.disputes.length === 0) {
        await this.cancellations.end(rental, 'called_off');
        await this.store.tell(rental, { renter: 'rental_called_off', owner: 'rental_called_off' });
      } else {
        await this.declines.dropExtension(rental, 'declined');
      }
    }
  }

  private async lockOpen(userId: string): Promise<Rental[]> {
    await this.db.rows(LOCK_CARS, [userId]);
    return this.db.rows<Rental>(`SELECT * ${THEIR_OPEN} ORDER BY id FOR NO KEY UPDATE`, [userId]);
  }

  private async forget(userId: string): Promise<void> {
    const all = `SELECT * ${THEIRS} ORDER BY id FOR NO KEY UPDATE`;
    for (const rental of await this.db.rows<Rental>(all, [userId])) {
      const role = roleIn(rental, userId);
      const { car, claim, complaints } = rental;
      const record = (inspection: Inspection | null): Inspection | null =>
        inspection && scrubbed(inspection, inspection.recordedBy === role);
      await this.store.update(rental, {
        car: role === 'owner' ? { ...car, plate: null, handoverAddress: null } : car,
        handover: record(rental.handover),
        return: record(rental.return),
        claim: claim && scrubbed(claim, role === 'owner'),
        complaints: complaints.map((complaint) => scrubbed(complaint, complaint.by === role)),
        resolution: null,
      });
    }
  }
}
