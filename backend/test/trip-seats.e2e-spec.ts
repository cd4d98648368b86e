import fc from 'fast-check';
import { act, requestSeats } from './support/bookings';
import { ok } from './support/client';
import { type Person, useTestServer } from './support/test-server';
import { driverWithTrip } from './support/trips';

const server = useTestServer();
const TOWNS = ['cairo', 'banha', 'tanta', 'alexandria'];
const LEGS = [0, 1, 2];

interface Wish {
  legs: number[];
  seats: number;
}

/** Counts seats by itself, and holds every answer of the server against that count. */
class Car {
  private readonly bookings: (Wish & { id: string; rider: Person; status: string })[] = [];

  constructor(
    private readonly driver: Person,
    private readonly trip: { id: string; seatsTotal: number },
  ) {}

  freeOn(leg: number) {
    return this.bookings
      .filter(({ status, legs }) => status === 'accepted' && legs.includes(leg))
      .reduce((free, { seats }) => free - seats, this.trip.seatsTotal);
  }

  async book(wish: Wish) {
    const { legs, seats } = wish;
    const rider = await server.person({ pounds: 1000 });
    const ends = { fromPlaceId: TOWNS[legs[0]], toPlaceId: TOWNS[legs.at(-1) + 1] };
    const answer = await requestSeats(rider, this.trip, { ...ends, seats });
    expect(answer.ok).toBe(this.fits(wish));
    if (answer.ok)
      this.bookings.push({ ...wish, rider, id: answer.body.id, status: answer.body.status });
  }

  async answer(verb: 'accept' | 'cancel', position: number) {
    const booking = this.bookings.at(position % this.bookings.length);
    if (!booking) return;
    const mayHappen =
      booking.status === 'pending' || (verb === 'cancel' && booking.status === 'accepted');
    const answer = await act(verb === 'accept' ? this.driver : booking.rider, verb, booking);
    expect(answer.serverError).toBe(false);
    if (!mayHappen) return;
    expect(answer.ok).toBe(true);
    booking.status = verb === 'accept' ? 'accepted' : 'cancelled';
    for (const other of this.bookings) {
      if (other.status === 'pending' && !this.fits(other)) other.status = 'declined';
    }
  }

  async expectSameCount() {
    const legSeatsLeft = LEGS.map((leg) => this.freeOn(leg));
    expect(Math.min(...legSeatsLeft)).toBeGreaterThanOrEqual(0);
    const status = legSeatsLeft.some(Boolean) ? 'open' : 'full';
    expect(await ok(this.driver.get(`/trips/${this.trip.id}`))).toMatchObject({
      legSeatsLeft,
      status,
    });
  }

  private fits({ legs, seats }: Wish) {
    return legs.every((leg) => this.freeOn(leg) >= seats);
  }
}

const anyStep = fc.oneof(
  fc.record({
    legs: fc.constantFrom([0], [1], [2], [0, 1], [1, 2], LEGS),
    seats: fc.integer({ min: 1, max: 2 }),
  }),
  fc.record({ verb: fc.constantFrom('accept', 'accept', 'cancel'), position: fc.nat(20) }),
);
const anyTrip = fc.record({ seatsTotal: fc.integer({ min: 1, max: 3 }), autoAccept: fc.boolean() });

test('no order of booking, accepting and cancelling oversells a leg or strands a free seat', async () => {
  const stops = TOWNS.slice(1, -1).map((placeId) => ({ placeId }));
  await fc.assert(
    fc.asyncProperty(
      anyTrip,
      fc.array(anyStep, { minLength: 8, maxLength: 20 }),
      async (offer, steps) => {
        const { driver, trip } = await driverWithTrip(server, { ...offer, stops });
        const car = new Car(driver, trip);
        for (const step of steps) {
          await ('verb' in step ? car.answer(step.verb, step.position) : car.book(step));
          await car.expectSameCount();
        }

        for (const leg of LEGS.filter((each) => car.freeOn(each) > 0)) {
          await car.book({ legs: [leg], seats: car.freeOn(leg) });
          await car.answer('accept', -1);
          expect(car.freeOn(leg)).toBe(0);
        }
        await car.expectSameCount();
      },
    ),
    { seed: 2027, numRuns: 25 },
  );
}, 180_000);
