import { listCar, march } from './support/cars';
import { ok, refused } from './support/client';
import { describeOnPostgres, type Person, useTestServer } from './support/test-server';

const server = useTestServer();

let owner: Person;
let renter: Person;
let carId: string;

beforeEach(async () => {
  owner = await server.person({ verified: 'driver' });
  renter = await server.person({ verified: 'licence', pounds: 100_000 });
  carId = (await listCar(owner)).id;
});

const block = (days: object) => owner.post(`/cars/${carId}/block`, days);
const request = (days: object) => renter.post('/rentals', { carId, ...days });
const accept = ({ id }: { id: string }) => owner.post(`/rentals/${id}/accept`);
const statusOf = async ({ id }: { id: string }) => (await ok(renter.get(`/rentals/${id}`))).status;
const calendarFor = async (viewer: Person) => (await ok(viewer.get(`/cars/${carId}`))).calendar;

it('blocks and frees ranges, however they overlap', async () => {
  await ok(block(march(10, 14)));
  await ok(block(march(13, 16)));
  const { calendar } = await ok(owner.post(`/cars/${carId}/unblock`, march(12, 12)));
  expect(calendar).toEqual([
    { ...march(10, 11), state: 'blocked' },
    { ...march(13, 16), state: 'blocked' },
  ]);
  expect(await refused(request(march(12, 14)))).toMatchObject({
    status: 409,
    details: { days: '2027-03-13/2027-03-14' },
  });
});

it('replaces the blocked days when an edit lists them', async () => {
  await ok(block(march(10, 14)));
  const blockedDates = ['2027-03-21', '2027-03-20', '2027-03-21'];
  const { calendar } = await ok(owner.patch(`/cars/${carId}`, { blockedDates }));
  expect(calendar).toEqual([{ ...march(20, 21), state: 'blocked' }]);
});

it('shows the owner why each day is marked, and others only which are taken', async () => {
  await ok(accept(await ok(request(march(10, 12)))));
  await ok(request(march(15, 16)));

  expect(await calendarFor(owner)).toEqual([
    { ...march(10, 12), state: 'rented' },
    { ...march(15, 16), state: 'requested' },
  ]);
  expect(await calendarFor(await server.person())).toEqual([
    { ...march(10, 12), state: 'blocked' },
  ]);
  expect((await ok(owner.get('/me/cars'))).items).toMatchObject([
    { requestCount: 1, nextRental: march(10, 12) },
  ]);
});

it('keeps a rented car from being blocked or removed, but not from being paused', async () => {
  const rental = await ok(accept(await ok(request(march(10, 12)))));
  expect((await refused(block(march(12, 14)))).code).toBe('CAR_DATES_RENTED');
  expect((await refused(owner.delete(`/cars/${carId}`))).code).toBe('CAR_STILL_RENTED');

  await ok(owner.patch(`/cars/${carId}`, { active: false }));
  expect(await statusOf(rental)).toBe('confirmed');
  expect((await refused(request(march(20, 21)))).code).toBe('CAR_NOT_LISTED');
});

it('declines the requests that a block or a removal makes impossible', async () => {
  const [hit, spared] = [await ok(request(march(10, 12))), await ok(request(march(14, 14)))];
  await ok(block(march(12, 13)));
  expect([await statusOf(hit), await statusOf(spared)]).toEqual(['declined', 'requested']);

  await ok(owner.delete(`/cars/${carId}`));
  expect(await statusOf(spared)).toBe('declined');
  expect((await renter.wallet()).held).toBe(0);
});

describeOnPostgres('blocking a day while it is being booked', () => {
  const DAYS = Array.from({ length: 20 }, (_, round) => march(5 + round, 5 + round));

  async function expectOneWinnerEachDay(race: (day: object) => Promise<{ status: number }[]>) {
    let rentedDays = 0;
    for (const day of DAYS) {
      const [blocking, booking] = (await race(day)).map(({ status }) =>
        status < 300 ? 'won' : status,
      );
      expect([blocking, booking].sort()).toEqual([409, 'won']);
      if (booking === 'won') rentedDays++;
    }
    expect((await renter.wallet()).held).toBe(rentedDays * 100_000);
  }

  it('lets only one win against an instant booking', async () => {
    await ok(owner.patch(`/cars/${carId}`, { instantBooking: true }));
    await expectOneWinnerEachDay((day) => Promise.all([block(day), request(day)]));
  });

  it('lets only one win against an acceptance', async () => {
    await expectOneWinnerEachDay(async (day) => {
      const rental = await ok(request(day));
      return Promise.all([block(day), accept(rental)]);
    });
  });
});
