import { cairoDate } from '@intercity/domain/cairo-time';
import { placeOf } from '@intercity/domain/places';
import { type Part, partPrice, partsOf, stopAt, timeAtStop } from '@intercity/domain/trip-legs';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { EventBus } from '../events/event-bus';
import type { TripPart } from './trip-part.entity';
import type { Trip } from './trip.entity';
import { TripPosted } from './trip.events';

type Listed = Pick<Trip, 'id' | 'stops' | 'departAt' | 'pricePerSeat' | 'legPrices'>;

function listingOf(trip: Listed, part: Part): TripPart {
  const from = placeOf(stopAt(trip.stops, part.fromIndex).placeId);
  const to = placeOf(stopAt(trip.stops, part.toIndex).placeId);
  const departAt = timeAtStop(trip, part.fromIndex);
  return {
    ...part,
    tripId: trip.id,
    fromPlaceId: from.id,
    toPlaceId: to.id,
    fromGovernorateId: from.governorateId,
    toGovernorateId: to.governorateId,
    date: cairoDate(departAt),
    departAt,
    arriveAt: timeAtStop(trip, part.toIndex),
    price: partPrice(trip, part),
  };
}

export const listingsOf = (trip: Listed): TripPart[] =>
  partsOf(trip.stops).map((part) => listingOf(trip, part));

/** Puts a trip into search, and takes it out. */
@Injectable()
export class TripListing {
  constructor(
    private readonly db: Database,
    private readonly events: EventBus,
  ) {}

  async publish(trip: Trip): Promise<void> {
    await this.db.rows(
      'INSERT INTO trip_parts SELECT * FROM json_populate_recordset(NULL::trip_parts, $1)',
      [JSON.stringify(listingsOf(trip))],
    );
    await this.events.publish(new TripPosted(trip));
  }

  async withdraw(trip: Trip): Promise<void> {
    await this.db.rows('DELETE FROM trip_parts WHERE "tripId" = $1', [trip.id]);
  }
}
