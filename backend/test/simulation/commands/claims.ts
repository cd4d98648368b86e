import { CLAIM_TIME } from '../model/claim';
import { Rental } from '../model/rental';
import { on, SOME_WORDS } from './command';

export const CLAIM_COMMANDS = {
  'claim on a deposit': on(Rental, 8, (rental, dice) => {
    const choices = {
      forLateDays: dice.percent(70),
      forExtraKm: dice.percent(70),
      fuel: dice.percent(40) ? dice.between(1, 500) : 0,
      damage: dice.percent(40) ? dice.between(1, 3000) : 0,
    };
    const sums = rental.sumsOf(choices);
    return {
      by: rental.car.owner,
      evenIfSuspended: true,
      path: `/rentals/${rental.id}/claim`,
      body: { ...choices, note: SOME_WORDS },
      isAllowed: rental.isSettling && !rental.claim && !rental.isDue && sums.amount > 0,
      apply: () => (rental.claim = { ...sums, answerBy: rental.world.now + CLAIM_TIME }),
    };
  }),

  'accept a claim': on(Rental, 2, (rental) => {
    const { claim, customer } = rental;
    if (!claim) return undefined;
    return {
      by: customer,
      evenIfSuspended: true,
      path: `/rentals/${rental.id}/claim/accept`,
      isAllowed: rental.isSettling && claim.amount <= rental.deposit + customer.balance,
      apply: () => rental.settle(claim.amount),
    };
  }),

  'dispute a claim': on(Rental, 3, ({ id, customer, claim, isSettling, disputes }) => ({
    by: customer,
    evenIfSuspended: true,
    path: `/rentals/${id}/claim/dispute`,
    body: { note: SOME_WORDS },
    isAllowed: isSettling && claim !== undefined && !disputes.has('claim'),
    apply: () => disputes.add('claim'),
  })),

  'release a deposit': on(Rental, 1, (rental) => ({
    by: rental.car.owner,
    evenIfSuspended: true,
    path: `/rentals/${rental.id}/release-deposit`,
    isAllowed: rental.isSettling,
    apply: () => rental.settle(0),
  })),
};
