import fc from 'fast-check';
import { cancellationRefund } from './cancellation';
import { seatShare, splitWhenFull } from './cost-split';
import { afterFee, feeOn, toPiastres } from './money';
import { partsOf } from './trip-legs';

const SEEDED = { seed: 20270301, numRuns: 2000 };

const stopsAt = (...kms) => kms.map((km) => ({ km }));

const tripsWithASeat = fc
  .record({
    legs: fc.array(fc.record({ km: fc.nat(900), seatsLeft: fc.nat() }), {
      minLength: 1,
      maxLength: 5,
    }),
    seatsTotal: fc.integer({ min: 1, max: 7 }),
    sharedCost: fc.integer({ min: 20, max: 20_000 }),
    seatPrice: fc.integer({ min: 20, max: 2000 }),
    part: fc.nat(),
  })
  .map(({ legs, seatsTotal, sharedCost, seatPrice, part }) => {
    const stops = stopsAt(...legs.reduce((kms, { km }) => [...kms, kms.at(-1) + km], [0]));
    const legSeatsLeft = legs.map(({ seatsLeft }) => seatsLeft % seatsTotal);
    const parts = partsOf(stops);
    return {
      trip: { stops, seatsTotal, legSeatsLeft, sharedCost, estimatedCost: sharedCost },
      seat: { ...parts[part % parts.length], seatPrice },
    };
  });

const always = (check) => fc.assert(fc.property(tripsWithASeat, check), SEEDED);

test.each([
  [1, 400],
  [2, 267],
  [3, 200],
])('with cost 800 and price 400, each of %i riders pays %i', (riders, share) => {
  const trip = { stops: stopsAt(0, 216), seatsTotal: 3, legSeatsLeft: [3], sharedCost: 800 };
  expect(seatShare(trip, { fromIndex: 0, toIndex: 1, seatPrice: 400 }, riders)).toBe(share);
});

test('each leg is divided among the people on it', () => {
  const trip = {
    stops: stopsAt(0, 100, 300),
    seatsTotal: 3,
    legSeatsLeft: [0, 2],
    sharedCost: 600,
  };
  expect(seatShare(trip, { fromIndex: 0, toIndex: 1, seatPrice: 400 })).toBe(50);
  expect(seatShare(trip, { fromIndex: 0, toIndex: 2, seatPrice: 400 })).toBe(50 + 200);
});

test('legs that add up to a whole pound are not rounded to the next', () => {
  always(({ trip }) => {
    const sharedCost = (trip.seatsTotal + 1) * 100;
    const seat = { fromIndex: 0, toIndex: trip.stops.length - 1, seatPrice: 2000 };
    expect(seatShare({ ...trip, sharedCost }, seat, trip.seatsTotal)).toBe(100);
  });
});

test('a share lies between the price of a full car and the posted price, and falls as riders join', () => {
  always(({ trip, seat }) => {
    const share = seatShare(trip, seat);
    expect(Number.isInteger(share)).toBe(true);
    expect(share).toBeLessThanOrEqual(seat.seatPrice);
    expect(share).toBeGreaterThanOrEqual(seatShare(trip, seat, 1));
    expect(share).toBeGreaterThanOrEqual(splitWhenFull(trip, seat).seatShare);
  });
});

test('the pictured shares add up to the cost, unless the seats alone cover it', () => {
  always(({ trip, seat }) => {
    for (const sharedCost of [trip.sharedCost, null]) {
      const split = splitWhenFull({ ...trip, sharedCost }, seat);
      const fromSeats = split.seatShare * trip.seatsTotal;
      expect(fromSeats + split.driverShare).toBe(Math.max(split.cost, fromSeats));
    }
  });
});

test('paying seat by seat comes to the same piastre as paying for them together', () => {
  always(({ trip, seat }) => {
    const [price, seats] = [seatShare(trip, seat), trip.seatsTotal];
    const lateCharge = (held) => held - cancellationRefund(held, true);
    for (const part of [feeOn, afterFee, lateCharge, (held) => feeOn(lateCharge(held))]) {
      expect(part(toPiastres(price)) * seats).toBe(part(toPiastres(price, seats)));
    }
  });
});
