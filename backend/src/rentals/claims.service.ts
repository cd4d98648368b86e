import { toInstant } from '@intercity/domain/cairo-time';
import { later } from '@intercity/domain/durations';
import { type Piastres, piastres } from '@intercity/domain/money';
import { Refusal } from '@intercity/domain/refusal';
import { CLAIM_WINDOW } from '@intercity/domain/rental-deadlines';
import {
  assertClaimStands,
  claimItemsOf,
  depositOf,
  largestAward,
} from '@intercity/domain/rental-money';
import type { Claim } from '@intercity/domain/rentals';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock';
import { DisputesService } from './disputes.service';
import { RentalEvidence } from './rental-evidence';
import { RentalFunds } from './rental-funds';
import { RentalStore } from './rental-store';
import type { Rental } from './rental.entity';
import type { NewClaim, RentalComplaint } from './rentals.requests';

function claimOn({ claim, status }: Rental): Claim {
  if (!claim) throw new Refusal('WRONG_STATUS', { status });
  return claim;
}

/** The deposit after the return: released, or claimed on. */
@Injectable()
export class ClaimsService {
  constructor(
    private readonly clock: Clock,
    private readonly evidence: RentalEvidence,
    private readonly store: RentalStore,
    private readonly funds: RentalFunds,
    private readonly disputes: DisputesService,
  ) {}

  make(ownerId: string, rentalId: string, given: NewClaim): Promise<Rental> {
    const { note, photoUrls } = given;
    return this.store.act(ownerId, rentalId, 'claim', async (rental) => {
      const items = claimItemsOf(rental, given);
      assertClaimStands(items, note);
      await this.evidence.attach('owner', rental, photoUrls);

      const answerBy = toInstant(later(this.clock.now(), CLAIM_WINDOW));
      const claim: Claim = {
        ...items,
        status: 'pending',
        note,
        photoUrls,
        answerBy,
        paid: piastres(0),
      };
      await this.store.update(rental, { claim }, 'claim_made');
      await this.store.tell(
        rental,
        { renter: 'rental_claim_made' },
        { amount: claim.amount, answerBy },
      );
    });
  }

  accept(renterId: string, rentalId: string): Promise<Rental> {
    return this.store.act(renterId, rentalId, 'accept_claim', async (rental) => {
      const { amount } = claimOn(rental);
      await this.settle(rental, 'accepted', amount);
      await this.store.tell(rental, { owner: 'rental_claim_paid' }, { amount });
    });
  }

  dispute(renterId: string, rentalId: string, complaint: RentalComplaint): Promise<Rental> {
    return this.store.act(renterId, rentalId, 'dispute_claim', async (rental, role) => {
      await this.store.update(rental, { claim: { ...claimOn(rental), status: 'disputed' } });
      await this.disputes.raise(rental, role, 'claim_disputed', complaint);
    });
  }

  /** The owner asks for nothing, or for nothing any more. */
  waive(ownerId: string, rentalId: string): Promise<Rental> {
    return this.store.act(ownerId, rentalId, 'release_deposit', async (rental) => {
      if (!rental.claim) return this.closeUnclaimed(rental);
      await this.settle(rental, 'withdrawn', piastres(0));
      await this.store.tell(rental, { renter: 'rental_claim_withdrawn' });
    });
  }

  async closeUnclaimed(rental: Rental): Promise<void> {
    await this.funds.releaseDeposit(rental);
    await this.store.update(rental, { claimBy: null }, 'closed');
    const amount = depositOf(rental);
    await this.store.tell(rental, amount > 0 ? { renter: 'rental_deposit_released' } : {}, {
      amount,
    });
  }

  /** A wallet cannot go below zero, so an award is paid as far as the renter's money goes. */
  async award(rental: Rental, amount: Piastres | undefined): Promise<void> {
    if (amount === undefined) throw new Refusal('REQUIRED').at('amount');
    const max = largestAward(rental, claimOn(rental));
    if (amount > max) throw new Refusal('AMOUNT_OUT_OF_RANGE', { min: 0, max }).at('amount');
    await this.settle(rental, 'ruled', await this.funds.collectableOf(rental, amount));
  }

  private async settle(rental: Rental, status: Claim['status'], paid: Piastres): Promise<void> {
    await this.funds.payClaim(rental, paid);
    const claim = { ...claimOn(rental), status, paid };
    await this.store.update(rental, { claim, claimBy: null }, paid > 0 ? 'claim_paid' : 'closed');
    await this.disputes.close(rental);
  }
}
