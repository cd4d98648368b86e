import { HOUR, later } from '@intercity/domain/durations';
import { acceptedBooking, act, pendingBooking, requestSeats, ticketOf } from '../support/bookings';
import { ok } from '../support/client';
import { toBank } from '../support/payments';
import { describeOnPostgres, type Person, useTestServer } from '../support/test-server';
import { driverWithTrip, postTrip } from '../support/trips';
import { expectOneRefused, expectSecondDone, moneyOf, race, seatsLeftOn } from './race';

type Ride = Awaited<ReturnType<typeof pendingBooking>>;

const UNDONE = { rider: [1000, 0], driver: [0, 0], seatsLeft: 3 };
const SEATED = { ending: null, rider: [500, 500], driver: [0, 0], seatsLeft: 1 };
const PAID = { ending: 'arrived', rider: [500, 0], driver: [450, 0], seatsLeft: 1 };
const HALF_PAID = { ending: 'cancelled_late', rider: [750, 0], driver: [225, 0], seatsLeft: 3 };
// A cancelled trip sells nothing more, so its seats are not counted back.
const CALLED_OFF = { ...UNDONE, ending: 'trip_cancelled', seatsLeft: 1 };

async function stateOf({ trip, booking, ...people }: Ride & { companion?: Person }) {
  const { ending } = await ticketOf(people.rider, booking);
  return { ending, seatsLeft: await seatsLeftOn(trip, people.driver), ...(await moneyOf(people)) };
}

describeOnPostgres('races on a ride', () => {
  const server = useTestServer();
  const tooLateToCancelFree = () => ({ departAt: later(server.clock.now(), 5 * HOUR) });
  const onTrip = ({ driver, trip }, verb: string) => driver.post(`/trips/${trip.id}/${verb}`);
  const accept = ({ driver, booking }: Ride) => act(driver, 'accept', booking);
  const cancel = ({ rider, booking }: Ride, body?: object) => act(rider, 'cancel', booking, body);

  async function startedRide() {
    const ride = await acceptedBooking(server, tooLateToCancelFree());
    await ok(onTrip(ride, 'start'));
    return ride;
  }

  async function invitedCompanion() {
    const ride = await acceptedBooking(server, tooLateToCancelFree());
    const { token } = await ok(act(ride.rider, 'invitations', ride.booking));
    const companion = await server.person({ pounds: 1000 });
    return { ride: { ...ride, companion }, pay: companion.post(`/invitations/${token}/accept`) };
  }

  race('accept against cancel', async (atOnce) => {
    const ride = await pendingBooking(server, tooLateToCancelFree());
    const outcomes = await atOnce(accept(ride), cancel(ride));
    const accepted = expectSecondDone(outcomes, 'WRONG_STATUS');
    expect(await stateOf(ride)).toEqual(accepted ? HALF_PAID : { ...UNDONE, ending: 'withdrawn' });
    return accepted;
  });

  race('accept against a cancel that was shown as free', async (atOnce) => {
    const ride = await pendingBooking(server, tooLateToCancelFree());
    const outcomes = await atOnce(accept(ride), cancel(ride, { expectedRefund: 50_000 }));
    const accepted = expectOneRefused(outcomes, 'WRONG_STATUS', 'REFUND_CHANGED');
    expect(await stateOf(ride)).toEqual(accepted ? SEATED : { ...UNDONE, ending: 'withdrawn' });
    return accepted;
  });

  race('the passenger cancelling against complete', async (atOnce) => {
    const ride = await startedRide();
    const outcomes = await atOnce(cancel(ride), onTrip(ride, 'complete'));
    const cancelled = expectSecondDone(outcomes, 'WRONG_STATUS');
    expect(await stateOf(ride)).toEqual(cancelled ? HALF_PAID : PAID);
    return cancelled;
  });

  race('complete against the driver cancelling', async (atOnce) => {
    const ride = await startedRide();
    const outcomes = await atOnce(onTrip(ride, 'complete'), onTrip(ride, 'cancel'));
    const completed = expectOneRefused(outcomes, 'WRONG_STATUS');
    expect(await stateOf(ride)).toEqual(completed ? PAID : CALLED_OFF);
    return completed;
  });

  race('a companion paying against the booker cancelling', async (atOnce) => {
    const { ride, pay } = await invitedCompanion();
    const outcomes = await atOnce(pay, cancel(ride));
    const joined = expectSecondDone(outcomes, 'INVITATION_ENDED');
    expect(await stateOf(ride)).toEqual({
      ...HALF_PAID,
      ...(joined ? { rider: [875, 0], companion: [875, 0] } : { companion: [1000, 0] }),
    });
    return joined;
  });

  race('a companion paying against the driver cancelling', async (atOnce) => {
    const { ride, pay } = await invitedCompanion();
    const outcomes = await atOnce(pay, onTrip(ride, 'cancel'));
    const joined = expectSecondDone(outcomes, 'INVITATION_ENDED');
    expect(await stateOf(ride)).toEqual({ ...CALLED_OFF, companion: [1000, 0] });
    return joined;
  });

  race('withdraw against book', async (atOnce) => {
    const { driver, trip } = await driverWithTrip(server, { autoAccept: true });
    const rider = await server.person({ pounds: 400 });
    const withdraw = rider.post('/withdrawals', toBank(30_000));
    const outcomes = await atOnce(withdraw, requestSeats(rider, trip));
    const withdrew = expectOneRefused(outcomes, 'MORE_THAN_AVAILABLE', 'INSUFFICIENT_BALANCE');
    expect(await moneyOf({ rider })).toEqual({ rider: withdrew ? [100, 0] : [150, 250] });
    expect(await seatsLeftOn(trip, driver)).toBe(withdrew ? 3 : 2);
    return withdrew;
  });

  race('two drivers riding with each other', async (atOnce) => {
    const offering = async (pricePerSeat: number) => {
      const driver = await server.person({ verified: 'driver', pounds: 1000 });
      return { driver, trip: await postTrip(server, driver, { pricePerSeat, autoAccept: true }) };
    };
    const [one, other] = [await offering(200), await offering(300)];
    const outcomes = [
      await atOnce(requestSeats(one.driver, other.trip), requestSeats(other.driver, one.trip)),
      await atOnce(onTrip(one, 'start'), onTrip(other, 'start')),
      await atOnce(onTrip(one, 'complete'), onTrip(other, 'complete')),
    ];
    expect(new Set(outcomes.flat())).toEqual(new Set(['OK']));
    expect(await moneyOf({ one: one.driver, other: other.driver })).toEqual({
      one: [1000 - 300 + 180, 0],
      other: [1000 - 200 + 270, 0],
    });
    for (const { trip, driver } of [one, other]) expect(await seatsLeftOn(trip, driver)).toBe(2);
  });

  race('accept against the sweep', async (atOnce) => {
    const ride = await pendingBooking(server, { departAt: later(server.clock.now(), 20 * HOUR) });
    await server.pass(12 * HOUR - 1);
    const [outcome] = await atOnce(accept(ride), () => server.pass(1));
    const accepted = outcome === 'OK';
    expect(['OK', 'BOOKING_LAPSED', 'WRONG_STATUS']).toContain(outcome);
    expect(await stateOf(ride)).toEqual(accepted ? SEATED : { ...UNDONE, ending: 'lapsed' });
    expect(await ride.rider.notices()).toEqual([accepted ? 'booking_accepted' : 'booking_lapsed']);
    return accepted;
  });
});
