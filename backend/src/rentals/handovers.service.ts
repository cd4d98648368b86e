import { toInstant } from '@intercity/domain/cairo-time';
import { later } from '@intercity/domain/durations';
import { Refusal } from '@intercity/domain/refusal';
import { CLAIM_WINDOW, handoverDueBy, SILENCE_LIMIT } from '@intercity/domain/rental-deadlines';
import {
  mustSeeLicence,
  openInspectionOf,
  readInspectionPhotos,
  readLicenceSeen,
  readOdometer,
  type StagedInspection,
  stageOf,
} from '@intercity/domain/rental-inspections';
import { type Inspection, otherRole, type RentalRole } from '@intercity/domain/rentals';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock';
import { newId } from '../database/columns';
import { Database } from '../database/database';
import { User } from '../users/user.entity';
import { DeclinesService } from './declines.service';
import { DisputesService } from './disputes.service';
import { RentalEvidence } from './rental-evidence';
import { RentalFunds } from './rental-funds';
import { RentalStore } from './rental-store';
import type { Rental } from './rental.entity';
import type { InspectionConfirmation, InspectionDispute, NewInspection } from './rentals.requests';

const confirmed = (inspection: Inspection | null): Inspection | null =>
  inspection && { ...inspection, status: 'confirmed' };

/** The record that the caller looked at, unless it has been corrected since. */
function seenRecord(rental: Rental, inspectionId: string): StagedInspection {
  const open = openInspectionOf(rental);
  if (open?.inspection.id !== inspectionId) throw new Refusal('RENTAL_CHANGED');
  return open;
}

/** The car changing hands, at handover and at return. */
@Injectable()
export class HandoversService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly evidence: RentalEvidence,
    private readonly store: RentalStore,
    private readonly funds: RentalFunds,
    private readonly declines: DeclinesService,
    private readonly disputes: DisputesService,
  ) {}

  /** Recording again corrects one's own record, until the other side has confirmed it. */
  record(userId: string, rentalId: string, given: NewInspection): Promise<Rental> {
    const { stage, photoUrls, fuelPercent, note } = given;
    return this.store.act(userId, rentalId, 'inspect', async (rental, role) => {
      if (stage !== stageOf(rental)) throw new Refusal('WRONG_STATUS', { status: rental.status });
      await this.evidence.attach(role, rental, photoUrls);
      await this.checkLicence(rental, role, given.licenceSeen);

      const now = this.clock.now();
      const inspection: Inspection = {
        id: newId(),
        status: 'pending',
        recordedBy: role,
        recordedAt: rental[stage]?.recordedAt ?? toInstant(now),
        answerBy: toInstant(stage === 'return' ? later(now, SILENCE_LIMIT) : handoverDueBy(rental)),
        odometer: readOdometer(given.odometer, rental),
        photoUrls: readInspectionPhotos(photoUrls),
        fuelPercent,
        note,
      };
      if (stage === 'return') await this.declines.dropExtension(rental, 'withdrawn');
      await this.store.update(rental, { [stage]: inspection }, `${stage}_recorded`);
      await this.store.tell(rental, { [otherRole(role)]: `rental_${stage}_recorded` });
    });
  }

  confirm(userId: string, rentalId: string, answer: InspectionConfirmation): Promise<Rental> {
    return this.store.act(userId, rentalId, 'confirm_inspection', async (rental, role) => {
      const { stage } = seenRecord(rental, answer.inspectionId);
      await this.checkLicence(rental, role, answer.licenceSeen);
      await (stage === 'handover' ? this.start(rental) : this.finish(rental));
    });
  }

  dispute(userId: string, rentalId: string, answer: InspectionDispute): Promise<Rental> {
    return this.store.act(userId, rentalId, 'dispute_inspection', async (rental, role) => {
      const { stage, inspection } = seenRecord(rental, answer.inspectionId);
      await this.store.update(rental, { [stage]: { ...inspection, status: 'disputed' } });
      await this.disputes.raise(rental, role, `${stage}_disputed`, answer);
    });
  }

  async start(rental: Rental): Promise<void> {
    await this.store.move(rental, 'active', { handover: confirmed(rental.handover) });
    await this.disputes.close(rental);
    await this.store.tell(
      rental,
      { renter: 'rental_started', owner: 'rental_started' },
      { returnAt: toInstant(rental.returnAt) },
    );
  }

  /** Pays the owner for every booked day, and opens the time for a claim. */
  async finish(rental: Rental): Promise<void> {
    const endedAt = this.clock.now();
    await this.funds.payRent(rental);
    await this.declines.dropExtension(rental, 'withdrawn');
    await this.store.move(rental, 'returned', {
      return: confirmed(rental.return),
      paid: rental.amount,
      endedAt,
      claimBy: later(endedAt, CLAIM_WINDOW),
    });
    await this.disputes.close(rental);
    await this.store.tell(
      rental,
      { renter: 'rental_returned', owner: 'rental_paid' },
      { amount: rental.earning },
    );
  }

  private async checkLicence(rental: Rental, role: RentalRole, isSeen: boolean): Promise<void> {
    if (!mustSeeLicence(rental, role, await this.db.get(User, rental.renterId))) return;
    await this.store.update(rental, { licenceSeen: readLicenceSeen(isSeen) });
  }
}
