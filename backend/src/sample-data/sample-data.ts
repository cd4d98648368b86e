import { cairoDate } from '@intercity/domain/cairo-time';
import { addDays } from '@intercity/domain/calendar';
import { Injectable } from '@nestjs/common';
import { RideAlertsService } from '../ride-alerts/ride-alerts.service';
import { SampleCars } from './sample-cars';
import { APPLICANT, DRIVER, PASSENGER, REGULARS, WANTED_RIDES } from './sample-cast';
import type { SampleClock } from './sample-clock';
import { SAMPLE_GARAGES } from './sample-fleet';
import { SamplePeople, type SamplePerson } from './sample-people';
import { SampleReviews } from './sample-reviews';
import { SAMPLE_RUNS, type SampleRun } from './sample-runs';
import { SampleTrips } from './sample-trips';
import { unlessRefused } from './unless-refused';

export const SAMPLE_SIGN_INS = `Sample sign-ins (each code is printed here when the app asks for it)
  ${PASSENGER.phone}  passenger, with money and a booked trip
  ${DRIVER.phone}  driver of that trip, which can be started now, and owner of two cars
  ${APPLICANT.phone}  driver whose documents await review in the console
`;

/** Something to try straight away, made through the same services as anyone's own data. */
@Injectable()
export class SampleData {
  constructor(
    private readonly people: SamplePeople,
    private readonly trips: SampleTrips,
    private readonly reviews: SampleReviews,
    private readonly cars: SampleCars,
    private readonly alerts: RideAlertsService,
  ) {}

  /** Adds only what is missing, so it runs at every start. */
  async replenish(clock: SampleClock): Promise<void> {
    const steps: (() => Promise<unknown>)[] = [
      ...SAMPLE_RUNS.map((run) => () => this.drive(run, clock)),
      ...SAMPLE_GARAGES.map((garage) => () => this.cars.stock(garage, clock)),
      ...REGULARS.map((rider) => () => this.waitForRides(rider, clock.now())),
      () => this.bookNextTrip(),
      () => this.people.ensure(APPLICANT),
    ];
    for (const step of steps) await unlessRefused(step);
  }

  private async drive(run: SampleRun, clock: SampleClock): Promise<void> {
    const driver = await this.people.ensure(run.driver);
    await this.trips.postUpcoming(driver, run);
    if (driver.ratingCount === 0) await this.reviews.earn(driver, run, clock);
  }

  private async bookNextTrip(): Promise<void> {
    const passenger = await this.people.ensureFunded(PASSENGER);
    await this.trips.bookNextTrip(passenger, await this.people.ensure(DRIVER));
  }

  private async waitForRides(rider: SamplePerson, now: Date): Promise<void> {
    const { id } = await this.people.ensure(rider);
    for (const { daysAhead, ...ride } of WANTED_RIDES) {
      await this.alerts.set(id, { ...ride, date: addDays(cairoDate(now), daysAhead) });
    }
  }
}
