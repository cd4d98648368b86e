import { cairoDate } from '@intercity/domain/cairo-time';
import { addDays } from '@intercity/domain/calendar';
import { DAY, earlier } from '@intercity/domain/durations';
import { Injectable } from '@nestjs/common';
import type { Booking } from '../bookings/booking.entity';
import { Database } from '../database/database';
import { JourneysService } from '../journeys/journeys.service';
import { NotificationsService } from '../notifications/notifications.service';
import { RatingsService } from '../ratings/ratings.service';
import { TripPosting } from '../trips/trip-posting';
import type { Trip } from '../trips/trip.entity';
import type { User } from '../users/user.entity';
import { DRIVER, PASSENGER, REGULARS, REVIEWS } from './sample-cast';
import type { SampleClock } from './sample-clock';
import { SamplePeople } from './sample-people';
import { SAMPLE_RUNS, type SampleRun } from './sample-runs';
import { departureOf, SampleTrips } from './sample-trips';

/** Far enough back for the earnings to be withdrawn. */
const LATEST_RIDE_DAYS_AGO = 3;

/** A sample driver's rating comes from a past trip that was booked, driven, paid for and rated. */
@Injectable()
export class SampleReviews {
  constructor(
    private readonly db: Database,
    private readonly people: SamplePeople,
    private readonly trips: SampleTrips,
    private readonly posting: TripPosting,
    private readonly journeys: JourneysService,
    private readonly ratings: RatingsService,
    private readonly notifications: NotificationsService,
  ) {}

  earn(driver: User, run: SampleRun, clock: SampleClock): Promise<void> {
    const turn = SAMPLE_RUNS.indexOf(run);
    const departure = departureOf(
      run,
      addDays(cairoDate(clock.now()), -LATEST_RIDE_DAYS_AGO - turn),
      'leaves',
    );
    const dayBefore = earlier(departure.departAt, DAY);
    return this.db.transaction(async () => {
      const { id: vehicleId } = await this.trips.vehicleOf(driver, run);
      const trip = await clock.at(dayBefore, () =>
        this.posting.post(driver.id, { ...departure, vehicleId }),
      );
      const bookings = await clock.at(dayBefore, () => this.fill(trip, run));
      await clock.at(trip.departAt, () => this.journeys.start(driver.id, trip.id));
      await clock.at(trip.arriveAt, async () => {
        await this.journeys.complete(driver.id, trip.id);
        for (const [seat, booking] of bookings.entries()) {
          await this.rateEachOther(booking, turn * REGULARS.length + seat);
        }
      });
    });
  }

  private async fill(trip: Trip, { driver }: SampleRun): Promise<Booking[]> {
    const bookings: Booking[] = [];
    for (const rider of driver === DRIVER ? [...REGULARS, PASSENGER] : REGULARS) {
      bookings.push(await this.trips.seat(await this.people.ensureFunded(rider), trip));
    }
    return bookings;
  }

  private async rateEachOther(booking: Booking, reviewNumber: number): Promise<void> {
    const rating = { bookingId: booking.id, stars: 5 };
    await this.ratings.rate(booking.passengerId, {
      ...rating,
      ...REVIEWS[reviewNumber % REVIEWS.length],
    });
    await this.ratings.rate(booking.driverId, rating);
    for (const userId of [booking.passengerId, booking.driverId]) {
      await this.notifications.markRead(userId);
    }
  }
}
