import { DAY } from '@intercity/domain/durations';
import { acceptedBooking, completedBooking, driveToTheEnd, riderOn } from './support/bookings';
import { ok, refused } from './support/client';
import { returnedRental } from './support/rentals';
import { useTestServer } from './support/test-server';
import { driverWithTrip, postTrip } from './support/trips';

const server = useTestServer();

async function completedRide() {
  const ride = await completedBooking(server);
  return { ...ride, bookingId: ride.booking.id };
}

const commentsAbout = async (person) =>
  (await ok(person.get(`/users/${person.id}/reviews`))).items.map(({ comment }) => comment);

test('only the two sides of a completed booking rate, and each once', async () => {
  const { driver, rider, trip, booking } = await acceptedBooking(server);
  const rate = (person, changes) =>
    person.post('/ratings', { bookingId: booking.id, stars: 4, ...changes });
  expect((await refused(rate(rider))).code).toBe('RATING_TOO_EARLY');
  await driveToTheEnd(driver, trip);

  expect((await refused(rate(await server.person()))).status).toBe(404);
  expect((await refused(rate(rider, { stars: 6 }))).fields).toHaveProperty('stars');
  expect((await refused(rate(rider, { comment: '👍🏽'.repeat(301) }))).fields).toHaveProperty(
    'comment',
  );
  expect((await refused(rate(rider, { bookingId: null }))).code).toBe('RATING_NEEDS_ONE_SUBJECT');

  await ok(rate(rider, { comment: '👍🏽'.repeat(300) }));
  expect((await refused(rate(rider, { stars: 1 }))).code).toBe('ALREADY_RATED');
  await ok(rate(driver, { stars: 5 }));
  expect(await ok(driver.get('/me'))).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
  expect(await ok(rider.get('/me'))).toMatchObject({ ratingAvg: 5, ratingCount: 1 });
});

test("a rating moves the driver's posted trips up in a search by rating", async () => {
  const { driver, rider, bookingId } = await completedRide();
  const date = server.clock.date(9);
  const { trip: unrated } = await driverWithTrip(server, { departAt: `${date}T08:00` });
  const rated = await postTrip(server, driver, { departAt: `${date}T09:00` });
  const order = async () => {
    const query = { originPlaceId: 'cairo', destPlaceId: 'alexandria', date, sort: 'rating' };
    return (await ok(rider.get('/trips', query))).items.map(({ id }) => id);
  };
  expect(await order()).toEqual([unrated.id, rated.id]);
  await ok(rider.post('/ratings', { bookingId, stars: 4 }));
  expect(await order()).toEqual([rated.id, unrated.id]);
});

test('the average is the mean of all stars, also when they arrive together', async () => {
  const { driver, trip } = await driverWithTrip(server, { autoAccept: true });
  const rides = await Promise.all(
    [5, 4, 4].map(async (stars) => ({ stars, ...(await riderOn(server, trip)) })),
  );
  await driveToTheEnd(driver, trip);
  await Promise.all(
    rides.map(({ rider, booking, stars }) =>
      ok(rider.post('/ratings', { bookingId: booking.id, stars })),
    ),
  );
  expect(await ok(driver.get('/me'))).toMatchObject({ ratingAvg: 13 / 3, ratingCount: 3 });
});

test('a comment is hidden until both have rated, or seven days pass', async () => {
  const [answered, unanswered] = [await completedRide(), await completedRide()];
  for (const { rider, bookingId } of [answered, unanswered]) {
    await ok(rider.post('/ratings', { bookingId, stars: 2, comment: 'Late' }));
  }
  expect(await commentsAbout(answered.driver)).toEqual([null]);

  await ok(answered.driver.post('/ratings', { bookingId: answered.bookingId, stars: 5 }));
  await server.pass(7 * DAY - 1000);
  expect(await commentsAbout(answered.driver)).toEqual(['Late']);
  expect(await commentsAbout(unanswered.driver)).toEqual([null]);

  await server.pass(1000);
  expect(await commentsAbout(unanswered.driver)).toEqual(['Late']);
});

test("a renter's rating counts for the car, and the owner's does not", async () => {
  const { owner, renter, car, rental } = await returnedRental(server);
  await ok(renter.post('/ratings', { rentalId: rental.id, stars: 3, comment: 'Clean' }));
  await ok(owner.post('/ratings', { rentalId: rental.id, stars: 5 }));
  expect(await ok(renter.get(`/cars/${car.id}`))).toMatchObject({ ratingAvg: 3, ratingCount: 1 });
  expect((await ok(renter.get(`/cars/${car.id}/reviews`))).items).toMatchObject([
    { stars: 3, comment: 'Clean', author: { id: renter.id } },
  ]);
});
