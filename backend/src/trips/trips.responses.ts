import { type Instant, toInstant } from '@intercity/domain/cairo-time';
import type { Pounds } from '@intercity/domain/money';
import {
  LUGGAGE_SIZES,
  type LuggageSize,
  rulesOf,
  TRIP_STATUSES,
  type TripRules,
  type TripStatus,
} from '@intercity/domain/trip';
import { seatsLeftOn, type Stop, stopAt, timeAtStop } from '@intercity/domain/trip-legs';
import * as Out from '../http/response-fields';
import { PublicProfile } from '../users/public-profile';
import type { Trip } from './trip.entity';

export class TripRulesView implements TripRules {
  @Out.Choice(LUGGAGE_SIZES) luggage!: LuggageSize;
  @Out.Flag() smoking!: boolean;
  @Out.Flag() pets!: boolean;
  @Out.Flag() airConditioning!: boolean;
  @Out.Flag() twoInBack!: boolean;
  @Out.Flag() verifiedOnly!: boolean;
  @Out.Flag() womenOnly!: boolean;
}

class StopView implements Stop {
  @Out.Text() placeId!: string;
  @Out.Text() meetingPoint!: string;
  @Out.WholeNumber({ description: 'Estimated, from the origin.' }) km!: number;
  @Out.WholeNumber({ description: 'Estimated, since departure.' }) minutes!: number;
  @Out.Instant() at!: Instant;
}

class TripCar {
  @Out.Text() make!: string;
  @Out.Text() model!: string;
  @Out.WholeNumber() year!: number;
  @Out.Text() color!: string;
  @Out.WholeNumber() seats!: number;
  @Out.Text({ nullable: true, description: 'For the driver and accepted passengers.' })
  plate!: string | null;
}

export class TripView extends TripRulesView {
  @Out.Id() id!: string;
  @Out.Choice(TRIP_STATUSES) status!: TripStatus;
  @Out.Id({ nullable: true }) seriesId!: string | null;
  @Out.Id() driverId!: string;
  @Out.Nested(PublicProfile) driver!: PublicProfile;
  @Out.Id() vehicleId!: string;
  @Out.Nested(TripCar) car!: TripCar;
  @Out.Text() originPlaceId!: string;
  @Out.Text() destPlaceId!: string;
  @Out.Text() pickupText!: string;
  @Out.Text() dropoffText!: string;
  @Out.Nested(StopView, { list: true, description: 'Origin and destination included.' })
  stops!: StopView[];
  @Out.Instant() departAt!: Instant;
  @Out.Instant() arriveAt!: Instant;
  @Out.WholeNumber() seatsTotal!: number;
  @Out.WholeNumber({ description: 'Free along the whole route.' }) seatsLeft!: number;
  @Out.WholeNumber({ list: true }) legSeatsLeft!: number[];
  @Out.Pounds() pricePerSeat!: Pounds;
  @Out.Pounds({ list: true }) legPrices!: Pounds[];
  @Out.Pounds({ nullable: true }) sharedCost!: Pounds | null;
  @Out.Pounds() tolls!: Pounds;
  @Out.Pounds({ description: 'Fuel, wear and tolls, by the price guide.' }) estimatedCost!: Pounds;
  @Out.Flag() autoAccept!: boolean;
  @Out.Text() notes!: string;
  @Out.Instant({ nullable: true }) startedAt!: Instant | null;
  @Out.Instant({ nullable: true }) endedAt!: Instant | null;
}

export class MeetingPoint {
  @Out.Text() placeId!: string;
  @Out.Text() text!: string;
}

export class MeetingPoints {
  @Out.Nested(MeetingPoint, { list: true }) points!: MeetingPoint[];
}

export function toTripView(
  trip: Trip,
  driver: PublicProfile,
  { withPlate }: { withPlate: boolean },
): TripView {
  const { stops, car } = trip;
  return {
    id: trip.id,
    status: trip.status,
    seriesId: trip.seriesId,
    driverId: trip.driverId,
    driver,
    vehicleId: trip.vehicleId,
    car: { ...car, plate: withPlate && car.plate ? car.plate : null },
    originPlaceId: trip.originPlaceId,
    destPlaceId: trip.destPlaceId,
    pickupText: stopAt(stops, 0).meetingPoint,
    dropoffText: stopAt(stops, -1).meetingPoint,
    stops: stops.map((stop, index) => ({ ...stop, at: toInstant(timeAtStop(trip, index)) })),
    departAt: toInstant(trip.departAt),
    arriveAt: toInstant(trip.arriveAt),
    seatsTotal: trip.seatsTotal,
    seatsLeft: seatsLeftOn(trip.legSeatsLeft),
    legSeatsLeft: trip.legSeatsLeft,
    pricePerSeat: trip.pricePerSeat,
    legPrices: trip.legPrices,
    sharedCost: trip.sharedCost,
    tolls: trip.tolls,
    estimatedCost: trip.estimatedCost,
    autoAccept: trip.autoAccept,
    notes: trip.notes,
    ...rulesOf(trip),
    startedAt: toInstant(trip.startedAt),
    endedAt: toInstant(trip.endedAt),
  };
}
