import type { Instant } from '@intercity/domain/cairo-time';
import type { CalendarDate } from '@intercity/domain/calendar';
import type { Pounds } from '@intercity/domain/money';
import { TRIP_STATUSES, type TripStatus } from '@intercity/domain/trip';
import { MOST_TRIPS_COUNTED, type Route } from '@intercity/domain/trip-search';
import * as Out from '../http/response-fields';
import { TripRulesView } from '../trips/trips.responses';
import { PublicProfile } from '../users/public-profile';

/** A trip, with the times, meeting point, price and seats of the part that was asked for. */
export class TripMatch extends TripRulesView {
  @Out.Id({ description: "The trip's." }) id!: string;
  @Out.Choice(TRIP_STATUSES) status!: TripStatus;
  @Out.Id() driverId!: string;
  @Out.Nested(PublicProfile) driver!: PublicProfile;
  @Out.Id() vehicleId!: string;
  @Out.Text({ description: 'Make and model.' }) carName!: string;
  @Out.Text() originPlaceId!: string;
  @Out.Text() destPlaceId!: string;
  @Out.Text({ description: 'Where the rider boards.' }) fromPlaceId!: string;
  @Out.Text({ description: 'Where the rider gets off.' }) toPlaceId!: string;
  @Out.WholeNumber({ description: 'From the origin asked for; 0 unless it is a nearby town.' })
  fromDistanceKm!: number;
  @Out.WholeNumber() toDistanceKm!: number;
  @Out.Text() pickupText!: string;
  @Out.Instant() departAt!: Instant;
  @Out.Instant() arriveAt!: Instant;
  @Out.WholeNumber() seatsTotal!: number;
  @Out.WholeNumber() seatsLeft!: number;
  @Out.Pounds() pricePerSeat!: Pounds;
  @Out.Pounds({ nullable: true }) sharedCost!: Pounds | null;
  @Out.Flag() autoAccept!: boolean;
  @Out.Text() notes!: string;
}

export class TripDay {
  @Out.CalendarDate() date!: CalendarDate;
  @Out.WholeNumber({ description: `${MOST_TRIPS_COUNTED} means that many or more.` })
  trips!: number;
  @Out.Pounds({ nullable: true }) lowestPrice!: Pounds | null;
}

export class RouteView implements Route {
  @Out.Text() originPlaceId!: string;
  @Out.Text() destPlaceId!: string;
}
