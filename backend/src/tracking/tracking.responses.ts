import { type Instant, toInstant } from '@intercity/domain/cairo-time';
import { SECOND } from '@intercity/domain/durations';
import { nearestCity } from '@intercity/domain/place-areas';
import { estimateArrivals, type Timetable } from '@intercity/domain/tracking';
import * as Out from '../http/response-fields';
import { TripView } from '../trips/trips.responses';
import type { TripLocation } from './trip-location.entity';

class StopArrival {
  @Out.WholeNumber() stopIndex!: number;
  @Out.Instant() at!: Instant;
}

export class CarPosition {
  @Out.Id() tripId!: string;
  @Out.Decimal() lat!: number;
  @Out.Decimal() lon!: number;
  @Out.Instant() recordedAt!: Instant;
  @Out.WholeNumber({ description: 'For a phone whose own clock is wrong.' }) ageSeconds!: number;
  @Out.Text() nearPlaceId!: string;
  @Out.Nested(StopArrival, { list: true, description: 'Estimated, for the stops still ahead.' })
  arrivals!: StopArrival[];
}

export class LastPosition {
  @Out.Nested(CarPosition, { nullable: true }) position!: CarPosition | null;
}

export class ShareLinkView {
  @Out.Id() id!: string;
  @Out.Id() tripId!: string;
  @Out.Text() token!: string;
  @Out.Text() url!: string;
  @Out.Instant({ description: 'Settled when the trip ends.' }) expiresAt!: Instant;
}

export class LiveTrip extends LastPosition {
  @Out.Nested(TripView) trip!: TripView;
  @Out.WholeNumber({ description: 'The stop where the caller gets in.' }) fromIndex!: number;
  @Out.WholeNumber({ description: 'The stop where the caller gets out.' }) toIndex!: number;
  @Out.Nested(ShareLinkView, { nullable: true }) shareLink!: ShareLinkView | null;
}

export function toCarPosition(location: TripLocation, trip: Timetable, now: Date): CarPosition {
  const { tripId, lat, lon, recordedAt } = location;
  return {
    tripId,
    lat,
    lon,
    recordedAt: toInstant(recordedAt),
    ageSeconds: Math.floor((now.getTime() - recordedAt.getTime()) / SECOND),
    nearPlaceId: nearestCity(location).id,
    arrivals: estimateArrivals(trip, location, recordedAt).map(({ stopIndex, at }) => ({
      stopIndex,
      at: toInstant(at),
    })),
  };
}
