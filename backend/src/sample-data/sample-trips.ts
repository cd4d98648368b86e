import { cairoDate, cairoMoment } from '@intercity/domain/cairo-time';
import { addDays, type CalendarDate, datesIn, weekdayOf } from '@intercity/domain/calendar';
import { HOUR, later } from '@intercity/domain/durations';
import { pounds } from '@intercity/domain/money';
import { stopAt } from '@intercity/domain/trip-legs';
import { Injectable } from '@nestjs/common';
import { IsNull, MoreThan } from 'typeorm';
import type { Booking } from '../bookings/booking.entity';
import { BookingsService } from '../bookings/bookings.service';
import { Clock } from '../clock/clock';
import { Database } from '../database/database';
import { Strike } from '../strikes/strike.entity';
import { TripPosting } from '../trips/trip-posting';
import { Trip } from '../trips/trip.entity';
import type { TripOffer } from '../trips/trips.requests';
import type { User } from '../users/user.entity';
import { Vehicle } from '../vehicles/vehicle.entity';
import { VehiclesService } from '../vehicles/vehicles.service';
import { MEETING_POINTS, type SampleRun, USUAL_MEETING_POINT } from './sample-runs';
import { unlessRefused } from './unless-refused';

const DAYS_AHEAD = 14;

type Departure = Omit<TripOffer, 'vehicleId'>;

export function departureOf(
  run: SampleRun,
  date: CalendarDate,
  way: 'leaves' | 'returns',
): Departure {
  const stops = run.placeIds.map((placeId) => ({
    placeId,
    meetingPoint: MEETING_POINTS[placeId] ?? USUAL_MEETING_POINT,
  }));
  if (way === 'returns') stops.reverse();
  const [origin, destination] = [stopAt(stops, 0), stopAt(stops, -1)];
  return {
    originPlaceId: origin.placeId,
    pickupText: origin.meetingPoint,
    destPlaceId: destination.placeId,
    dropoffText: destination.meetingPoint,
    stops: stops.slice(1, -1),
    departAt: cairoMoment(date, run[way]),
    pricePerSeat: pounds(run.price),
    seatsTotal: 3,
    airConditioning: true,
    ...run.options,
  };
}

@Injectable()
export class SampleTrips {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly vehicles: VehiclesService,
    private readonly posting: TripPosting,
    private readonly bookings: BookingsService,
  ) {}

  async vehicleOf({ id: ownerId }: User, { car }: SampleRun): Promise<Vehicle> {
    return (
      (await this.db.manager.findOneBy(Vehicle, { ownerId })) ?? this.vehicles.add(ownerId, car)
    );
  }

  /** Fills the coming days on which this driver has posted nothing. */
  async postUpcoming(driver: User, run: SampleRun): Promise<void> {
    const now = this.clock.now();
    const posted = await this.db.rows<Pick<Trip, 'departAt'>>(
      'SELECT "departAt" FROM trips WHERE "driverId" = $1 AND "departAt" > $2',
      [driver.id, now],
    );
    const postedDates = posted.map(({ departAt }) => cairoDate(departAt));
    const missing = datesIn({
      startDate: cairoDate(now),
      endDate: addDays(cairoDate(now), DAYS_AHEAD),
    })
      .filter((date) => !postedDates.includes(date))
      .filter((date) => run.weekdays?.includes(weekdayOf(date)) ?? true)
      .flatMap((date) => [departureOf(run, date, 'leaves'), departureOf(run, date, 'returns')])
      .filter(({ departAt }) => departAt > later(now, HOUR));
    if (missing.length === 0) return;

    // Nobody starts a sample trip, and the strikes for that would soon pause its driver.
    await this.db.manager.update(
      Strike,
      { userId: driver.id, waivedAt: IsNull() },
      { waivedAt: now },
    );
    const { id: vehicleId } = await this.vehicleOf(driver, run);
    for (const departure of missing) {
      await unlessRefused(() => this.posting.post(driver.id, { ...departure, vehicleId }));
    }
  }

  /** This driver runs daily, so the next trip can always be started at once. */
  async bookNextTrip(passenger: User, driver: User): Promise<void> {
    const trip = await this.db.manager.findOne(Trip, {
      where: { driverId: driver.id, departAt: MoreThan(this.clock.now()), endedAt: IsNull() },
      order: { departAt: 'ASC' },
    });
    if (trip) await this.seat(passenger, trip);
  }

  seat(passenger: User, trip: Trip): Promise<Booking> {
    return this.db.transaction(async () => {
      const booking = await this.bookings.book(passenger.id, { tripId: trip.id, seats: 1 });
      return trip.autoAccept ? booking : this.bookings.accept(trip.driverId, booking.id);
    });
  }
}
