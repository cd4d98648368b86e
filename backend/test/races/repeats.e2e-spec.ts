import { acceptedBooking, act, driveToTheEnd, pendingBooking } from '../support/bookings';
import { ok } from '../support/client';
import { statementOf, toBank } from '../support/payments';
import { activeRental, inspect } from '../support/rentals';
import { acceptedJob } from '../support/services';
import { describeOnPostgres, useTestServer } from '../support/test-server';
import { expectOneRefused, moneyOf, race, seatsLeftOn } from './race';

describeOnPostgres('one command sent twice at once', () => {
  const server = useTestServer();

  race('double confirm of a top-up', async (atOnce) => {
    const payer = await server.person();
    const { id } = await ok(payer.post('/top-ups', { amount: 50_000 }));
    const confirm = () => payer.post(`/top-ups/${id}/confirm`);
    expect(await atOnce(confirm(), confirm())).toEqual(['OK', 'OK']);
    expect(await moneyOf({ payer })).toEqual({ payer: [500, 0] });
    expect(await statementOf(payer)).toEqual([['topup', 50_000, 'done']]);
  });

  race('double withdrawal under one idempotency key', async (atOnce) => {
    const payee = await server.person({ pounds: 1000 });
    const withdraw = () => payee.post('/withdrawals', toBank(30_000)).set('Idempotency-Key', 'one');
    expect(await atOnce(withdraw(), withdraw())).toEqual(['OK', 'OK']);
    expect(await moneyOf({ payee })).toEqual({ payee: [700, 0] });
  });

  race('double accept of a booking', async (atOnce) => {
    const { driver, rider, trip, booking } = await pendingBooking(server, { seatsTotal: 4 });
    const outcomes = await atOnce(act(driver, 'accept', booking), act(driver, 'accept', booking));
    expect(await seatsLeftOn(trip, driver)).toBe(2);
    expect(await moneyOf({ rider })).toEqual({ rider: [500, 500] });
    expect(await rider.notices()).toEqual(['booking_accepted']);
    return expectOneRefused(outcomes, 'WRONG_STATUS');
  });

  race('double complete of a trip', async (atOnce) => {
    const { driver, rider, trip } = await acceptedBooking(server);
    await ok(driver.post(`/trips/${trip.id}/start`));
    const complete = () => driver.post(`/trips/${trip.id}/complete`);
    const outcomes = await atOnce(complete(), complete());
    expect(await moneyOf({ rider, driver })).toEqual({ rider: [500, 0], driver: [450, 0] });
    expect((await rider.notices()).filter((type) => type === 'ride_completed')).toHaveLength(1);
    return expectOneRefused(outcomes, 'WRONG_STATUS');
  });

  race('double complete of a service job', async (atOnce) => {
    const { requester: payer, driver, path } = await acceptedJob(server);
    const outcomes = await atOnce(payer.post(`${path}/complete`), payer.post(`${path}/complete`));
    expect(await moneyOf({ payer, driver })).toEqual({ payer: [500, 0], driver: [450, 0] });
    return expectOneRefused(outcomes, 'WRONG_STATUS');
  });

  race('double rate', async (atOnce) => {
    const { driver, rider, trip, booking } = await acceptedBooking(server);
    await driveToTheEnd(driver, trip);
    const rate = (stars: number) => rider.post('/ratings', { bookingId: booking.id, stars });
    const gaveFive = expectOneRefused(await atOnce(rate(5), rate(2)), 'ALREADY_RATED');
    const ratingAvg = gaveFive ? 5 : 2;
    expect(await ok(driver.get('/me'))).toMatchObject({ ratingCount: 1, ratingAvg });
    return gaveFive;
  });

  race('double confirm of a car’s return', async (atOnce) => {
    const { owner, renter, rental, path } = await activeRental(server, { deposit: 2000 });
    const record = await inspect(renter, rental.id, 'return');
    const confirm = () => owner.post(`${path}/inspection/confirm`, record);
    const outcomes = await atOnce(confirm(), confirm());
    expect(await moneyOf({ renter, owner })).toEqual({ renter: [5000, 2000], owner: [2700, 0] });
    return expectOneRefused(outcomes, 'WRONG_STATUS');
  });
});
