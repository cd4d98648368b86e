import fc from 'fast-check';
import { pounds } from './money';
import { PLACES } from './places';
import { DEFAULT_RUNNING_COSTS, priceLevel, suggestedSeatPrice, tripCost } from './price-guide';
import { partPrice, partsOf, stopAt, wholeRoute } from './trip-legs';
import {
  bestLegFor,
  defaultLegPrices,
  planOf,
  planStops,
  reversedPlan,
  townsOnTheWay,
} from './trip-route';

const SEED = { seed: 2027 };
const DIRECT = { originPlaceId: 'cairo', destPlaceId: 'alexandria', pickupText: 'Ramses' };

const cityIds = PLACES.filter(({ kind }) => kind === 'city').map(({ id }) => id);
const anyPlan = fc
  .tuple(fc.shuffledSubarray(cityIds, { minLength: 2, maxLength: 6 }), fc.nat(180))
  .map(([[originPlaceId, destPlaceId, ...between], extraMinutes]) => ({
    originPlaceId,
    destPlaceId,
    pickupText: 'Here',
    dropoffText: 'There',
    stops: between.map((placeId) => ({ placeId, meetingPoint: placeId, extraMinutes })),
  }));

test('Cairo to Alexandria with three seats suggests EGP 240', () => {
  const cost = tripCost(DEFAULT_RUNNING_COSTS, stopAt(planStops(DIRECT), -1).km, pounds(0));
  expect(suggestedSeatPrice(cost.total, 3)).toBe(240);
});

test('a suggestion is always a price that can be posted', () => {
  expect(suggestedSeatPrice(pounds(10), 7)).toBe(20);
  expect(suggestedSeatPrice(pounds(9000), 1)).toBe(2000);
});

test.each([
  [191, 'low'],
  [192, 'fair'],
  [288, 'fair'],
  [289, 'high'],
])('beside 240, %d is %s', (price, level) =>
  expect(priceLevel(pounds(price), pounds(240))).toBe(level),
);

test('suggested towns lie on the way, in driving order', () => {
  const towns = townsOnTheWay(['cairo', 'alexandria']);
  expect(towns.filter((id) => ['damanhour', 'tanta', 'giza', 'mansoura'].includes(id))).toEqual([
    'tanta',
    'damanhour',
  ]);
});

test('a new stop goes where the car passes it', () => {
  const route = ['cairo', 'tanta', 'alexandria'];
  expect([bestLegFor(route, 'banha'), bestLegFor(route, 'damanhour')]).toEqual([0, 1]);
});

test('stops give back their plan, and the way back is as long', () => {
  fc.assert(
    fc.property(anyPlan, (plan) => {
      const stops = planStops(plan);
      expect(planOf(stops)).toEqual(plan);
      expect(stopAt(planStops(reversedPlan(plan)), -1).km).toBe(stopAt(stops, -1).km);
    }),
    SEED,
  );
});

test('a part costs at least 20, and never more than the whole route', () => {
  fc.assert(
    fc.property(anyPlan, fc.integer({ min: 20, max: 2000 }).map(pounds), (plan, pricePerSeat) => {
      const stops = planStops(plan);
      const fares = { pricePerSeat, legPrices: defaultLegPrices(stops, pricePerSeat) };
      expect(partPrice(fares, wholeRoute(stops))).toBe(pricePerSeat);
      for (const part of partsOf(stops)) {
        expect(partPrice(fares, part)).toBeGreaterThanOrEqual(20);
        expect(partPrice(fares, part)).toBeLessThanOrEqual(pricePerSeat);
      }
    }),
    SEED,
  );
});
