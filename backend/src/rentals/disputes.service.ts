import type { DisputeReason } from '@intercity/domain/cases';
import { otherRole, type RentalRole } from '@intercity/domain/rentals';
import { Injectable } from '@nestjs/common';
import { CasesService } from '../cases/cases.service';
import { type News, RentalStore, subjectOf } from './rental-store';
import type { Rental } from './rental.entity';

/** Puts a rental before an operator. Its money stays held until a ruling or an agreement. */
@Injectable()
export class DisputesService {
  constructor(
    private readonly store: RentalStore,
    private readonly cases: CasesService,
  ) {}

  async raise(
    rental: Rental,
    role: RentalRole,
    reason: DisputeReason,
    note: string,
  ): Promise<void> {
    const against = otherRole(role);
    await this.cases.open({
      reason,
      note,
      subject: subjectOf(rental),
      reporterId: rental[`${role}Id`],
      againstId: rental[`${against}Id`],
    });
    await this.note(rental, reason, { [against]: 'rental_disputed' });
  }

  /** For a deadline that passed in silence. */
  async refer(rental: Rental, reason: DisputeReason, against?: RentalRole): Promise<void> {
    const againstId = against && rental[`${against}Id`];
    await this.cases.open({ reason, subject: subjectOf(rental), againstId });
    await this.note(rental, reason, { renter: 'rental_disputed', owner: 'rental_disputed' });
  }

  /** Call it after the change that leaves nothing to dispute. */
  async close(rental: Rental): Promise<void> {
    if (rental.disputes.length === 0) return;
    await this.cases.resolveDisputes(rental.id);
    await this.store.update(rental, { disputes: [] });
  }

  private async note(rental: Rental, reason: DisputeReason, news: News): Promise<void> {
    const disputes = [...new Set([...rental.disputes, reason])];
    await this.store.update(rental, { disputes }, reason);
    await this.store.tell(rental, news);
  }
}
