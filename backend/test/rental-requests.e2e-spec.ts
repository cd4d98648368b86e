import { DAY, HOUR, MINUTE } from '@intercity/domain/durations';
import { listCar } from './support/cars';
import { ok, refused } from './support/client';
import { confirmedRental, daysAhead, inspect, passUntil, requestedRental } from './support/rentals';
import { describeOnPostgres, useTestServer } from './support/test-server';

const server = useTestServer();
const UNTOUCHED = { balance: 1_000_000, held: 0 };

const strikesOf = (userId: string) =>
  server.db.rows('SELECT FROM strikes WHERE "userId" = $1', [userId]);
const aRenter = () => server.person({ verified: 'licence', pounds: 10_000 });

async function aCar(details?: object) {
  const owner = await server.person({ verified: 'driver' });
  return { owner, carId: (await listCar(owner, details)).id };
}

describe('asking for a car', () => {
  test('a request holds the rent and the deposit, and freezes the terms', async () => {
    const { owner, renter, car, rental, path } = await requestedRental(server, { deposit: 2000 });
    expect(rental).toMatchObject({ status: 'requested', days: 3, amount: 300_000 });
    expect(await renter.wallet()).toEqual({ balance: 500_000, held: 500_000 });
    expect(await owner.notices()).toEqual(['rental_requested']);

    await ok(owner.patch(`/cars/${car.id}`, { dailyRate: 5000, deposit: 0 }));
    expect(await ok(owner.post(`${path}/accept`))).toMatchObject({
      status: 'confirmed',
      amount: 300_000,
      terms: { dailyRate: 1000, deposit: 2000 },
    });
  });

  test('the plate and address show only while the rental stands, and only to its parties', async () => {
    const hidden = { plate: null, handoverAddress: null };
    const { owner, renter, rental, path, latest } = await requestedRental(server, {
      plate: 'س ط ر 1234',
      handoverAddress: '9 Road 233, Maadi',
    });
    expect(rental.car).toMatchObject(hidden);
    expect(await refused(renter.post(`${path}/accept`))).toMatchObject({ status: 403 });
    const stranger = await server.person();
    expect(await refused(stranger.get(path))).toMatchObject({ status: 404 });
    expect(await refused(stranger.post(`${path}/cancel`))).toMatchObject({ status: 404 });

    await ok(owner.post(`${path}/accept`));
    expect((await latest()).car.handoverAddress).toBe('9 Road 233, Maadi');
    expect(JSON.stringify(await latest())).not.toContain(owner.phone);
    expect((await ok(renter.post(`${path}/cancel`))).car).toMatchObject(hidden);
  });

  test('check 10: with the 10th to the 12th confirmed, only the 13th to the 14th passes', async () => {
    const { owner, carId } = await aCar();
    const renter = await aRenter();
    const ask = (first: string, last: string) =>
      renter.post('/rentals', { carId, startDate: `2027-09-${first}`, endDate: `2027-09-${last}` });
    await ok(owner.post(`/rentals/${(await ok(ask('10', '12'))).id}/accept`));

    for (const days of ['11-13', '09-13', '11-11', '08-10', '12-14']) {
      expect(await refused(ask(days.slice(0, 2), days.slice(3)))).toMatchObject({
        status: 409,
        code: 'CAR_DATES_OVERLAP',
      });
    }
    await ok(ask('13', '14'));
  });

  test('27 to 29 October is three days, though the clocks go back', async () => {
    const dates = { startDate: '2027-10-27', endDate: '2027-10-29' };
    const { carId } = await aCar();
    expect(await ok((await aRenter()).post('/rentals', { carId, ...dates }))).toMatchObject({
      days: 3,
      amount: 300_000,
      pickupAt: '2027-10-27T09:00:00.000+03:00',
      returnAt: '2027-10-29T21:00:00.000+02:00',
    });
  });

  test('a request that cannot stand names its cause and holds nothing', async () => {
    const { owner, carId } = await aCar({ deposit: 8000 });
    const renter = await aRenter();
    const codeOf = async (changes: object, by = renter) =>
      (await refused(by.post('/rentals', { carId, ...daysAhead(server, 3, 4), ...changes }))).code;

    expect(await codeOf({}, owner)).toBe('OWN_CAR');
    expect(await codeOf(daysAhead(server, 4, 3))).toBe('END_BEFORE_START');
    expect(await codeOf(daysAhead(server, 0, 1))).toBe('PICKUP_TOO_SOON');
    expect(await codeOf(daysAhead(server, 1, 91))).toBe('RENTAL_TOO_LONG');
    expect(await codeOf({ expectedAmount: 180_000 })).toBe('PRICE_CHANGED');
    expect(await codeOf({ expectedDeposit: 0 })).toBe('DEPOSIT_CHANGED');
    expect(await codeOf(daysAhead(server, 3, 5))).toBe('INSUFFICIENT_BALANCE');
    expect(await renter.wallet()).toEqual(UNTOUCHED);
  });

  test('instant booking is for an approved licence, and turns down the requests it overlaps', async () => {
    const { owner, carId } = await aCar({ instantBooking: true });
    const request = { carId, ...daysAhead(server, 3, 5) };
    const unlicensed = await server.person({ verified: 'identity', pounds: 10_000 });

    expect((await ok(unlicensed.post('/rentals', request))).status).toBe('requested');
    expect((await ok((await aRenter()).post('/rentals', request))).status).toBe('confirmed');
    expect(await unlicensed.wallet()).toEqual(UNTOUCHED);
    expect(await unlicensed.notices()).toEqual(['rental_unavailable']);
    expect(await owner.notices()).toEqual(['rental_requested', 'rental_booked']);
  });

  test('a retry after a lost reply gets the first answer', async () => {
    const [renter, { carId }] = [await aRenter(), await aCar()];
    const send = () =>
      ok(
        renter.post('/rentals', { carId, ...daysAhead(server, 3, 3) }).set('Idempotency-Key', 'k'),
      );
    expect(await send()).toEqual(await send());
    expect((await renter.wallet()).held).toBe(100_000);
  });
});

describe('a request that comes to nothing', () => {
  test('declining, blocking a day or removing the car releases it', async () => {
    const [declined, blocked, removed] = [
      await requestedRental(server, { deposit: 500 }),
      await requestedRental(server),
      await requestedRental(server),
    ];
    await ok(declined.owner.post(`${declined.path}/decline`));
    await ok(blocked.owner.post(`/cars/${blocked.car.id}/block`, daysAhead(server, 5, 6)));
    await ok(removed.owner.delete(`/cars/${removed.car.id}`));

    for (const { renter, latest } of [declined, blocked, removed]) {
      expect((await latest()).status).toBe('declined');
      expect(await renter.wallet()).toEqual(UNTOUCHED);
    }
  });

  test('it lapses after 12 hours, and cannot be accepted before the sweep comes', async () => {
    const { owner, renter, path, latest } = await requestedRental(server, { deposit: 500 });
    server.clock.advance(12 * HOUR);
    expect((await refused(owner.post(`${path}/accept`))).code).toBe('WRONG_STATUS');
    await server.pass();
    expect(await latest()).toMatchObject({ status: 'declined', ending: 'lapsed' });
    expect(await renter.wallet()).toEqual(UNTOUCHED);
  });

  test('it lapses at pickup when that comes sooner', async () => {
    const { renter, car, rental } = await requestedRental(server);
    await passUntil(server, rental.pickupAt, -3 * HOUR);
    const late = await ok(renter.post('/rentals', { carId: car.id, ...daysAhead(server, 0, 0) }));
    expect(late.answerBy).toBe(late.pickupAt);
  });
});

describe('cancelling', () => {
  test('a renter cancels free until 24 hours before pickup, and the days are free again', async () => {
    const { owner, renter, car, rental, path } = await confirmedRental(server, { deposit: 2000 });
    await passUntil(server, rental.pickupAt, -DAY);
    await ok(renter.post(`${path}/cancel`, { expectedRefund: 300_000 }));
    await refused(renter.post(`${path}/cancel`));

    expect(await renter.wallet()).toEqual(UNTOUCHED);
    expect(await owner.notices()).toEqual(['rental_requested', 'rental_renter_cancelled']);
    await ok(renter.post('/rentals', { carId: car.id, ...daysAhead(server, 1, 3) }));
  });

  test('later, half the rent and the whole deposit return, once that refund has been shown', async () => {
    const { owner, renter, rental, path, latest } = await confirmedRental(server, {
      deposit: 2000,
    });
    await passUntil(server, rental.pickupAt, MINUTE - DAY);
    const stale = renter.post(`${path}/cancel`, { expectedRefund: rental.refundIfCancelled });
    expect((await refused(stale)).code).toBe('REFUND_CHANGED');

    await ok(renter.post(`${path}/cancel`, { expectedRefund: (await latest()).refundIfCancelled }));
    expect(await renter.wallet()).toEqual({ balance: 850_000, held: 0 });
    expect((await owner.wallet()).balance).toBe(135_000);
  });

  test('an owner who cancels refunds everything and gets a strike', async () => {
    const { owner, renter, rental, path } = await confirmedRental(server, { deposit: 2000 });
    await passUntil(server, rental.pickupAt, -HOUR);
    expect((await ok(owner.post(`${path}/cancel`))).ending).toBe('owner_cancelled');
    expect(await renter.wallet()).toEqual(UNTOUCHED);
    expect(await strikesOf(owner.id)).toHaveLength(1);
  });

  test('it closes once a handover is recorded', async () => {
    const { owner, renter, rental, path } = await confirmedRental(server);
    await passUntil(server, rental.pickupAt);
    await inspect(renter, rental.id, 'handover');
    for (const party of [owner, renter]) await refused(party.post(`${path}/cancel`));
  });
});

test('my rentals page by urgency while current, and newest first once past', async () => {
  const { owner, carId } = await aCar({ dailyRate: 200 });
  const renter = await aRenter();
  const ids: string[] = [];
  for (const day of [9, 3, 7, 5, 11]) {
    ids.push((await ok(renter.post('/rentals', { carId, ...daysAhead(server, day, day) }))).id);
  }
  for (const id of ids.slice(0, 2)) await ok(owner.post(`/rentals/${id}/accept`));
  await ok(owner.post(`/rentals/${ids[4]}/decline`));

  async function listed(query: object, cursor?: string): Promise<number[]> {
    const { items, nextCursor } = await ok(
      owner.get('/me/rentals', { ...query, limit: 3, cursor }),
    );
    const rest = nextCursor ? await listed(query, nextCursor) : [];
    return [...items.map(({ id }: { id: string }) => ids.indexOf(id)), ...rest];
  }
  expect(await listed({})).toEqual([4, 3, 2, 1, 0]);
  expect(await listed({ role: 'owner', when: 'current', carId })).toEqual([3, 2, 1, 0]);
  expect(await listed({ when: 'past' })).toEqual([4]);
  expect(await listed({ role: 'renter' })).toEqual([]);
  expect((await ok(owner.get('/me/car-earnings'))).items).toMatchObject([
    { id: carId, earned: 0, expected: 36_000 },
  ]);
});

test('the database itself refuses two confirmed rentals that share a day', async () => {
  const { owner, renter, car, path } = await requestedRental(server);
  const { id } = await ok(renter.post('/rentals', { carId: car.id, ...daysAhead(server, 5, 6) }));
  await ok(owner.post(`${path}/accept`));
  await expect(
    server.db.rows(`UPDATE rentals SET status = 'confirmed', "dueAt" = "pickupAt" WHERE id = $1`, [
      id,
    ]),
  ).rejects.toMatchObject({ constraint: 'rentals_never_overlap' });
});

describeOnPostgres('races', () => {
  test.each([
    ['confirmations', false],
    ['instant bookings', true],
  ])(
    '50 overlapping %s at once leave one, and release every other hold',
    async (_, instantBooking) => {
      const { owner, carId } = await aCar({ instantBooking, deposit: 1000 });
      const renters = await Promise.all(Array.from({ length: 50 }, aRenter));
      const asked = await Promise.all(
        renters.map((renter, index) =>
          renter.post('/rentals', {
            carId,
            ...daysAhead(server, 3 + (index % 3), 5 + (index % 3)),
          }),
        ),
      );
      const answers = instantBooking
        ? asked
        : await Promise.all(asked.map(({ body }) => owner.post(`/rentals/${body.id}/accept`)));

      expect(answers.filter(({ body }) => body.status === 'confirmed')).toHaveLength(1);
      expect(answers.filter(({ status }) => status === 409)).toHaveLength(49);
      const wallets = await Promise.all(renters.map((renter) => renter.wallet()));
      expect(wallets.filter(({ balance }) => balance !== UNTOUCHED.balance)).toEqual([
        { balance: 600_000, held: 400_000 },
      ]);
    },
  );

  test('accepting, cancelling twice and the sweep, all at once, refund exactly once', async () => {
    for (let round = 0; round < 10; round++) {
      const { owner, renter, path } = await requestedRental(server, { deposit: 1000 });
      const [answers] = await Promise.all([
        Promise.all([
          owner.post(`${path}/accept`),
          renter.post(`${path}/cancel`),
          renter.post(`${path}/cancel`),
        ]),
        server.pass((round % 2) * 12 * HOUR),
      ]);
      expect(answers.filter(({ serverError }) => serverError)).toEqual([]);
      expect(await renter.wallet()).toEqual(UNTOUCHED);
    }
  });

  test('of an extension and a request for the same day, accepted at once, one wins', async () => {
    for (let round = 0; round < 10; round++) {
      const { owner, renter, car, path } = await confirmedRental(server);
      const day = daysAhead(server, 6, 6);
      const { extension } = await ok(renter.post(`${path}/extension`, { endDate: day.endDate }));
      const rival = await ok(renter.post('/rentals', { carId: car.id, ...day }));
      const answers = await Promise.all([
        owner.post(`${path}/extension/accept`, { extensionId: extension.id }),
        owner.post(`/rentals/${rival.id}/accept`),
      ]);
      expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
      expect((await renter.wallet()).held).toBe(400_000);
    }
  });
});
