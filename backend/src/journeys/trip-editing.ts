import { assertKeepsPromises, assertMayEdit, upsetsPlans } from '@intercity/domain/trip-edits';
import { Injectable } from '@nestjs/common';
import { TripBookings } from '../bookings/trip-bookings';
import { Clock } from '../clock/clock';
import { Database } from '../database/database';
import { History } from '../history/history';
import { Realtime } from '../realtime/realtime';
import { DrivenTrips } from '../trips/driven-trips';
import { TripPosting } from '../trips/trip-posting';
import type { Trip } from '../trips/trip.entity';
import type { TripChanges } from '../trips/trips.requests';
import { UsersService } from '../users/users.service';

@Injectable()
export class TripEditing {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly users: UsersService,
    private readonly history: History,
    private readonly realtime: Realtime,
    private readonly driven: DrivenTrips,
    private readonly posting: TripPosting,
    private readonly bookings: TripBookings,
  ) {}

  edit(driverId: string, tripId: string, changes: TripChanges): Promise<Trip> {
    return this.db.transaction(async () => {
      const driver = await this.users.lockActive(driverId);
      const trip = await this.driven.lock(driverId, tripId);
      assertMayEdit(trip, this.clock.now());
      const terms = await this.posting.termsAfter(driver, trip, changes);
      if ((await this.bookings.liveOn(trip.id)).length > 0) assertKeepsPromises(trip, terms);
      const isUpsetting = upsetsPlans(trip, terms);

      await this.posting.revise(trip, terms);
      await this.bookings.declineUnfitting(trip);
      if (isUpsetting) {
        await this.history.record(trip.id, 'changed');
        await this.bookings.tripChanged(trip);
      } else {
        this.realtime.refresh(await this.bookings.riderIdsOf(trip.id));
      }
      return trip;
    });
  }
}
