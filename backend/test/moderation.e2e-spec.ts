import { DAY, HOUR } from '@intercity/domain/durations';
import {
  acceptedBooking,
  act,
  completedBooking,
  driveToTheEnd,
  pendingBooking,
} from './support/bookings';
import { type Client, nextEvent, ok, refused } from './support/client';
import { confirmedRental, passUntil, ruling } from './support/rentals';
import { acceptedJob } from './support/services';
import { describeOnPostgres, useTestServer } from './support/test-server';

const server = useTestServer();
let operator: Client;
beforeEach(async () => {
  operator = await server.operator();
});

const NOTE = 'السائق تحرك من غيري';

function report(by: Client, { id }: { id: string }, reason = 'no_show', kind = 'booking') {
  return by.post('/reports', { subject: { kind, id }, reason, note: NOTE });
}

/** EGP 500 was paid, of which the driver got 450. */
async function reportedRide() {
  const ride = await completedBooking(server);
  const { id } = await ok(report(ride.rider, ride.booking));
  const path = `/admin/cases/${id}`;
  return {
    ...ride,
    id,
    path,
    resolve: () => operator.post(`${path}/resolve`, { resolution: 'We are sorry.' }),
    refund: (amount: number, more = {}) =>
      operator.post(`${path}/refund`, { payerId: ride.rider.id, amount, ...more }),
  };
}

describe('filing a report', () => {
  test('gives operators the trip, both people and the payment', async () => {
    const { path, rider, driver, trip } = await reportedRide();
    expect(await ok(operator.get(path))).toMatchObject({
      kind: 'report',
      note: NOTE,
      tripId: trip.id,
      against: { id: driver.id },
      subject: {
        placeIds: ['cairo', 'alexandria'],
        amount: 50_000,
        timeline: expect.arrayContaining([expect.objectContaining({ status: 'started' })]),
      },
      parties: [
        { phone: rider.phone, isProvider: false, timesReported: 0 },
        { phone: driver.phone, isProvider: true, timesReported: 1 },
      ],
      payments: [{ payer: { id: rider.id }, paid: 50_000, refundable: 50_000 }],
    });
  });

  test('is hidden from the person reported, and closed to strangers', async () => {
    const { booking, driver, rider, path } = await reportedRide();
    const seen = await ok(driver.get('/reporting', { kind: 'booking', id: booking.id }));
    expect(seen.latest).toBeNull();
    expect(JSON.stringify(seen)).not.toContain(rider.phone);
    expect((await refused(report(await server.person(), booking))).code).toBe('NOT_FOUND');
    expect((await refused(rider.get(path))).code).toBe('FORBIDDEN');
  });

  test('needs an accepted booking, and no report still open', async () => {
    const pending = await pendingBooking(server);
    expect((await refused(report(pending.rider, pending.booking))).code).toBe('NOTHING_TO_REPORT');
    const { rider, booking, resolve } = await reportedRide();
    expect((await refused(report(rider, booking))).code).toBe('ALREADY_REPORTED');
    await ok(resolve());
    await ok(report(rider, booking, 'harassment'));
  });

  test('closes 48 hours after the scheduled arrival for money, and later for conduct', async () => {
    const { rider, driver, trip, booking } = await acceptedBooking(server);
    await driveToTheEnd(driver, trip);
    server.clock.set(trip.arriveAt);
    server.clock.advance(48 * HOUR - 1);
    const { reasons } = await ok(rider.get('/reporting', { kind: 'booking', id: booking.id }));
    expect(reasons).toContain('no_show');
    server.clock.advance(1);
    expect((await refused(report(rider, booking))).code).toBe('REPORTING_CLOSED');
    await ok(report(rider, booking, 'harassment'));
  });

  test('stops the payout until it is resolved, and the reporter reads the answer', async () => {
    const { driver, rider, booking, resolve } = await reportedRide();
    server.clock.advance(5 * DAY);
    operator = await server.operator();
    const { id } = await ok(
      driver.post('/withdrawals', {
        amount: 45_000,
        method: 'mobile_wallet',
        accountDetails: driver.phone,
      }),
    );
    const pay = () => operator.post(`/admin/withdrawals/${id}/pay`, { reference: 'FT-1' });
    await refused(pay());
    await ok(resolve());
    await ok(pay());
    expect(await rider.notices()).toContain('report_resolved');
    const { latest } = await ok(rider.get('/reporting', { kind: 'booking', id: booking.id }));
    expect(latest).toMatchObject({ status: 'resolved', resolution: 'We are sorry.' });
  });

  test('keeps no words about a deleted account, and pays it nothing', async () => {
    const { rider, driver, path, resolve, refund } = await reportedRide();
    await refused(driver.delete('/me'));
    await ok(resolve());
    await ok(
      operator.post(`/admin/users/${rider.id}/suspend`, { reason: `Called ${rider.phone}` }),
    );
    await ok(operator.post(`/admin/users/${rider.id}/restore`));
    const { id } = await ok(
      rider.post('/withdrawals', {
        amount: 50_000,
        method: 'mobile_wallet',
        accountDetails: rider.phone,
      }),
    );
    await ok(operator.post(`/admin/withdrawals/${id}/pay`, { reference: 'FT-2' }));
    await ok(rider.delete('/me'));

    expect(await ok(operator.get(path))).toMatchObject({ note: '', resolution: null });
    expect(JSON.stringify(await ok(operator.get('/admin/audit')))).not.toContain(rider.phone);
    expect((await refused(refund(100))).code).toBe('REFUND_TOO_LARGE');
  });
});

describe('refunds', () => {
  test('come from the driver as far as the balance goes, then from fees, up to what was paid', async () => {
    const { rider, driver, refund } = await reportedRide();
    await ok(refund(20_050));
    expect(await refused(refund(30_000))).toMatchObject({
      code: 'REFUND_TOO_LARGE',
      details: { max: 29_950 },
    });
    await refused(refund(0));
    await refused(refund(100, { payerId: driver.id }));
    expect((await ok(refund(29_950))).payments).toMatchObject([{ paid: 50_000, refundable: 0 }]);

    expect(await rider.wallet()).toEqual({ balance: 100_000, held: 0 });
    expect(await driver.wallet()).toEqual({ balance: 0, held: 0 });
    const { items } = await ok(driver.get('/notifications'));
    expect(JSON.stringify(items[0])).toContain('24950');
  });

  test('a companion reports, and is refunded for their own seat', async () => {
    const { rider, driver, trip, booking } = await acceptedBooking(server);
    const companion = await server.person({ pounds: 250 });
    const { token } = await ok(act(rider, 'invitations', booking));
    await ok(companion.post(`/invitations/${token}/accept`));
    await driveToTheEnd(driver, trip);
    const { id } = await ok(report(companion, booking));
    const refund = (amount: number) =>
      operator.post(`/admin/cases/${id}/refund`, { payerId: companion.id, amount });
    await refused(refund(25_001));
    await ok(refund(25_000));
    expect(await companion.wallet()).toEqual({ balance: 25_000, held: 0 });
  });

  test('a job that is still held ends, and the driver is paid the rest', async () => {
    const job = await acceptedJob(server);
    const { id } = await ok(report(job.requester, job, 'not_as_described', 'service_request'));
    const file = await ok(
      operator.post(`/admin/cases/${id}/refund`, { payerId: job.requester.id, amount: 20_000 }),
    );
    expect(file.payments).toMatchObject([{ paid: 30_000, isHeld: false }]);
    expect(await job.requester.wallet()).toEqual({ balance: 70_000, held: 0 });
    expect(await job.driver.wallet()).toEqual({ balance: 27_000, held: 0 });
  });
});

test('an SOS reaches operators at once, and is listed above older reports on every page', async () => {
  await reportedRide();
  const { rider, driver, trip } = await acceptedBooking(server);
  await ok(driver.post(`/trips/${trip.id}/start`));
  const alerted = nextEvent(await operator.connect(), 'refresh');
  await ok(rider.post(`/trips/${trip.id}/sos`, { position: { lat: 30.7885, lon: 31.0019 } }));
  await alerted;

  const { items } = await ok(operator.get('/admin/cases', { limit: 100 }));
  const first = await ok(operator.get('/admin/cases', { limit: 1 }));
  const rest = await ok(operator.get('/admin/cases', { limit: 100, cursor: first.nextCursor }));
  expect([...first.items, ...rest.items]).toEqual(items);
  expect(await ok(operator.get('/admin/queues'))).toMatchObject({
    cases: items.length,
    sosIds: [items[0].id],
  });
  expect(await ok(operator.get(`/admin/cases/${items[0].id}`))).toMatchObject({
    kind: 'sos',
    position: { nearPlaceId: 'tanta' },
    parties: [{ id: rider.id }, { id: driver.id }],
  });
});

test('a dispute is closed only by a ruling, so its money cannot be left held', async () => {
  const { rental, owner, renter } = await confirmedRental(server);
  await passUntil(server, rental.pickupAt, DAY);
  operator = await server.operator();
  const { items } = await ok(operator.get('/admin/cases'));
  const { id } = items.find(({ subjectId }: { subjectId: string }) => subjectId === rental.id);
  const closing = operator.post(`/admin/cases/${id}/resolve`, { resolution: 'Closed' });
  expect((await refused(closing)).code).toBe('DISPUTE_NEEDS_RULING');

  await ok(ruling(operator, rental.id, { ruling: 'renter_absent' }));
  expect(await ok(operator.get(`/admin/cases/${id}`))).toMatchObject({
    status: 'resolved',
    resolvedBy: 'Operator',
    parties: [{ id: renter.id }, { id: owner.id }],
    payments: [{ payer: { id: renter.id }, refundable: 150_000 }],
  });
});

test('suspending a driver takes the trip out of search, and refunds and tells its riders', async () => {
  const { rider, driver, trip } = await acceptedBooking(server);
  const path = `/admin/users/${driver.id}`;
  expect(await ok(operator.post(`${path}/suspend`, { reason: 'Forged licence' }))).toMatchObject({
    isSuspended: true,
    suspensionReason: 'Forged licence',
  });
  const search = {
    originPlaceId: 'cairo',
    destPlaceId: 'alexandria',
    date: server.clock.date(1),
    seats: 1,
  };
  expect(JSON.stringify(await ok(rider.get('/trips', search)))).not.toContain(trip.id);
  expect(await rider.wallet()).toEqual({ balance: 100_000, held: 0 });
  expect((await rider.notices()).at(-1)).toMatch(/cancelled/);
  expect((await refused(driver.patch('/me', { name: 'New Name' }))).code).toBe('ACCOUNT_SUSPENDED');

  expect(await ok(operator.post(`${path}/restore`))).toMatchObject({
    isSuspended: false,
    suspensionReason: null,
  });
  await ok(driver.patch('/me', { name: 'New Name' }));
  expect((await driver.notices()).slice(-2)).toEqual(['account_suspended', 'account_restored']);
});

describeOnPostgres('operators acting at once', () => {
  const successesOf = async (call: () => PromiseLike<{ status: number }>) => {
    const statuses = (await Promise.all([call(), call(), call(), call()])).map(
      ({ status }) => status,
    );
    expect(statuses.filter((status) => status !== 200 && status !== 409)).toEqual([]);
    return statuses.filter((status) => status === 200).length;
  };

  test('only one refunds, resolves or suspends', async () => {
    const { rider, driver, refund, resolve } = await reportedRide();
    expect(await successesOf(() => refund(10_000, { expectedRefundable: 50_000 }))).toBe(1);
    expect(await successesOf(() => refund(30_000))).toBe(1);
    expect(await successesOf(resolve)).toBe(1);
    expect(
      await successesOf(() =>
        operator.post(`/admin/users/${driver.id}/suspend`, { reason: 'No-show' }),
      ),
    ).toBe(1);
    expect(await rider.wallet()).toEqual({ balance: 90_000, held: 0 });
  });
});
