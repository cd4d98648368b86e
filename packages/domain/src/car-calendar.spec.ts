import fc from 'fast-check';
import { addDays, datesIn, rangesOverlap } from './calendar';
import {
  assertDaysBlockable,
  assertDaysFree,
  CAR_DAY_STATES,
  type CarPeriod,
  runsOf,
  stateOn,
} from './car-calendar';
import { attempt, Refusal } from './refusal';

const SEEDED = { seed: 2027 };

const day = (number: number) => addDays('2027-02-28', number);
const march = (first: number, last: number) => ({ startDate: day(first), endDate: day(last) });
const anyRange = fc.tuple(fc.nat(60), fc.nat(9)).map(([first, more]) => march(first, first + more));
const anyPeriod = fc
  .tuple(anyRange, fc.constantFrom(...CAR_DAY_STATES))
  .map(([range, state]): CarPeriod => ({ ...range, state }));

it('names the days that overlap', () => {
  const rented: CarPeriod[] = [{ ...march(10, 12), state: 'rented' }];
  expect(attempt(() => assertDaysFree(march(11, 13), rented))).toMatchObject({
    code: 'CAR_DATES_OVERLAP',
    details: { days: '2027-03-11/2027-03-12' },
  });
});

it('lets only rented and blocked days stop a rental, and only rented days stop a block', () => {
  const property = fc.property(anyRange, fc.array(anyPeriod), (range, periods) => {
    const met = periods.filter((period) => rangesOverlap(period, range)).map(({ state }) => state);
    const refuses = (rule: typeof assertDaysFree) =>
      attempt(() => rule(range, periods)) instanceof Refusal;

    expect(refuses(assertDaysFree)).toBe(met.includes('rented') || met.includes('blocked'));
    expect(refuses(assertDaysBlockable)).toBe(met.includes('rented'));
  });
  fc.assert(property, SEEDED);
});

it('shows a rented day as rented, whoever else asked for it', () => {
  const periods: CarPeriod[] = [
    { ...march(9, 10), state: 'requested' },
    { ...march(10, 12), state: 'rented' },
  ];
  const states = [9, 10, 13].map((number) => stateOn(day(number), periods));
  expect(states).toEqual(['requested', 'rented', undefined]);
});

it('joins dates into the fewest runs that cover them', () => {
  const property = fc.property(fc.uniqueArray(fc.nat(40)), (numbers) => {
    const dates = numbers.map(day).sort();
    const runs = runsOf(dates);
    expect(runs.flatMap(datesIn)).toEqual(dates);
    expect(runs.some(({ endDate }) => dates.includes(addDays(endDate, 1)))).toBe(false);
  });
  fc.assert(property, SEEDED);
});
