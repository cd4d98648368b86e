import { cairoDate } from '@intercity/domain/cairo-time';
import { placeOf } from '@intercity/domain/places';
import { type Part, partPrice, partsOf, stopAt, timeAtStop } from '@intercity/domain/trip-legs';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { EventBus } from '../events/event-bus';
import { PersonRated } from '../users/person-rated';
import { TripPart } from './trip-part.entity';
import type { Trip } from './trip.entity';
import { TripPosted } from './trip.events';

type Listed = Pick<Trip, 'id' | 'stops' | 'departAt' | 'pricePerSeat' | 'legPrices'>;
type Listing = Omit<TripPart, 'ratingRank'>;

const RATING_RANK = '(SELECT (500 - "ratingAvg" * 100)::int FROM users WHERE id = $1)';

const PUBLISH = `
  INSERT INTO trip_parts SELECT * FROM json_populate_recordset(
    json_populate_record(NULL::trip_parts, json_build_object('ratingRank', ${RATING_RANK})), $2)`;

// The trips are locked first, in the order that cancelling a series takes them.
const RERANK = `
  UPDATE trip_parts SET "ratingRank" = ${RATING_RANK}
  WHERE "ratingRank" <> ${RATING_RANK} AND "tripId" = ANY(ARRAY(
    SELECT id FROM trips WHERE "driverId" = $1 AND "endedAt" IS NULL
    ORDER BY "departAt" FOR NO KEY UPDATE))`;

function listingOf(trip: Listed, part: Part): Listing {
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

export const listingsOf = (trip: Listed): Listing[] =>
  partsOf(trip.stops).map((part) => listingOf(trip, part));

/** Puts a trip into search, and takes it out. */
@Injectable()
export class TripListing {
  constructor(
    private readonly db: Database,
    private readonly events: EventBus,
  ) {
    events.on(PersonRated, ({ userId }) => db.write(RERANK, [userId]));
  }

  async publish(trip: Trip): Promise<void> {
    await this.db.write(PUBLISH, [trip.driverId, JSON.stringify(listingsOf(trip))]);
    await this.events.publish(new TripPosted(trip));
  }

  async withdraw(trip: Trip): Promise<void> {
    await this.db.delete(TripPart, { tripId: trip.id });
  }
}
