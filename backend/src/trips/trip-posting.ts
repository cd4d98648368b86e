import { Refusal } from '@intercity/domain/refusal';
import { assertFarEnoughAhead, assertMayOfferRules } from '@intercity/domain/trip';
import {
  assertNoClash,
  assertReturnsAfterArrival,
  departuresOf,
  type TimeOnRoad,
} from '@intercity/domain/trip-schedule';
import { detailsOf, type VehicleDetails } from '@intercity/domain/vehicle';
import { Injectable } from '@nestjs/common';
import { assertDriverVerified } from '../access/caller';
import { Clock } from '../clock/clock';
import { newId } from '../database/columns';
import { Database } from '../database/database';
import { History } from '../history/history';
import { PriceGuideService } from '../price-guide/price-guide.service';
import { StrikesService } from '../strikes/strikes.service';
import type { User } from '../users/user.entity';
import { UsersService } from '../users/users.service';
import { VehiclesService } from '../vehicles/vehicles.service';
import { TripListing } from './trip-listing';
import { TripSeats } from './trip-seats';
import { type Circumstances, offerAfter, termsFor, type TripTerms, wayBackOf } from './trip-terms';
import { Trip } from './trip.entity';
import type { NewTrip, TripChanges } from './trips.requests';

@Injectable()
export class TripPosting {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly history: History,
    private readonly users: UsersService,
    private readonly vehicles: VehiclesService,
    private readonly strikes: StrikesService,
    private readonly priceGuide: PriceGuideService,
    private readonly seats: TripSeats,
    private readonly listing: TripListing,
  ) {}

  /** Creates the trip with its return and repeats, all or none. Returns the first. */
  post(driverId: string, request: NewTrip): Promise<Trip> {
    return this.db.transaction(async () => {
      // The lock also keeps two posts from overlapping each other.
      const driver = await this.users.lockActive(driverId);
      assertDriverVerified(driver);
      assertMayOfferRules(driver, request);
      assertFarEnoughAhead(request.departAt, this.clock.now());
      await this.strikes.assertMayPost(driverId);

      const circumstances = await this.circumstancesWith(
        await this.carOf(driverId, request.vehicleId),
      );
      const first = termsFor(request, circumstances);
      if (request.returnAt) assertReturnsAfterArrival(request.returnAt, first.arriveAt);
      const others = departuresOf(request)
        .slice(1)
        .map(({ departAt, isReturn }) =>
          termsFor({ ...(isReturn ? wayBackOf(request) : request), departAt }, circumstances),
        );
      await this.assertDriverIsFree(driverId, [first, ...others]);

      const owner = { driverId, seriesId: request.repeat ? newId() : null };
      const trip = await this.create({ ...first, ...owner });
      for (const terms of others) await this.create({ ...terms, ...owner });
      return trip;
    });
  }

  /** What a locked trip would become, checked as a new trip is. */
  async termsAfter(driver: User, trip: Trip, changes: TripChanges): Promise<TripTerms> {
    assertMayOfferRules(driver, changes);
    const car = changes.vehicleId ? await this.carOf(driver.id, changes.vehicleId) : trip.car;
    const terms = termsFor(offerAfter(trip, changes), await this.circumstancesWith(car));
    const isMoved = terms.departAt.getTime() !== trip.departAt.getTime();
    if (isMoved) assertFarEnoughAhead(terms.departAt, this.clock.now());
    await this.assertDriverIsFree(driver.id, [terms], trip.id);
    return isMoved ? terms : { ...terms, remindAt: trip.remindAt };
  }

  async revise(trip: Trip, terms: TripTerms): Promise<void> {
    await this.seats.resize(trip, terms.seatsTotal, terms.legPrices.length);
    await this.db.update(Trip, trip, terms);
    await this.listing.withdraw(trip);
    await this.listing.publish(trip);
  }

  private async create(terms: TripTerms & Pick<Trip, 'driverId' | 'seriesId'>): Promise<Trip> {
    const trip = await this.db.insert(Trip, {
      ...terms,
      id: newId(),
      createdAt: this.clock.now(),
      status: 'open',
      legSeatsLeft: terms.legPrices.map(() => terms.seatsTotal),
      startedAt: null,
      endedAt: null,
    });
    await this.history.record(trip.id, 'posted');
    await this.listing.publish(trip);
    return trip;
  }

  private async carOf(driverId: string, vehicleId: string): Promise<VehicleDetails> {
    const vehicle = await this.vehicles.findOwned(driverId, vehicleId);
    if (!vehicle) throw new Refusal('UNKNOWN_VEHICLE').at('vehicleId');
    return detailsOf(vehicle);
  }

  private async circumstancesWith(car: VehicleDetails): Promise<Circumstances> {
    return { car, costs: await this.priceGuide.current(), now: this.clock.now() };
  }

  private async assertDriverIsFree(
    driverId: string,
    planned: TimeOnRoad[],
    exceptTripId?: string,
  ): Promise<void> {
    const from = new Date(Math.min(...planned.map(({ departAt }) => departAt.getTime())));
    const until = new Date(Math.max(...planned.map(({ arriveAt }) => arriveAt.getTime())));
    const posted = await this.db.rows<TimeOnRoad>(
      `SELECT "departAt", "arriveAt" FROM trips
       WHERE "driverId" = $1 AND "endedAt" IS NULL AND "arriveAt" > $2 AND "departAt" < $3
         AND id IS DISTINCT FROM $4`,
      [driverId, from, until, exceptTripId],
    );
    assertNoClash(planned, posted);
  }
}
