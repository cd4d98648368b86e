import { Injectable } from '@nestjs/common';
import { TripBookings } from '../bookings/trip-bookings';
import { Clock } from '../clock/clock';
import { EventBus } from '../events/event-bus';
import { History } from '../history/history';
import { StrikesService } from '../strikes/strikes.service';
import { TripListing } from '../trips/trip-listing';
import { Trip } from '../trips/trip.entity';
import { TripEnded } from '../trips/trip.events';

/** The ways that a locked trip ends, whether its driver, a deadline or an operator ends it. */
@Injectable()
export class TripEndings {
  constructor(
    private readonly clock: Clock,
    private readonly history: History,
    private readonly events: EventBus,
    private readonly strikes: StrikesService,
    private readonly listing: TripListing,
    private readonly bookings: TripBookings,
  ) {}

  async complete(trip: Trip): Promise<void> {
    await this.history.move(Trip, trip, 'completed', { endedAt: this.clock.now() });
    await this.bookings.tripCompleted(trip);
    await this.events.publish(new TripEnded(trip));
  }

  /** Refunds everyone in full. Returns whether an accepted passenger was stranded. */
  async cancel(trip: Trip): Promise<boolean> {
    await this.history.move(Trip, trip, 'cancelled', { endedAt: this.clock.now(), remindAt: null });
    await this.listing.withdraw(trip);
    const stranded = await this.bookings.tripCancelled(trip);
    await this.events.publish(new TripEnded(trip));
    return stranded > 0;
  }

  /** Records a strike for each trip that strands someone, or a single one if none does. */
  async cancelWithStrike(trip: Trip, laterTrips: Trip[] = []): Promise<void> {
    const stranding: Trip[] = [];
    for (const each of [trip, ...laterTrips]) {
      if (await this.cancel(each)) stranding.push(each);
    }
    const stranded = stranding.length > 0;
    for (const { id } of stranded ? stranding : [trip]) {
      await this.strikes.record(trip.driverId, { kind: 'trip', id }, stranded);
    }
  }
}
