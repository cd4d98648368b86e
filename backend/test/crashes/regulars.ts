import { cairoDate } from '@intercity/domain/cairo-time';
import { DAY, HOUR, later } from '@intercity/domain/durations';
import { MAX_PHOTOS_PER_HOUR } from '@intercity/domain/limits';
import { act, requestSeats } from '../support/bookings';
import { listCar } from '../support/cars';
import { type Client, ok } from '../support/client';
import { toBank } from '../support/payments';
import { somePhoto } from '../support/photos';
import type { Person } from '../support/test-server';
import { CAIRO_TO_ALEXANDRIA } from '../support/trip-examples';
import { addVehicle } from '../support/trips';
import type { BuiltServer } from './built-server';
import type { RetryingSender } from './retrying-sender';

// Retries count against the hourly limit too.
const MAX_PHOTOS = MAX_PHOTOS_PER_HOUR / 2;

/** The ids that the server acknowledged in one outing. */
type Outing = Record<'trip' | 'booking' | 'rental' | 'withdrawal', string>;

async function wholeList(person: Client, path: string, cursor?: string) {
  const { items, nextCursor } = await ok(person.get(path, { limit: 100, cursor }));
  return nextCursor ? [...items, ...(await wholeList(person, path, nextCursor))] : items;
}

/** A driver and a customer who deal only with each other, so their money can be worked out exactly. */
export class Regulars {
  readonly outings: Outing[] = [];
  private readonly photoUrls: string[] = [];

  private constructor(
    private readonly driver: Person,
    private readonly customer: Person,
    private readonly vehicleId: string,
    private readonly carId: string,
  ) {}

  static async join(server: BuiltServer) {
    const [driver, customer] = [await server.driver(), await server.person()];
    const [vehicle, car] = [await addVehicle(driver), await listCar(driver)];
    return new Regulars(driver, customer, vehicle.id, car.id);
  }

  /** Tops up 1000, books and cancels a car, and pays 500 for a ride. The driver withdraws 400. */
  async goOut(sender: RetryingSender) {
    const { driver, customer } = this;
    const topUp = await sender.send(() => customer.post('/top-ups', { amount: 100_000 }));
    await sender.send(() => customer.post(`/top-ups/${topUp.id}/confirm`));
    if (this.photoUrls.length < MAX_PHOTOS) {
      const photo = await somePhoto();
      this.photoUrls.push((await sender.send(() => customer.upload('/photos', photo))).fileUrl);
    }
    const rental = await this.rentAndCancel(sender);
    const ride = await this.ride(sender);
    const withdrawal = await sender.send(() => driver.post('/withdrawals', toBank(40_000)));
    this.outings.push({ ...ride, rental, withdrawal: withdrawal.id });
  }

  /** Everything acknowledged is there, in its last acknowledged state, and nothing else is. */
  async expectRecordsWhole() {
    const { driver, customer, outings } = this;
    const lists = [
      ['trip', 'completed', driver, '/me/trips'],
      ['booking', 'completed', customer, '/me/bookings'],
      ['rental', 'cancelled', customer, '/me/rentals'],
      ['withdrawal', 'requested', driver, '/withdrawals'],
    ] as const;
    for (const [kind, status, person, path] of lists) {
      expect((await wholeList(person, path)).reverse()).toMatchObject(
        outings.map((outing) => ({ id: outing[kind], status })),
      );
    }
    const count = outings.length;
    const notices = await wholeList(customer, '/notifications');
    expect(notices.filter(({ type }) => type === 'ride_completed')).toHaveLength(count);
    expect(await ok(driver.get('/me'))).toMatchObject({ ratingCount: count });
    expect(await customer.wallet()).toEqual({ balance: count * 50_000, held: 0 });
    expect(await driver.wallet()).toEqual({ balance: count * 5000, held: 0 });
    for (const photoUrl of this.photoUrls) await ok(customer.get(photoUrl));
  }

  async fileUrls(): Promise<string[]> {
    const documents = await wholeList(this.driver, '/documents');
    return [...this.photoUrls, ...documents.map(({ fileUrl }) => fileUrl)];
  }

  private async rentAndCancel(sender: RetryingSender) {
    const { driver, customer, carId } = this;
    const day = cairoDate(later(new Date(), 3 * DAY));
    const request = { carId, startDate: day, endDate: day };
    const { id } = await sender.send(() => customer.post('/rentals', request));
    await sender.send(() => driver.post(`/rentals/${id}/accept`));
    await sender.send(() => customer.post(`/rentals/${id}/cancel`));
    return id;
  }

  private async ride(sender: RetryingSender) {
    const { driver, customer, vehicleId } = this;
    const offer = { ...CAIRO_TO_ALEXANDRIA, vehicleId, departAt: later(new Date(), 5 * HOUR) };
    const trip = await sender.send(() => driver.post('/trips', offer));
    const booking = await sender.send(() => requestSeats(customer, trip, { seats: 2 }));
    await sender.send(() => act(driver, 'accept', booking));
    await sender.send(() => driver.post(`/trips/${trip.id}/start`));
    await sender.send(() => driver.post(`/trips/${trip.id}/complete`));
    await sender.send(() => customer.post('/ratings', { bookingId: booking.id, stars: 5 }));
    return { trip: trip.id, booking: booking.id };
  }
}
