import { HOUR } from '@intercity/domain/durations';
import { balanceChange } from '@intercity/domain/wallet';
import { PAYOUT_RESERVATION } from '@intercity/domain/withdrawals';
import { auditedActions } from './support/audit';
import { acceptedBooking, completedBooking, pendingBooking } from './support/bookings';
import { type Client, ok, refused } from './support/client';
import { addColleague } from './support/colleagues';
import { AN_IBAN, statementOf, toBank } from './support/payments';
import { describeOnPostgres, useTestServer } from './support/test-server';

const server = useTestServer();

const withdraw = (person: Client, amount: number, changes: object = {}) =>
  person.post('/withdrawals', { ...toBank(amount), ...changes });
const pay = (operator: Client, { id }) =>
  operator.post(`/admin/withdrawals/${id}/pay`, { reference: 'TRX-1' });
const reject = (operator: Client, { id }) =>
  operator.post(`/admin/withdrawals/${id}/reject`, { reason: 'wrong_account' });
const reserve = (operator: Client, { id }) => operator.post(`/admin/withdrawals/${id}/reserve`);
const release = (operator: Client, { id }) => operator.post(`/admin/withdrawals/${id}/release`);

async function inQueue(operator: Client, { id }) {
  const { items } = await ok(operator.get('/admin/withdrawals', { limit: 100 }));
  return items.find((payout) => payout.id === id);
}

test('check 11: with 500 available and 500 held, 600 is refused and 500 goes through', async () => {
  const { rider } = await pendingBooking(server);
  const answer = await refused(withdraw(rider, 60_000));
  expect(answer).toMatchObject({
    status: 400,
    fields: { amount: { code: 'MORE_THAN_AVAILABLE' } },
  });
  expect(await rider.wallet()).toEqual({ balance: 50_000, held: 50_000 });

  await ok(withdraw(rider, 50_000));
  expect(await rider.wallet()).toEqual({ balance: 0, held: 50_000 });
});

test.each([
  [{ amount: 9999 }, 'amount', 'WITHDRAWAL_TOO_SMALL'],
  [{ amount: -10_000 }, 'amount', 'AMOUNT_OUT_OF_RANGE'],
  [{ accountDetails: '01001234567' }, 'accountDetails', 'INVALID_IBAN'],
  [{ method: 'mobile_wallet', accountDetails: AN_IBAN }, 'accountDetails', 'INVALID_PHONE'],
  [{ method: 'cash' }, 'method', 'NOT_A_CHOICE'],
])('%j is refused beside its field', async (changes, field, code) => {
  const { fields } = await refused(withdraw(await server.person({ pounds: 500 }), 10_000, changes));
  expect(fields[field].code).toBe(code);
});

test('paying needs a reference, and rejecting gives the money back', async () => {
  const [person, operator] = [await server.person({ pounds: 500 }), await server.operator()];
  const toWallet = { method: 'mobile_wallet', accountDetails: '٠١٠٠ ١٢٣ ٤٥٦٧' };
  const first = await ok(withdraw(person, 10_050, toWallet));
  const second = await ok(withdraw(person, 20_000));
  expect(first).toMatchObject({ status: 'requested', accountDetails: '+201001234567' });
  await refused((await server.person()).get(`/withdrawals/${first.id}`));

  await refused(operator.post(`/admin/withdrawals/${first.id}/pay`, {}));
  expect(await ok(pay(operator, first))).toMatchObject({ status: 'paid', reference: 'TRX-1' });
  await ok(reject(operator, second));

  expect(await person.wallet()).toEqual({ balance: 39_950, held: 0 });
  expect(await statementOf(person)).toEqual([
    ['refund', 20_000, 'done'],
    ['withdrawal', 20_000, 'failed'],
    ['withdrawal', 10_050, 'done'],
    ['topup', 50_000, 'done'],
  ]);
  expect(await person.notices()).toEqual(['withdrawal_paid', 'withdrawal_rejected']);
  expect(await auditedActions(server, first.id)).toEqual(['withdrawal.paid']);
});

test('a statement names the ride, and its signed lines add up to the balance', async () => {
  const { rider, driver } = await completedBooking(server);
  for (const person of [rider, driver]) {
    const { items } = await ok(person.get('/wallet/transactions'));
    expect(items[0].about).toEqual({ fromPlaceId: 'cairo', toPlaceId: 'alexandria' });
    const total = items.reduce((sum, line) => sum + balanceChange(line), 0);
    expect(total).toBe((await person.wallet()).balance);
  }
});

test('earnings wait until 48 hours after the scheduled arrival, but own money does not', async () => {
  const { driver, trip } = await completedBooking(server);
  const topUp = await ok(driver.post('/top-ups', { amount: 20_000 }));
  await ok(driver.post(`/top-ups/${topUp.id}/confirm`));
  const [own, earned] = [await ok(withdraw(driver, 20_000)), await ok(withdraw(driver, 45_000))];
  const payableAt = Date.parse(trip.arriveAt) + 48 * HOUR;
  expect(Date.parse(earned.payableAt)).toBe(payableAt);

  const operator = await server.operator();
  await ok(pay(operator, own));
  expect(await inQueue(operator, earned)).toMatchObject({ obstacle: 'recent_earnings' });
  expect(await refused(pay(operator, earned))).toMatchObject({ code: 'PAYOUT_TOO_EARLY' });

  await server.pass(payableAt - server.clock.now().getTime());
  await ok(pay(await server.operator(), earned));
});

test.each([
  ['early', 0],
  ['late', 6],
  ['by its deadline', 12],
])(
  'the money of a trip completed %s is reportable or payable, never both',
  async (_when, hoursLate) => {
    const { rider, driver, trip, booking } = await acceptedBooking(server);
    const passUntil = (afterArrival: number) =>
      server.pass(Date.parse(trip.arriveAt) + afterArrival - server.clock.now().getTime());
    const reasons = async () =>
      (await ok(rider.get('/reporting', { kind: 'booking', id: booking.id }))).reasons;
    await ok(driver.post(`/trips/${trip.id}/start`));
    if (hoursLate > 0) await passUntil(hoursLate * HOUR);
    if (hoursLate < 12) await ok(driver.post(`/trips/${trip.id}/complete`));
    const earned = await ok(withdraw(driver, 45_000));

    await passUntil(48 * HOUR - 1);
    const operator = await server.operator();
    expect(await reasons()).toContain('no_show');
    expect(await refused(pay(operator, earned))).toMatchObject({ code: 'PAYOUT_TOO_EARLY' });

    await passUntil(48 * HOUR);
    expect(await reasons()).toEqual(['unsafe_driving', 'harassment', 'other']);
    await ok(pay(operator, earned));
  },
);

test('an open report stops a payout, but not its rejection', async () => {
  const { rider, driver, booking } = await completedBooking(server);
  const withdrawal = await ok(withdraw(rider, 10_000));
  const subject = { kind: 'booking', id: booking.id };
  await ok(driver.post('/reports', { subject, reason: 'other', note: 'He damaged the seat.' }));

  const operator = await server.operator();
  expect(await inQueue(operator, withdrawal)).toMatchObject({ obstacle: 'open_report' });
  expect(await ok(rider.get(`/withdrawals/${withdrawal.id}`))).toMatchObject({
    awaitsReport: true,
  });
  await refused(reserve(operator, withdrawal));
  expect(await refused(pay(operator, withdrawal))).toMatchObject({ code: 'PAYOUT_AWAITS_REPORT' });
  await ok(reject(operator, withdrawal));
});

test('a reservation keeps colleagues off a withdrawal until it is released or lapses', async () => {
  const withdrawal = await ok(withdraw(await server.person({ pounds: 500 }), 10_000));
  const operator = await server.operator();
  const { desk: colleague } = await addColleague(server, operator, 'Mona');

  await ok(reserve(operator, withdrawal));
  await ok(release(colleague, withdrawal));
  for (const act of [reserve, reject]) {
    expect(await refused(act(colleague, withdrawal))).toMatchObject({ code: 'PAYOUT_RESERVED' });
  }

  await ok(release(operator, withdrawal));
  await ok(reserve(colleague, withdrawal));
  await server.pass(PAYOUT_RESERVATION);
  expect(await inQueue(operator, withdrawal)).toMatchObject({
    reservation: { operatorName: 'Mona', isMine: false, hasLapsed: true },
  });

  await ok(reserve(operator, withdrawal));
  await ok(pay(colleague, withdrawal));
  expect(await refused(reserve(operator, withdrawal))).toMatchObject({ code: 'WRONG_STATUS' });
});

describeOnPostgres('at once', () => {
  test('ten withdrawals never overdraw a wallet', async () => {
    const person = await server.person({ pounds: 500 });
    const answers = await Promise.all(Array.from({ length: 10 }, () => withdraw(person, 20_000)));
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 201, ...Array(8).fill(400)]);
    expect(await person.wallet()).toEqual({ balance: 10_000, held: 0 });
  });

  test('only one of several operators succeeds', async () => {
    const [person, operator] = [await server.person({ pounds: 500 }), await server.operator()];
    const withdrawal = await ok(withdraw(person, 50_000));
    const answers = await Promise.all(
      [reject, pay, reject].map((act) => act(operator, withdrawal)),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
    expect(await person.notices()).toHaveLength(1);
  });
});
