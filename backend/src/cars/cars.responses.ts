import type { ClockTime } from '@intercity/domain/cairo-time';
import type { CalendarDate } from '@intercity/domain/calendar';
import { CAR_DAY_STATES, type CarDayState, type CarPeriod } from '@intercity/domain/car-calendar';
import {
  CAR_FEATURES,
  type CarFeature,
  FUEL_TYPES,
  type FuelType,
  type Transmission,
  TRANSMISSIONS,
} from '@intercity/domain/cars';
import type { Piastres, Pounds } from '@intercity/domain/money';
import { termsOf } from '@intercity/domain/rental-terms';
import * as Out from '../http/response-fields';
import { PublicProfile } from '../users/public-profile';
import type { Car } from './car.entity';

export class CarSummary {
  @Out.Id() id!: string;
  @Out.Id() ownerId!: string;
  @Out.Text() model!: string;
  @Out.WholeNumber() year!: number;
  @Out.WholeNumber() seats!: number;
  @Out.Choice(TRANSMISSIONS) transmission!: Transmission;
  @Out.Pounds() dailyRate!: Pounds;
  @Out.Pounds() deposit!: Pounds;
  @Out.Text() city!: string;
  @Out.Text({ description: '`city`, under the name that requests give it.' }) cityPlaceId!: string;
  @Out.Text({ list: true }) photoUrls!: string[];
  @Out.Flag() instantBooking!: boolean;
  @Out.Flag() verifiedOnly!: boolean;
  @Out.Flag() active!: boolean;
  @Out.Decimal() ratingAvg!: number;
  @Out.WholeNumber() ratingCount!: number;
}

/** SQL that selects a `CarSummary` from `cars`. */
export const CAR_SUMMARY_SQL = `cars.id, "ownerId", model, year, seats, transmission, "dailyRate",
  deposit, "cityPlaceId" AS city, "cityPlaceId", "photoUrls", "instantBooking", "verifiedOnly",
  active, "ratingAvg", "ratingCount"`;

export class CarMatch extends CarSummary {
  @Out.Piastres({ nullable: true, description: 'Days × rate for the dates asked.' })
  amount!: Piastres | null;
  @Out.WholeNumber({ nullable: true, description: 'Set for a car in a nearby town.' })
  distanceKm!: number | null;
}

class CarCalendarPeriod implements CarPeriod {
  @Out.CalendarDate() startDate!: CalendarDate;
  @Out.CalendarDate() endDate!: CalendarDate;
  @Out.Choice(CAR_DAY_STATES) state!: CarDayState;
}

export class OwnCar extends CarSummary {
  @Out.WholeNumber() requestCount!: number;
  @Out.Nested(CarCalendarPeriod, { nullable: true }) nextRental!: CarCalendarPeriod | null;
}

const FOR_THE_OWNER = { nullable: true, description: 'Null for anyone but the owner.' };

export class CarDetails extends CarSummary {
  @Out.Nested(PublicProfile) owner!: PublicProfile;
  @Out.Choice(FUEL_TYPES, { nullable: true }) fuelType!: FuelType | null;
  @Out.Choice(CAR_FEATURES, { list: true }) features!: CarFeature[];
  @Out.Text({ nullable: true }) description!: string | null;
  @Out.Text() pickupTime!: ClockTime;
  @Out.Text() returnTime!: ClockTime;
  @Out.WholeNumber() minDays!: number;
  @Out.WholeNumber({ nullable: true }) dailyKm!: number | null;
  @Out.Pounds() extraKmRate!: Pounds;
  @Out.Flag() isRemoved!: boolean;
  @Out.Text(FOR_THE_OWNER) plate!: string | null;
  @Out.Text(FOR_THE_OWNER) handoverAddress!: string | null;
  @Out.Nested(CarCalendarPeriod, {
    list: true,
    description: 'The coming year. Others see no requests, and see rented days as blocked.',
  })
  calendar!: CarCalendarPeriod[];
}

const asOthersSeeIt = (calendar: CarPeriod[]): CarPeriod[] =>
  calendar
    .filter(({ state }) => state !== 'requested')
    .map((period) => ({ ...period, state: 'blocked' }));

export function toCarDetails(
  car: Car & { owner: PublicProfile },
  calendar: CarPeriod[],
  viewerId: string,
): CarDetails {
  return {
    id: car.id,
    ownerId: car.ownerId,
    owner: car.owner,
    model: car.model,
    year: car.year,
    seats: car.seats,
    transmission: car.transmission,
    fuelType: car.fuelType,
    features: car.features,
    description: car.description,
    photoUrls: car.photoUrls,
    city: car.cityPlaceId,
    cityPlaceId: car.cityPlaceId,
    ...termsOf(car),
    instantBooking: car.instantBooking,
    verifiedOnly: car.verifiedOnly,
    active: car.active,
    isRemoved: car.removedAt !== null,
    ratingAvg: car.ratingAvg,
    ratingCount: car.ratingCount,
    ...(viewerId === car.ownerId
      ? { plate: car.plate, handoverAddress: car.handoverAddress, calendar }
      : { plate: null, handoverAddress: null, calendar: asOthersSeeIt(calendar) }),
  };
}
