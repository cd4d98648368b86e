import { MAX_MESSAGES_PER_MINUTE } from '@intercity/domain/chat';
import { DAY, MINUTE } from '@intercity/domain/durations';
import { suspend } from './support/accounts';
import { auditedActions } from './support/audit';
import { acceptedBooking, driveToTheEnd, pendingBooking, riderOn } from './support/bookings';
import { type Client, ok, refused } from './support/client';
import { listen } from './support/listener';
import { confirmedRental } from './support/rentals';
import { acceptedJob } from './support/services';
import { describeOnPostgres, type Person, useTestServer } from './support/test-server';

const server = useTestServer();

async function inThread(person: Client, thread: object) {
  const listener = await listen(person);
  return {
    ...listener,
    say: (body: string, clientId = body) =>
      listener.send('chat:send', { ...thread, body, clientId }),
    read: (upToId?: string) => listener.send('chat:read', { ...thread, upToId }),
  };
}

async function bookingChat(book = acceptedBooking) {
  const ride = await book(server);
  const thread = { bookingId: ride.booking.id };
  return {
    ...ride,
    thread,
    path: `/bookings/${ride.booking.id}/messages`,
    riderApp: await inThread(ride.rider, thread),
    driverApp: await inThread(ride.driver, thread),
  };
}

const bodiesOf = (messages: Record<string, unknown>[]) => messages.map(({ body }) => body);
const refusal = (code: string) => ({ error: expect.objectContaining({ code }) });
const messageNotices = async (person: Person) =>
  (await person.notices()).filter((type) => type === 'new_message').length;

test('a message is acknowledged as stored, and reaches the other side', async () => {
  const { rider, driver, thread, path, riderApp, driverApp } = await bookingChat();

  const message = await riderApp.say('أنا عند المحطة', 'first');

  expect(message).toMatchObject({
    ...thread,
    senderId: rider.id,
    body: 'أنا عند المحطة',
    clientId: 'first',
    sentAt: expect.stringContaining('+02:00'),
    readAt: null,
  });
  expect(await driverApp.heard('chat:message')).toEqual([message]);
  expect(await ok(driver.get(path))).toEqual({ items: [message], nextCursor: null });
});

test('a message sent again is stored and delivered once, even after the thread closes', async () => {
  const { rider, booking, path, riderApp, driverApp } = await bookingChat();
  const first = await riderApp.say('Hello');

  expect(await riderApp.say('Hello')).toEqual(first);
  await ok(rider.post(`/bookings/${booking.id}/cancel`));
  expect(await riderApp.say('Hello')).toEqual(first);

  expect(await riderApp.say('One more')).toEqual(refusal('CHAT_READ_ONLY'));
  expect(await driverApp.say('Why?')).toEqual(refusal('CHAT_READ_ONLY'));
  expect(await driverApp.heard('chat:message')).toEqual([first]);
  expect(await riderApp.heard('chat:message')).toEqual([first]);
  expect((await ok(rider.get(path))).items).toEqual([first]);
});

test('a burst keeps its order, and history is paged from the newest', async () => {
  const { rider, path, riderApp } = await bookingChat();
  await Promise.all(['1', '2', '3', '4', '5'].map((body) => riderApp.say(body)));

  const newest = await ok(rider.get(path, { limit: 3 }));
  const oldest = await ok(rider.get(path, { limit: 3, cursor: newest.nextCursor }));

  expect(bodiesOf([...newest.items, ...oldest.items])).toEqual(['5', '4', '3', '2', '1']);
  expect(oldest.nextCursor).toBeNull();
});

test('unread messages are counted and notified once, until they are read', async () => {
  const { driver, booking, riderApp, driverApp } = await bookingChat();
  const unread = async () => (await ok(driver.get('/chats/unread'))).items;
  await riderApp.say('One');
  const second = await riderApp.say('Two');
  await riderApp.say('Three');
  await riderApp.read();
  expect(await unread()).toEqual([{ kind: 'booking', id: booking.id, count: 3 }]);
  expect(await messageNotices(driver)).toBe(1);

  await driverApp.read(second.id);
  expect(await unread()).toMatchObject([{ count: 1 }]);
  expect(await riderApp.heard('chat:read')).toMatchObject([
    { bookingId: booking.id, readerId: driver.id, upToId: second.id },
  ]);

  await driverApp.read();
  expect([await unread(), await messageNotices(driver)]).toEqual([[], 0]);
  await riderApp.say('Four');
  expect(await messageNotices(driver)).toBe(1);
});

test('a thread opens on acceptance, and is read-only seven days after the trip', async () => {
  const ride = await bookingChat(pendingBooking);
  const { rider, driver, booking, riderApp } = ride;
  const state = async () => (await ok(rider.get(`/chats/booking/${booking.id}`))).state;
  expect([await state(), await riderApp.say('Early')]).toEqual([
    'waiting',
    refusal('CHAT_NOT_OPEN'),
  ]);

  await ok(driver.post(`/bookings/${booking.id}/accept`));
  await driveToTheEnd(ride.driver, ride.trip);
  await server.pass(7 * DAY - MINUTE);
  expect(await riderApp.say('I left my bag')).toMatchObject({ body: 'I left my bag' });

  await server.pass(MINUTE);
  expect([await state(), await riderApp.say('Late')]).toEqual([
    'read_only',
    refusal('CHAT_READ_ONLY'),
  ]);
});

test('a confirmed rental and an accepted offer each have a thread', async () => {
  const { owner, renter, rental } = await confirmedRental(server);
  const job = await acceptedJob(server);

  await (await inThread(renter, { rentalId: rental.id })).say('Where is the car?');
  await (await inThread(job.driver, { requestId: job.id })).say('Which floor?');

  expect((await ok(owner.get(`/chats/rental/${rental.id}/messages`))).items).toMatchObject([
    { rentalId: rental.id, bookingId: null, body: 'Where is the car?' },
  ]);
  expect(
    (await ok(job.requester.get(`/chats/service_request/${job.id}/messages`))).items,
  ).toMatchObject([{ requestId: job.id, body: 'Which floor?' }]);
});

test('someone outside a booking gets none of its messages, over HTTP or the socket', async () => {
  const { driver, trip, booking, thread, path, riderApp, driverApp } = await bookingChat();
  const fellow = await riderOn(server, trip);
  await ok(driver.post(`/bookings/${fellow.booking.id}/accept`));

  for (const outsider of [fellow.rider, await server.person(), await server.operator()]) {
    const app = await inThread(outsider, thread);
    await riderApp.say('Private', outsider.token!.slice(-20));
    await driverApp.read();

    expect([await app.say('Hi'), await app.read()]).toEqual(Array(2).fill(refusal('NOT_FOUND')));
    expect([await app.heard('chat:message'), await app.heard('chat:read')]).toEqual([[], []]);
    const chat = `/chats/booking/${booking.id}`;
    for (const address of [path, chat, `${chat}/messages`]) await refused(outsider.get(address));
  }
  expect(await refused(server.anonymous.get(path))).toMatchObject({ status: 401 });
});

test('an operator reads a thread through a report or an SOS about it', async () => {
  const { rider, driver, trip, booking, riderApp } = await bookingChat();
  const fellow = await riderOn(server, trip);
  await ok(driver.post(`/bookings/${fellow.booking.id}/accept`));
  await (await inThread(fellow.rider, { bookingId: fellow.booking.id })).say('Not theirs');
  await riderApp.say('Slow down');
  const subject = { kind: 'booking', id: booking.id };
  await ok(rider.post('/reports', { subject, reason: 'other', note: 'He drove far too fast.' }));
  await ok(rider.post(`/trips/${trip.id}/sos`));
  const operator = await server.operator();

  const cases = await server.db.rows('SELECT id FROM cases WHERE "tripId" = $1', [trip.id]);
  expect(cases).toHaveLength(2);
  for (const { id } of cases) {
    const { items } = await ok(operator.get(`/admin/cases/${id}/messages`));
    expect(items).toMatchObject([{ body: 'Slow down', sender: { id: rider.id } }]);
    await refused(driver.get(`/admin/cases/${id}/messages`));
    expect(await auditedActions(server, id)).toEqual(['chat.viewed']);
  }
});

test('a message has at most 1,000 characters, and an emoji is one', async () => {
  const { thread, riderApp } = await bookingChat();
  const problem = async (payload: unknown) => (await riderApp.send('chat:send', payload)).error;

  expect(await riderApp.say('👨‍👩‍👧'.repeat(1000), 'longest')).toHaveProperty('id');
  expect((await riderApp.say('م'.repeat(1001), 'long')).error.fields.body.code).toBe('TOO_LONG');
  expect((await riderApp.say(' \n ', 'blank')).error.fields.body.code).toBe('REQUIRED');
  expect((await riderApp.say('a\0', 'nul')).error.fields.body.code).toBe('UNREADABLE_TEXT');
  expect(await problem('Hello')).toMatchObject({ code: 'NOT_AN_OBJECT' });
  for (const name of [{}, { ...thread, rentalId: thread.bookingId }]) {
    expect((await problem({ ...name, body: 'Hi', clientId: '1' })).code).toBe('NAME_ONE_THREAD');
  }
});

test('a flood is refused until the minute is over', async () => {
  const { riderApp } = await bookingChat();
  for (let sent = 0; sent < MAX_MESSAGES_PER_MINUTE; sent++) await riderApp.say(String(sent));

  expect(await riderApp.say('More')).toEqual(refusal('RATE_LIMITED'));
  await server.pass(MINUTE);
  expect(await riderApp.say('More')).toHaveProperty('id');
});

test('a suspension silences a socket that is already open', async () => {
  const ride = await bookingChat();
  await driveToTheEnd(ride.driver, ride.trip);

  await suspend(server, ride.rider);

  expect(await ride.riderApp.say('Hello')).toEqual(refusal('ACCOUNT_SUSPENDED'));
});

test("a deleted person's words go, and the other side's thread still opens", async () => {
  const ride = await bookingChat();
  const { rider, driver, booking, path, riderApp, driverApp } = ride;
  await riderApp.say(`Call me on ${rider.phone}`, 'number');
  await driverApp.say('On my way');
  await driveToTheEnd(ride.driver, ride.trip);
  await server.pass(4 * DAY);

  await ok(rider.delete('/me').query({ giveUp: (await rider.wallet()).balance }));

  expect(bodiesOf((await ok(driver.get(path))).items)).toEqual(['On my way', '']);
  expect(await ok(driver.get(`/chats/booking/${booking.id}`))).toMatchObject({
    state: 'read_only',
    other: { isDeleted: true },
  });
  expect(await driverApp.say('Hello?')).toEqual(refusal('CHAT_READ_ONLY'));
});

describeOnPostgres('races', () => {
  test('two phones sending at once store each message, and notify, once', async () => {
    const { rider, driver, thread, path, riderApp } = await bookingChat();
    const apps = [riderApp, await inThread(rider, thread)];
    const bodies = ['a', 'b', 'c', 'd', 'e'];

    const answers = await Promise.all(bodies.flatMap((body) => apps.map((app) => app.say(body))));

    expect(new Set(answers.map(({ id }) => id)).size).toBe(bodies.length);
    expect(bodiesOf((await ok(driver.get(path))).items).sort()).toEqual(bodies);
    expect(await messageNotices(driver)).toBe(1);
  });
});
