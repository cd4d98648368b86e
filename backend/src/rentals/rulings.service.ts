import { Refusal } from '@intercity/domain/refusal';
import { openInspectionOf, readOdometer } from '@intercity/domain/rental-inspections';
import { rulingsOn } from '@intercity/domain/rental-rulings';
import { Injectable } from '@nestjs/common';
import { Audit } from '../audit/audit';
import { CasesService } from '../cases/cases.service';
import { CancellationsService } from './cancellations.service';
import { ClaimsService } from './claims.service';
import { DisputesService } from './disputes.service';
import { HandoversService } from './handovers.service';
import { RentalStore } from './rental-store';
import type { Rental } from './rental.entity';
import type { RentalDecision } from './rentals.requests';

/** An operator's decision takes the same path as the step that the two sides could not agree on. */
@Injectable()
export class RulingsService {
  constructor(
    private readonly store: RentalStore,
    private readonly cases: CasesService,
    private readonly audit: Audit,
    private readonly cancellations: CancellationsService,
    private readonly handovers: HandoversService,
    private readonly claims: ClaimsService,
    private readonly disputes: DisputesService,
  ) {}

  rule(operatorId: string, rentalId: string, decision: RentalDecision): Promise<Rental> {
    const { resolution, ...figures } = decision;
    return this.store.locked(rentalId, async (rental) => {
      if (!rulingsOn(rental).includes(decision.ruling)) {
        throw new Refusal('WRONG_STATUS', { status: rental.status });
      }
      await this.cases.resolveDisputes(rentalId, { operatorId, resolution });
      await this.store.update(rental, { resolution }, 'ruled');
      await this.correctOdometer(rental, decision);
      await this.carryOut(rental, decision);
      await this.audit.record(operatorId, 'rental.ruled', rentalId, figures);
      await this.store.tell(rental, { renter: 'rental_ruled', owner: 'rental_ruled' });
    });
  }

  private async correctOdometer(rental: Rental, { odometer }: RentalDecision): Promise<void> {
    const open = openInspectionOf(rental);
    if (odometer === undefined || !open) return;
    await this.store.update(rental, {
      [open.stage]: { ...open.inspection, odometer: readOdometer(odometer, rental) },
    });
  }

  private async carryOut(rental: Rental, { ruling, amount }: RentalDecision): Promise<void> {
    switch (ruling) {
      case 'renter_absent':
      case 'owner_absent':
      case 'called_off':
        return this.cancellations.end(rental, ruling, ruling === 'renter_absent');
      case 'handed_over':
        return this.handovers.start(rental);
      case 'ended':
        return this.handovers.finish(rental);
      case 'still_out':
        await this.store.update(rental, { return: null });
        return this.disputes.close(rental);
      case 'award':
        return this.claims.award(rental, amount);
    }
  }
}
