import { cancellationRefund, isLateCancellation } from './cancellation';
import { DAY } from './durations';
import type { Range } from './limits';
import { afterFee, type Piastres, piastres, type Pounds, toPiastres, totalOf } from './money';
import { Refusal } from './refusal';
import { overdueFrom } from './rental-deadlines';
import type { ClaimItems, RentalRole, RentalState } from './rentals';

export const FUEL_CLAIM_POUNDS: Range = { min: 0, max: 5000 };
export const DAMAGE_CLAIM_POUNDS: Range = { min: 0, max: 200_000 };

/** What an owner chooses to claim. Late days and kilometres are worked out, never typed. */
export interface ClaimChoices {
  forLateDays: boolean;
  forExtraKm: boolean;
  fuel: Pounds;
  damage: Pounds;
}

export const depositOf = ({ terms }: RentalState): Piastres => toPiastres(terms.deposit);

export function cancelsLate(rental: RentalState, role: RentalRole, now: Date): boolean {
  const isBinding = role === 'renter' && rental.status === 'confirmed';
  return isBinding && isLateCancellation(new Date(rental.pickupAt), now);
}

/** The rent that goes back to the renter. The deposit always goes back whole. */
export function refundOnCancelling(rental: RentalState, role: RentalRole, now: Date): Piastres {
  return cancellationRefund(rental.amount, cancelsLate(rental, role, now));
}

export function costOf({ paid, claim }: RentalState): Piastres {
  return piastres(paid + (claim?.paid ?? 0));
}

/** A claim is compensation, so it carries no fee. */
export function earningOf({ paid, claim }: RentalState): Piastres {
  return piastres(afterFee(paid) + (claim?.paid ?? 0));
}

/** When an operator ended the rental with no return on record, the days run until that ruling. */
export function lateDaysOf(rental: RentalState): number {
  const backAt = rental.return?.recordedAt ?? (rental.status === 'returned' && rental.endedAt);
  if (!backAt) return 0;
  const lateBy = new Date(backAt).getTime() - overdueFrom(rental).getTime();
  return Math.max(0, Math.ceil(lateBy / DAY));
}

export function kmDrivenOf(rental: RentalState): number | null {
  if (!rental.handover || !rental.return) return null;
  return rental.return.odometer - rental.handover.odometer;
}

/** A late day that is paid for brings its kilometres with it. */
function extraKmOf(rental: RentalState, paidLateDays: number): number {
  const { dailyKm, extraKmRate } = rental.terms;
  if (dailyKm === null || extraKmRate === 0) return 0;
  return Math.max(0, (kmDrivenOf(rental) ?? 0) - dailyKm * (rental.days + paidLateDays));
}

export function claimItemsOf(rental: RentalState, choices: ClaimChoices): ClaimItems {
  const lateDays = choices.forLateDays ? lateDaysOf(rental) : 0;
  const extraKm = choices.forExtraKm ? extraKmOf(rental, lateDays) : 0;
  const amounts = {
    lateAmount: toPiastres(rental.terms.dailyRate, lateDays),
    extraKmAmount: toPiastres(rental.terms.extraKmRate, extraKm),
    fuelAmount: toPiastres(choices.fuel),
    damageAmount: toPiastres(choices.damage),
  };
  return { lateDays, extraKm, ...amounts, amount: totalOf(Object.values(amounts)) };
}

export function assertClaimStands(items: ClaimItems, note: string): void {
  if (items.amount === 0) throw new Refusal('CLAIM_IS_EMPTY');
  if (items.damageAmount > 0 && !note) throw new Refusal('DAMAGE_NOT_DESCRIBED').at('note');
}

/** A claim takes the deposit first. */
export function splitClaim(
  rental: RentalState,
  amount: Piastres,
): { fromDeposit: Piastres; fromBalance: Piastres; depositLeft: Piastres } {
  const fromDeposit = piastres(Math.min(amount, depositOf(rental)));
  return {
    fromDeposit,
    fromBalance: piastres(amount - fromDeposit),
    depositLeft: piastres(depositOf(rental) - fromDeposit),
  };
}

/** Without the renter's consent, only what was priced at booking can go beyond the deposit. */
export function largestAward(rental: RentalState, claim: ClaimItems): Piastres {
  const chargeable = totalOf([depositOf(rental), claim.lateAmount, claim.extraKmAmount]);
  return piastres(Math.min(claim.amount, chargeable));
}
