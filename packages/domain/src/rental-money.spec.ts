import fc from 'fast-check';
import { cairoMoment, toInstant } from './cairo-time';
import { DAY, HOUR, later, MINUTE } from './durations';
import { pounds } from './money';
import { claimItemsOf, largestAward, lateDaysOf, splitClaim } from './rental-money';
import type { RentalState } from './rentals';

const returnAt = cairoMoment('2027-03-12', '21:00');
const EVERYTHING = { forLateDays: true, forExtraKm: true, fuel: pounds(0), damage: pounds(0) };

function returned({ lateBy = 0, km = 0, deposit = 0, dailyKm = 100 as number | null }) {
  return {
    status: 'returned',
    days: 3,
    terms: { dailyRate: 1000, deposit, dailyKm, extraKmRate: 5 },
    returnAt,
    handover: { odometer: 1000 },
    return: { odometer: 1000 + km, recordedAt: toInstant(later(returnAt, lateBy)) },
  } as RentalState;
}

test.each([
  [-DAY, 0],
  [2 * HOUR, 0],
  [2 * HOUR + MINUTE, 1],
  [26 * HOUR, 1],
  [26 * HOUR + MINUTE, 2],
])('a return %i ms after its time is %i days late', (lateBy, days) => {
  expect(lateDaysOf(returned({ lateBy }))).toBe(days);
});

test('each day that is paid for has its kilometres', () => {
  const rental = returned({ lateBy: DAY, km: 450 });
  expect(claimItemsOf(rental, EVERYTHING)).toMatchObject({ extraKm: 50, amount: 125_000 });
  expect(claimItemsOf(rental, { ...EVERYTHING, forLateDays: false }).amount).toBe(75_000);
  expect(claimItemsOf(returned({ km: 9000, dailyKm: null }), EVERYTHING).amount).toBe(0);
});

test('an award never takes more from the balance than late days and kilometres come to', () => {
  const facts = fc.record({ lateBy: fc.nat(5 * DAY), km: fc.nat(2000), deposit: fc.nat(10_000) });
  fc.assert(
    fc.property(facts, fc.nat(20_000), (given, damage) => {
      const rental = returned(given);
      const claim = claimItemsOf(rental, { ...EVERYTHING, damage: pounds(damage) });
      const { fromDeposit, fromBalance, depositLeft } = splitClaim(
        rental,
        largestAward(rental, claim),
      );
      expect(fromBalance).toBeLessThanOrEqual(claim.lateAmount + claim.extraKmAmount);
      expect(fromDeposit + fromBalance).toBeLessThanOrEqual(claim.amount);
      expect(fromDeposit + depositLeft).toBe(given.deposit * 100);
      expect(Math.min(fromBalance, depositLeft)).toBe(0);
    }),
    { seed: 5 },
  );
});
