import fc from 'fast-check';
import { piastres, totalOf } from './money';
import { earliestPayout } from './withdrawals';

const NOW = new Date(10);
const amounts = fc.integer({ min: 1, max: 1000 }).map(piastres);
const earning = fc.record({
  amount: amounts,
  reportableUntil: fc.nat(40).map((at) => new Date(at)),
});

it('pays out at the first moment when what stays covers what can still be reported', () => {
  const property = fc.property(fc.array(earning), fc.nat(3000), (earnings, stays) => {
    const reportableAt = (at: number) =>
      totalOf(earnings.filter((one) => +one.reportableUntil > at).map((one) => one.amount));

    const payout = earliestPayout(earnings, piastres(stays), NOW);

    expect(+payout).toBeGreaterThanOrEqual(+NOW);
    expect(reportableAt(+payout)).toBeLessThanOrEqual(stays);
    if (payout > NOW) expect(reportableAt(+payout - 1)).toBeGreaterThan(stays);
  });
  fc.assert(property, { seed: 2027 });
});
