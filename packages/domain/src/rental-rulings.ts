import type { Range } from './limits';
import type { RentalState, RentalStatus } from './rentals';

/** An outer bound. Each claim sets its own, in `largestAward`. */
export const AWARD_POUNDS: Range = { min: 0, max: 100_000_000 };

const RULINGS_BY_STATUS = {
  confirmed: ['renter_absent', 'owner_absent', 'called_off', 'handed_over'],
  active: ['ended', 'still_out'],
  returned: ['award'],
} as const;

export const RENTAL_RULINGS = Object.values(RULINGS_BY_STATUS).flat();
export type RentalRuling = (typeof RENTAL_RULINGS)[number];

/** What an operator can decide now. `still_out` strikes out a return that did not happen. */
export function rulingsOn(rental: RentalState): RentalRuling[] {
  if (rental.disputes.length === 0) return [];
  const table: Partial<Record<RentalStatus, readonly RentalRuling[]>> = RULINGS_BY_STATUS;
  return (table[rental.status] ?? []).filter((ruling) => ruling !== 'still_out' || rental.return);
}
