import { Rental } from '../model/rental';
import { type Move, on, SOME_WORDS } from './command';

function rulingOn(rental: Rental, status: Rental['status'], decision: object): Omit<Move, 'apply'> {
  return {
    by: 'operator',
    path: `/admin/rentals/${rental.id}/ruling`,
    body: { ...decision, resolution: SOME_WORDS },
    isAllowed: rental.status === status && rental.disputes.size > 0,
  };
}

const rule = (ruling: string, status: Rental['status'], carryOut: (rental: Rental) => void) =>
  on(Rental, 5, (rental) => ({
    ...rulingOn(rental, status, { ruling }),
    apply: () => carryOut(rental),
  }));

export const RULING_COMMANDS = {
  'rule the renter absent': rule('renter_absent', 'confirmed', (rental) =>
    rental.cancel(rental.rent / 2),
  ),
  'rule the owner absent': rule('owner_absent', 'confirmed', (rental) =>
    rental.cancel(0, rental.car.owner),
  ),
  'rule a rental called off': rule('called_off', 'confirmed', (rental) => rental.cancel(0)),
  'rule a car handed over': rule('handed_over', 'confirmed', (rental) => rental.changeHands()),
  'rule a rental ended': rule('ended', 'active', (rental) => rental.changeHands()),

  'rule a car still out': on(Rental, 8, (rental) => {
    const ruling = rulingOn(rental, 'active', { ruling: 'still_out' });
    return {
      ...ruling,
      isAllowed: ruling.isAllowed && rental.inspection !== undefined,
      apply() {
        delete rental.inspections.return;
        rental.disputes.clear();
      },
    };
  }),

  'rule on a claim': on(Rental, 5, (rental, dice) => {
    const { claim, deposit, customer } = rental;
    if (!claim) return undefined;
    const amount = dice.percent(15) ? 0 : dice.upTo(claim.largestAward);
    const ruling = rulingOn(rental, 'returned', { ruling: 'award', amount });
    return {
      ...ruling,
      isAllowed: ruling.isAllowed && amount <= claim.largestAward,
      apply: () => rental.settle(Math.min(amount, deposit + customer.balance)),
    };
  }),
};
