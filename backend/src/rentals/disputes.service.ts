import type { DisputeReason } from '@intercity/domain/cases';
import { otherRole, type RentalRole } from '@intercity/domain/rentals';
import { Injectable } from '@nestjs/common';
import { CasesService } from '../cases/cases.service';
import { RentalEvidence } from './rental-evidence';
import { type News, RentalStore, subjectOf } from './rental-store';
import type { Rental } from './rental.entity';
import type { RentalComplaint } from './rentals.requests';

/** Puts a rental before an operator. Its money stays held until a ruling or an agreement. */
@Injectable()
export class DisputesService {
  constructor(
    private readonly store: RentalStore,
    private readonly evidence: RentalEvidence,
    private readonly cases: CasesService,
  ) {}

  async raise(
    rental: Rental,
    by: RentalRole,
    reason: DisputeReason,
    { note, photoUrls }: RentalComplaint,
  ): Promise<void> {
    await this.evidence.attach(by, rental, photoUrls);
    const others = rental.complaints.filter((complaint) => complaint.reason !== reason);
    await this.store.update(rental, { complaints: [...others, { reason, by, note, photoUrls }] });

    const against = otherRole(by);
    await this.cases.open({
      reason,
      note,
      subject: subjectOf(rental),
      reporterId: rental[`${by}Id`],
      againstId: rental[`${against}Id`],
    });
    await this.mark(rental, reason, { [against]: 'rental_disputed' });
  }

  /** For a deadline that passed in silence. */
  async refer(rental: Rental, reason: DisputeReason, against?: RentalRole): Promise<void> {
    const againstId = against && rental[`${against}Id`];
    await this.cases.open({ reason, subject: subjectOf(rental), againstId });
    await this.mark(rental, reason, { renter: 'rental_disputed', owner: 'rental_disputed' });
  }

  /** Call it after the change that leaves nothing to dispute. */
  async close(rental: Rental): Promise<void> {
    if (rental.disputes.length === 0) return;
    await this.cases.resolveDisputes(rental.id);
    await this.store.update(rental, { disputes: [] });
  }

  private async mark(rental: Rental, reason: DisputeReason, news: News): Promise<void> {
    const disputes = [...new Set([...rental.disputes, reason])];
    await this.store.update(rental, { disputes }, reason);
    await this.store.tell(rental, news);
  }
}
