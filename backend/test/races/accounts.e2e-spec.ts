import { WalletService } from '../../src/wallet/wallet.service';
import { acceptedBooking, act, requestSeats } from '../support/bookings';
import { A_CAR, listCar } from '../support/cars';
import { type Client, ok } from '../support/client';
import { activeRental, daysAhead } from '../support/rentals';
import { someServiceRequest } from '../support/services';
import { describeOnPostgres, type Person, useTestServer } from '../support/test-server';
import { driverWithTrip, tripRequest } from '../support/trips';
import { expectOneRefused, expectSecondDone, moneyOf, race, seatsLeftOn } from './race';

describeOnPostgres('races with a change to an account', () => {
  const server = useTestServer();
  let operator: Client;

  beforeAll(async () => {
    operator = await server.operator();
  });

  const suspend = ({ id }: Person) =>
    operator.post(`/admin/users/${id}/suspend`, { reason: 'Reported by several people.' });
  const rent = (renter: Person, car: { id: string }) =>
    renter.post('/rentals', { carId: car.id, ...daysAhead(server, 3, 3) });
  const statusesIn = async (table: string, column: string, { id }: Person) => {
    const rows = await server.db.rows(`SELECT status FROM ${table} WHERE "${column}" = $1`, [id]);
    return rows.map(({ status }) => status);
  };

  async function tripAndRider() {
    const posted = await driverWithTrip(server, { autoAccept: true });
    return { ...posted, rider: await server.person({ pounds: 1000 }) };
  }

  async function carAndRenter() {
    const owner = await server.person({ verified: 'driver' });
    return { owner, car: await listCar(owner), renter: await server.person({ pounds: 1000 }) };
  }

  race('book against deleting the account', async (atOnce) => {
    const { driver, trip, rider } = await tripAndRider();
    const outcomes = await atOnce(requestSeats(rider, trip), rider.delete('/me?giveUp=100000'));
    const booked = expectOneRefused(outcomes, 'SIGN_IN_REQUIRED', 'HAS_ACTIVE_BOOKING');
    expect(await server.app.get(WalletService).walletOf(rider.id)).toMatchObject(
      booked ? { balance: 75_000, held: 25_000 } : { balance: 0, held: 0 },
    );
    expect(await seatsLeftOn(trip, driver)).toBe(booked ? 2 : 3);
    return booked;
  });

  // These two take the car and its owner in opposite orders, so this one meets real deadlocks.
  race('rent against deleting the owner’s account', async (atOnce) => {
    const { owner, car, renter } = await carAndRenter();
    const outcomes = await atOnce(rent(renter, car), owner.delete('/me'));
    const rented = expectOneRefused(outcomes, 'CAR_NOT_LISTED', 'RENTAL_STILL_OPEN');
    expect(await moneyOf({ renter })).toEqual({ renter: rented ? [0, 1000] : [1000, 0] });
    return rented;
  });

  race('post against suspension', async (atOnce) => {
    const driver = await server.person({ verified: 'driver' });
    const post = driver.post('/trips', await tripRequest(server, driver));
    const posted = expectSecondDone(await atOnce(post, suspend(driver)), 'ACCOUNT_SUSPENDED');
    expect(await statusesIn('trips', 'driverId', driver)).toEqual(posted ? ['cancelled'] : []);
    return posted;
  });

  for (const [role, refusal] of [
    ['rider', 'ACCOUNT_SUSPENDED'],
    ['driver', 'BOOKING_CLOSED'],
  ] as const) {
    race(`book against the ${role}’s suspension`, async (atOnce) => {
      const { trip, ...people } = await tripAndRider();
      const outcomes = await atOnce(requestSeats(people.rider, trip), suspend(people[role]));
      const booked = expectSecondDone(outcomes, refusal);
      expect(await moneyOf(people)).toEqual({ rider: [1000, 0], driver: [0, 0] });
      expect(await ok(people.driver.get(`/trips/${trip.id}`))).toMatchObject(
        role === 'rider' ? { status: 'open', seatsLeft: 3 } : { status: 'cancelled' },
      );
      return booked;
    });
  }

  race('a companion paying against their suspension', async (atOnce) => {
    const { driver, trip, rider, booking } = await acceptedBooking(server);
    const { token } = await ok(act(rider, 'invitations', booking));
    const companion = await server.person({ pounds: 1000 });
    const pay = companion.post(`/invitations/${token}/accept`);
    const joined = expectSecondDone(await atOnce(pay, suspend(companion)), 'ACCOUNT_SUSPENDED');
    expect(await moneyOf({ rider, companion })).toEqual({
      rider: joined ? [750, 250] : [500, 500],
      companion: [1000, 0],
    });
    expect(await seatsLeftOn(trip, driver)).toBe(joined ? 2 : 1);
    return joined;
  });

  race('list a car against suspension', async (atOnce) => {
    const owner = await server.person({ verified: 'driver' });
    const outcomes = await atOnce(owner.post('/cars', A_CAR), suspend(owner));
    const listed = expectSecondDone(outcomes, 'ACCOUNT_SUSPENDED');
    const { items } = await ok(owner.get('/me/cars'));
    expect(items).toMatchObject(listed ? [{ active: false }] : []);
    return listed;
  });

  race('rent against the renter’s suspension', async (atOnce) => {
    const { car, renter } = await carAndRenter();
    const outcomes = await atOnce(rent(renter, car), suspend(renter));
    expect(await moneyOf({ renter })).toEqual({ renter: [1000, 0] });
    return expectSecondDone(outcomes, 'ACCOUNT_SUSPENDED');
  });

  race('a service request against suspension', async (atOnce) => {
    const requester = await server.person();
    const ask = requester.post('/service-requests', someServiceRequest(server));
    const asked = expectSecondDone(await atOnce(ask, suspend(requester)), 'ACCOUNT_SUSPENDED');
    const statuses = await statusesIn('service_requests', 'requesterId', requester);
    expect(statuses).toEqual(asked ? ['cancelled'] : []);
    return asked;
  });

  race('an offer against suspension', async (atOnce) => {
    const [asker, driver] = [await server.person(), await server.person({ verified: 'driver' })];
    const { id } = await ok(asker.post('/service-requests', someServiceRequest(server)));
    const offer = driver.post(`/service-requests/${id}/offers`, { price: 500, message: 'A van' });
    const offered = expectSecondDone(await atOnce(offer, suspend(driver)), 'ACCOUNT_SUSPENDED');
    expect(await statusesIn('offers', 'driverId', driver)).toEqual(offered ? ['rejected'] : []);
    return offered;
  });

  race('an extension against the renter’s suspension', async (atOnce) => {
    const { renter, path } = await activeRental(server);
    operator = await server.operator();
    const extend = renter.post(`${path}/extension`, { endDate: server.clock.date(3) });
    const outcomes = await atOnce(extend, suspend(renter));
    expect(await moneyOf({ renter })).toEqual({ renter: [7000, 3000] });
    return expectSecondDone(outcomes, 'ACCOUNT_SUSPENDED');
  });
});
