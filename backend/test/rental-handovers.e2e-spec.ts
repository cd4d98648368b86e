import { DAY, HOUR, MINUTE } from '@intercity/domain/durations';
import { ok, refused } from './support/client';
import { somePhoto } from './support/photos';
import {
  activeRental,
  COMPLAINT,
  confirmedRental,
  daysAhead,
  inspect,
  openDisputes,
  passUntil,
  ruling,
} from './support/rentals';
import { useTestServer } from './support/test-server';

const server = useTestServer();

describe('handover and return', () => {
  test('a confirmed return pays the owner, and the deposit follows 48 hours later', async () => {
    const { owner, renter, rental, path, latest } = await confirmedRental(server, {
      deposit: 2000,
    });
    await expect(inspect(owner, rental.id, 'handover')).rejects.toThrow('WRONG_STATUS');
    await passUntil(server, rental.pickupAt, -HOUR);
    const handover = await inspect(owner, rental.id, 'handover');
    await refused(owner.post(`${path}/inspection/confirm`, handover));
    expect((await ok(renter.post(`${path}/inspection/confirm`, handover))).status).toBe('active');

    await passUntil(server, rental.returnAt, -HOUR);
    await expect(inspect(renter, rental.id, 'return', { odometer: 49_999 })).rejects.toThrow(
      'ODOMETER_WENT_BACK',
    );
    const back = await inspect(renter, rental.id, 'return', { odometer: 50_420 });
    await ok(owner.post(`${path}/inspection/confirm`, back));
    await refused(owner.post(`${path}/inspection/confirm`, back));
    expect((await owner.wallet()).balance).toBe(270_000);

    await server.pass(48 * HOUR - MINUTE);
    expect(await renter.wallet()).toEqual({ balance: 500_000, held: 200_000 });
    await server.pass(MINUTE);
    expect(await renter.wallet()).toEqual({ balance: 700_000, held: 0 });
    expect(
      (await latest()).timeline.map(({ status }: { status: string }) => status).join(' '),
    ).toBe('requested confirmed handover_recorded active return_recorded returned closed');
    expect(await renter.notices()).toEqual([
      'rental_confirmed',
      'rental_pickup_soon',
      'rental_handover_recorded',
      'rental_started',
      'rental_return_soon',
      'rental_returned',
      'rental_deposit_released',
    ]);
    expect((await ok(owner.get('/me/car-earnings'))).items).toMatchObject([
      { earned: 270_000, expected: 0, daysRented: 3 },
    ]);
  });

  test('only the parties and operators open the photos, and only private ones are taken', async () => {
    const { owner, renter, rental } = await activeRental(server);
    const [photoUrl] = rental.handover.photoUrls;
    for (const viewer of [owner, renter, await server.operator()]) await ok(viewer.get(photoUrl));
    for (const viewer of [await server.person(), server.anonymous])
      await refused(viewer.get(photoUrl));

    const { fileUrl } = await ok(renter.upload('/photos', await somePhoto()));
    for (const photoUrls of [[fileUrl], [photoUrl]]) {
      await expect(inspect(renter, rental.id, 'return', { photoUrls })).rejects.toThrow(
        'UNKNOWN_PHOTO',
      );
    }
  });

  test('the owner must have seen a licence that we have not approved', async () => {
    const { owner, renter, rental, path } = await confirmedRental(server);
    await server.db.rows('UPDATE users SET "licenceVerified" = false WHERE id = $1', [renter.id]);
    await passUntil(server, rental.pickupAt);
    await expect(inspect(owner, rental.id, 'handover')).rejects.toThrow('LICENCE_NOT_SEEN');

    const record = await inspect(renter, rental.id, 'handover');
    const confirm = (licenceSeen: boolean) =>
      owner.post(`${path}/inspection/confirm`, { ...record, licenceSeen });
    expect((await refused(confirm(false))).code).toBe('LICENCE_NOT_SEEN');
    expect(await ok(confirm(true))).toMatchObject({ status: 'active', licenceSeen: true });
  });

  test('a corrected record cannot be confirmed unseen, and agreeing on it closes the case', async () => {
    const { owner, renter, rental, path, latest } = await activeRental(server);
    const mistaken = await inspect(renter, rental.id, 'return');
    await ok(owner.post(`${path}/inspection/dispute`, { ...mistaken, ...COMPLAINT }));
    const corrected = await inspect(renter, rental.id, 'return', { odometer: 50_900 });
    await server.pass(2 * DAY);
    expect(await latest()).toMatchObject({ status: 'active', disputes: ['return_disputed'] });

    const stale = owner.post(`${path}/inspection/confirm`, mistaken);
    expect((await refused(stale)).code).toBe('RENTAL_CHANGED');
    await ok(owner.post(`${path}/inspection/confirm`, corrected));
    expect(await openDisputes(server, rental.id)).toEqual([]);
  });

  test('an unanswered return stands after 24 hours, and an early one is not refunded', async () => {
    const { owner, renter, rental, path, latest } = await activeRental(server);
    const record = await inspect(renter, rental.id, 'return');
    server.clock.advance(DAY);
    await refused(owner.post(`${path}/inspection/dispute`, { ...record, ...COMPLAINT }));
    await server.pass();
    expect((await latest()).status).toBe('returned');
    expect(await renter.wallet()).toEqual({ balance: 700_000, held: 0 });
  });
});

describe('extensions', () => {
  test('more days are held at the frozen rate, and paid with the rest', async () => {
    const { owner, renter, car, rental, path } = await activeRental(server);
    await ok(owner.patch(`/cars/${car.id}`, { dailyRate: 1500 }));
    const rival = await server.person({ pounds: 5000 });
    const askForLastDay = () =>
      rival.post('/rentals', { carId: car.id, ...daysAhead(server, 4, 4) });
    await ok(askForLastDay());

    const endDate = server.clock.date(4);
    const { extension } = await ok(renter.post(`${path}/extension`, { endDate }));
    expect((await renter.wallet()).held).toBe(500_000);
    expect(
      await ok(owner.post(`${path}/extension/accept`, { extensionId: extension.id })),
    ).toMatchObject({ endDate, days: 5, amount: 500_000, extension: null });
    expect((await rival.wallet()).held).toBe(0);
    expect((await refused(askForLastDay())).code).toBe('CAR_DATES_OVERLAP');

    await ok(renter.post(`${path}/inspection/confirm`, await inspect(owner, rental.id, 'return')));
    expect((await owner.wallet()).balance).toBe(450_000);
  });

  test('taken days, no new day and more than 90 in all are refused', async () => {
    const { owner, renter, car, path } = await activeRental(server);
    await ok(owner.post(`/cars/${car.id}/block`, daysAhead(server, 4, 4)));
    const codeOf = async (lastDay: number) =>
      (await refused(renter.post(`${path}/extension`, { endDate: server.clock.date(lastDay) })))
        .code;
    expect(await codeOf(5)).toBe('CAR_DATES_OVERLAP');
    expect(await codeOf(2)).toBe('EXTENSION_TOO_SHORT');
    expect(await codeOf(90)).toBe('RENTAL_TOO_LONG');
  });

  test('its hold is released by a decline, a withdrawal, silence or the return', async () => {
    const { owner, renter, rental, path } = await activeRental(server);
    const endDate = server.clock.date(3);
    const endings = [
      (extensionId: string) => ok(owner.post(`${path}/extension/decline`, { extensionId })),
      () => ok(renter.post(`${path}/extension/withdraw`)),
      () => server.pass(12 * HOUR),
      () => inspect(renter, rental.id, 'return'),
    ];
    for (const end of endings) {
      await end((await ok(renter.post(`${path}/extension`, { endDate }))).extension.id);
      expect(await renter.wallet()).toEqual({ balance: 700_000, held: 300_000 });
    }
  });
});

describe('what goes to an operator', () => {
  test.each([
    ['renter_absent', 850_000, 135_000, 0],
    ['owner_absent', 1_000_000, 0, 1],
    ['called_off', 1_000_000, 0, 0],
  ])('a no-show ruled %s', async (ending, renterBalance, ownerBalance, strikes) => {
    const { owner, renter, rental, path } = await confirmedRental(server, { deposit: 2000 });
    await passUntil(server, rental.pickupAt);
    await refused(owner.post(`${path}/no-show`, COMPLAINT));
    await server.pass(30 * MINUTE);
    for (const party of [owner, renter]) await ok(party.post(`${path}/no-show`, COMPLAINT));
    expect(await openDisputes(server, rental.id)).toEqual(['renter_no_show', 'owner_no_show']);

    const operator = await server.operator();
    await refused(ruling(owner, rental.id, { ruling: ending }));
    const answers = await Promise.all(
      [1, 2].map(() => ruling(operator, rental.id, { ruling: ending })),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await renter.wallet()).toEqual({ balance: renterBalance, held: 0 });
    expect((await owner.wallet()).balance).toBe(ownerBalance);
    expect(
      await server.db.rows('SELECT FROM strikes WHERE "userId" = $1', [owner.id]),
    ).toHaveLength(strikes);
    expect(await openDisputes(server, rental.id)).toEqual([]);
  });

  test('a handover still unconfirmed a day after pickup, which the operator can uphold', async () => {
    const { owner, rental } = await confirmedRental(server);
    await passUntil(server, rental.pickupAt);
    await inspect(owner, rental.id, 'handover');
    await server.pass(DAY);
    expect(await openDisputes(server, rental.id)).toEqual(['no_handover']);

    const decision = { ruling: 'handed_over', odometer: 51_000 };
    expect(await ok(ruling(await server.operator(), rental.id, decision))).toMatchObject({
      status: 'active',
      handover: { status: 'confirmed', odometer: 51_000 },
    });
  });

  test('an overdue car alerts its owner and the next renter, then becomes a case', async () => {
    const { owner, renter, car, rental, path } = await activeRental(server);
    await ok(owner.patch(`/cars/${car.id}`, { instantBooking: true }));
    const next = await server.person({ verified: 'licence', pounds: 5000 });
    const book = () => ok(next.post('/rentals', { carId: car.id, ...daysAhead(server, 6, 6) }));
    const { id } = await book();

    await passUntil(server, rental.returnAt, 2 * HOUR);
    expect((await owner.notices()).at(-1)).toBe('rental_car_overdue');
    expect((await renter.notices()).at(-1)).toBe('rental_overdue');
    expect(await next.notices()).toEqual(['rental_car_delayed']);
    expect((await ok(next.get(`/rentals/${id}`))).isCarDelayed).toBe(true);
    expect((await book()).status).toBe('requested');

    await passUntil(server, rental.returnAt, DAY);
    expect(await openDisputes(server, rental.id)).toEqual(['overdue']);
    await server.pass(DAY);
    await ok(ruling(await server.operator(), rental.id, { ruling: 'ended' }));
    expect((await ok(owner.post(`${path}/claim`, { forLateDays: true }))).claim.lateDays).toBe(2);
  });

  test('a return that did not happen is struck out, and the rental runs on', async () => {
    const { owner, renter, rental, path } = await activeRental(server);
    const record = await inspect(renter, rental.id, 'return');
    await ok(owner.post(`${path}/inspection/dispute`, { ...record, ...COMPLAINT }));
    expect(
      await ok(ruling(await server.operator(), rental.id, { ruling: 'still_out' })),
    ).toMatchObject({ status: 'active', return: null, disputes: [] });
    await passUntil(server, rental.returnAt, DAY);
    expect(await openDisputes(server, rental.id)).toEqual(['overdue']);
  });
});
