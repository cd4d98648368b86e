import { MAX_CARS_PER_OWNER } from '@intercity/domain/cars';
import { Car } from '../src/cars/car.entity';
import { EventBus } from '../src/events/event-bus';
import { AccountDeleted, AccountSuspended } from '../src/users/account.events';
import { A_CAR, listCar } from './support/cars';
import { ok, refused } from './support/client';
import { somePhoto } from './support/photos';
import { type Person, useTestServer } from './support/test-server';

const server = useTestServer();
const PRIVATE = { plate: 'س ص ع 1234', handoverAddress: '9 Road 9, Maadi' };

let owner: Person;
let stranger: Person;

beforeEach(async () => {
  owner = await server.person({ verified: 'driver' });
  stranger = await server.person();
});

async function uploadPhoto(person = owner): Promise<string> {
  return (await ok(person.upload('/photos', await somePhoto()))).fileUrl;
}

const isServed = async (fileUrl: string) => (await server.anonymous.get(fileUrl)).ok;

async function isInSearch({ id, cityPlaceId }: Car) {
  const { items } = await ok(stranger.get('/cars', { cityPlaceId, limit: 100 }));
  return items.some((car: Car) => car.id === id);
}

const publish = (event: object) =>
  server.db.transaction(() => server.app.get(EventBus).publish(event));

describe('listing a car', () => {
  it('needs only the basic fields, and fills in the usual terms', async () => {
    const photoUrls = [await uploadPhoto(), await uploadPhoto()];
    expect(await listCar(owner, { photoUrls })).toMatchObject({
      ...A_CAR,
      photoUrls,
      ownerId: owner.id,
      active: true,
      deposit: 0,
      pickupTime: '09:00',
      returnTime: '21:00',
      minDays: 1,
      dailyKm: null,
      instantBooking: false,
      calendar: [],
    });
  });

  it('shows the plate and handover address to the owner alone', async () => {
    const car = await listCar(owner, { ...PRIVATE, plate: 'سصع ١٢٣٤' });
    expect(car).toMatchObject(PRIVATE);

    const seen = await ok(stranger.get(`/cars/${car.id}`));
    const found = await ok(stranger.get('/cars'));
    expect(seen.owner.id).toBe(owner.id);
    for (const secret of [...Object.values(PRIVATE), owner.phone]) {
      expect(JSON.stringify([seen, found])).not.toContain(secret);
    }
  });

  it('is for verified drivers', async () => {
    const licensed = await server.person({ verified: 'licence' });
    expect((await refused(licensed.post('/cars', A_CAR))).code).toBe('DRIVER_NOT_VERIFIED');
  });

  it.each([
    ['dailyRate', 199, 'OUT_OF_RANGE'],
    ['dailyRate', 20_001, 'OUT_OF_RANGE'],
    ['dailyRate', 750.5, 'NOT_A_WHOLE_NUMBER'],
    ['deposit', 10_001, 'OUT_OF_RANGE'],
    ['year', 2029, 'OUT_OF_RANGE'],
    ['seats', 100_000, 'OUT_OF_RANGE'],
    ['cityPlaceId', 'giza-governorate', 'NOT_A_CITY'],
    ['features', ['wings'], 'NOT_A_CHOICE'],
    ['returnTime', '08:00', 'RETURN_BEFORE_PICKUP'],
    ['blockedDates', ['2027-02-28'], 'BEYOND_CAR_CALENDAR'],
    ['photoUrls', Array(7).fill('/files/a'), 'NOT_A_LIST'],
    ['photoUrls', ['/somewhere/else.jpg'], 'UNKNOWN_PHOTO'],
    ['model', null, 'REQUIRED'],
  ])('refuses %s %j, when listing and when editing', async (field, value, code) => {
    const { id } = await listCar(owner);
    const listing = await refused(owner.post('/cars', { ...A_CAR, [field]: value }));
    const editing = await refused(owner.patch(`/cars/${id}`, { [field]: value }));
    expect([listing.fields[field].code, editing.fields[field].code]).toEqual([code, code]);
  });

  it("refuses another person's photo", async () => {
    const photoUrls = [await uploadPhoto(stranger)];
    expect((await refused(owner.post('/cars', { ...A_CAR, photoUrls }))).code).toBe(
      'UNKNOWN_PHOTO',
    );
  });

  it('stops at the limit, even when the requests arrive together', async () => {
    const answers = await Promise.all(
      Array.from({ length: MAX_CARS_PER_OWNER + 2 }, () =>
        owner.post('/cars', { ...A_CAR, cityPlaceId: 'aswan' }),
      ),
    );
    expect(answers.filter(({ body }) => body.code === 'TOO_MANY_CARS')).toHaveLength(2);
  });
});

describe('managing a listing', () => {
  it('changes only what is sent, and clears what is sent blank', async () => {
    const car = await listCar(owner, { deposit: 2000, dailyKm: 200, description: 'Clean' });
    const changes = { dailyRate: 1200, dailyKm: null };
    expect(await ok(owner.patch(`/cars/${car.id}`, changes))).toEqual({ ...car, ...changes });
  });

  it('is for the owner alone', async () => {
    const path = `/cars/${(await listCar(owner)).id}`;
    const days = { startDate: '2027-03-10', endDate: '2027-03-10' };
    for (const call of [
      stranger.patch(path, { dailyRate: 200 }),
      stranger.post(`${path}/block`, days),
      stranger.post(`${path}/unblock`, days),
      stranger.delete(path),
    ]) {
      expect((await refused(call)).code).toBe('FORBIDDEN');
    }
  });

  it('takes a paused car out of search until it is resumed', async () => {
    const car = await listCar(owner);
    await ok(owner.patch(`/cars/${car.id}`, { active: false }));
    expect(await isInSearch(car)).toBe(false);
    expect((await ok(owner.get('/me/cars'))).items).toMatchObject([{ id: car.id, active: false }]);

    await ok(owner.patch(`/cars/${car.id}`, { active: true }));
    expect(await isInSearch(car)).toBe(true);
  });

  it('deletes a photo taken off a listing, unless another listing shows it', async () => {
    const photoUrls = await Promise.all([uploadPhoto(), uploadPhoto(), uploadPhoto()]);
    const [kept, shared] = photoUrls;
    const car = await listCar(owner, { photoUrls });
    await listCar(owner, { photoUrls: [shared] });

    await ok(owner.patch(`/cars/${car.id}`, { photoUrls: [kept] }));
    expect(await Promise.all(photoUrls.map(isServed))).toEqual([true, true, false]);
  });

  it('does not bring a removed car back', async () => {
    const car = await listCar(owner);
    await ok(owner.delete(`/cars/${car.id}`));
    expect((await ok(owner.get('/me/cars'))).items).toEqual([]);
    expect((await refused(owner.patch(`/cars/${car.id}`, { active: true }))).status).toBe(404);
  });

  it("pauses a suspended owner's cars", async () => {
    const car = await listCar(owner);
    await publish(new AccountSuspended(owner.id));
    expect(await isInSearch(car)).toBe(false);
  });

  it.each([
    ['removing the car', (car: Car) => ok(owner.delete(`/cars/${car.id}`))],
    ['deleting the account', () => publish(new AccountDeleted(owner.id))],
  ])('keeps nothing personal after %s, and old links still open', async (_, end) => {
    const photo = await uploadPhoto();
    const car = await listCar(owner, {
      ...PRIVATE,
      description: 'Ask for Ali',
      photoUrls: [photo],
    });
    await end(car);

    expect(await server.db.get(Car, car.id)).toMatchObject({
      plate: null,
      handoverAddress: null,
      description: null,
      photoUrls: [],
    });
    expect([await isServed(photo), await isInSearch(car)]).toEqual([false, false]);
    expect(await ok(stranger.get(`/cars/${car.id}`))).toMatchObject({ isRemoved: true });
  });
});
