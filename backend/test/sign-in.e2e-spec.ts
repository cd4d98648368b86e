import { DAY, MINUTE } from '@intercity/domain/durations';
import { SmsSender } from '../src/auth/sms-sender';
import { Client, nextEvent, ok, refused } from './support/client';
import { useTestServer } from './support/test-server';

const server = useTestServer();

const ask = (phone) => server.anonymous.post('/auth/otp/request', { phone });
const answer = (phone, code) => server.anonymous.post('/auth/otp/verify', { phone, code });
const codeFor = async (phone) => server.codes.get((await ok(ask(phone))).phone);
const signIn = async (phone) => ok(answer(phone, await codeFor(phone)));
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

test('a new phone gets an account with an empty wallet', async () => {
  const { token, user } = await signIn('01112345678');
  expect(user).toMatchObject({ phone: '+201112345678', name: '', verification: 'none' });
  expect(await ok(new Client(server.url, token).get('/wallet'))).toMatchObject({
    balance: 0,
    held: 0,
  });
});

test('a phone is one account however it is typed', async () => {
  const first = await signIn('٠١٠٠١٢٣٤٥٦٧');
  const second = await signIn('\u202A+20 100 123 4567\u202C');
  expect(second.user.id).toBe(first.user.id);
});

test('a code works once, for five minutes', async () => {
  const phone = '01200000001';
  const used = await codeFor(phone);
  await ok(answer(phone, used));
  expect(await refused(answer(phone, used))).toMatchObject({ status: 400, code: 'WRONG_CODE' });

  const old = await codeFor(phone);
  server.clock.advance(5 * MINUTE);
  expect(await refused(answer(phone, old))).toMatchObject({ code: 'WRONG_CODE' });
});

test('five failures lock a phone for 15 minutes, and a new code does not reset the count', async () => {
  const phone = '01200000002';
  let code = await codeFor(phone);
  for (let failure = 1; failure <= 5; failure++) {
    if (failure === 4) code = await codeFor(phone);
    expect((await refused(answer(phone, otherThan(code)))).status).toBe(400);
  }
  expect(await refused(answer(phone, code))).toMatchObject({
    status: 429,
    details: { minutes: 15 },
  });
  expect((await refused(ask(phone))).status).toBe(429);

  await server.pass(15 * MINUTE);
  expect(await signIn(phone)).toHaveProperty('token');
});

test('a phone gets five codes an hour, not counting those that failed to send', async () => {
  const phone = '01200000003';
  jest.spyOn(server.app.get(SmsSender), 'sendSignInCode').mockRejectedValueOnce('no signal');
  expect((await ask(phone)).body.code).toBe('SMS_FAILED');
  for (let sent = 0; sent < 5; sent++) await ok(ask(phone));
  expect(await refused(ask(phone))).toMatchObject({ status: 429, code: 'RATE_LIMITED' });
});

test('a sign-in lasts over 30 days, and signing out ends it on HTTP and the socket', async () => {
  const person = await server.person();
  await server.pass(31 * DAY);
  const disconnected = nextEvent(await person.connect(), 'disconnect');

  await ok(person.post('/auth/sign-out'));

  expect(await disconnected).toBe('io server disconnect');
  expect((await refused(person.get('/me'))).status).toBe(401);
  await expect(person.connect()).rejects.toMatchObject({ data: { code: 'SIGN_IN_REQUIRED' } });
});
