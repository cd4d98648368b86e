import type { ClockTime } from '@intercity/domain/cairo-time';
import type { CalendarDate, DateRange } from '@intercity/domain/calendar';
import { CALENDAR_DAYS } from '@intercity/domain/car-calendar';
import * as cars from '@intercity/domain/cars';
import type { CarFeature, CarSort, FuelType, Transmission } from '@intercity/domain/cars';
import type { Pounds } from '@intercity/domain/money';
import { MIN_DAYS_CHOICE } from '@intercity/domain/rental-terms';
import { ANY_YEAR, readPlate, VEHICLE_SEATS } from '@intercity/domain/vehicle';
import { PartialType } from '@nestjs/swagger';
import * as In from '../http/request-fields';
import { PageQuery } from '../paging/paging';

const optional = { optional: true };
const clearable = { clearable: true };

export class NewCar {
  @In.Text(cars.CAR_MODEL_LENGTH) model!: string;
  @In.WholeNumber(ANY_YEAR) year!: number;
  @In.WholeNumber(VEHICLE_SEATS) seats!: number;
  @In.Choice(cars.TRANSMISSIONS) transmission!: Transmission;
  @In.Choice(cars.FUEL_TYPES, clearable) fuelType?: FuelType | null;
  @In.Choice(cars.CAR_FEATURES, { ...optional, list: { min: 0, max: cars.CAR_FEATURES.length } })
  features?: CarFeature[];
  @In.Text(cars.CAR_DESCRIPTION_LENGTH, clearable) description?: string | null;
  @In.FileUrl({ list: cars.CAR_PHOTOS, description: 'From `POST /photos`, the cover first.' })
  photoUrls!: string[];
  @In.Field(readPlate, { type: String }, clearable) plate?: string | null;
  @In.CityId() cityPlaceId!: string;
  @In.Text(cars.HANDOVER_ADDRESS_LENGTH, clearable) handoverAddress?: string | null;

  @In.Pounds(cars.DAILY_RATE_POUNDS) dailyRate!: Pounds;
  @In.Pounds(cars.DEPOSIT_POUNDS, optional) deposit?: Pounds;
  @In.ClockTime(optional) pickupTime?: ClockTime;
  @In.ClockTime(optional) returnTime?: ClockTime;
  @In.WholeNumber(MIN_DAYS_CHOICE, optional) minDays?: number;
  @In.WholeNumber(cars.DAILY_KM, clearable) dailyKm?: number | null;
  @In.Pounds(cars.EXTRA_KM_RATE_POUNDS, optional) extraKmRate?: Pounds;
  @In.Flag(optional) instantBooking?: boolean;
  @In.Flag(optional) verifiedOnly?: boolean;

  @In.CalendarDate({
    ...optional,
    list: { min: 0, max: CALENDAR_DAYS },
    description: 'Replaces any that were blocked before.',
  })
  blockedDates?: CalendarDate[];
}

export class CarChanges extends PartialType(NewCar) {
  @In.Flag({ omittable: true, description: 'False pauses the listing.' }) active?: boolean;
}

export class CarDays implements DateRange {
  @In.CalendarDate() startDate!: CalendarDate;
  @In.CalendarDate() endDate!: CalendarDate;
}

export class CarQuery extends PageQuery {
  @In.PlaceId(optional) cityPlaceId?: string;
  @In.Flag({ ...optional, description: "After the city's own cars, lists those of nearby towns." })
  withNearby = false;
  @In.CalendarDate(optional) startDate?: CalendarDate;
  @In.CalendarDate(optional) endDate?: CalendarDate;
  @In.Pounds(cars.RATE_FILTER_POUNDS, optional) minRate: number = cars.RATE_FILTER_POUNDS.min;
  @In.Pounds(cars.RATE_FILTER_POUNDS, optional) maxRate: number = cars.RATE_FILTER_POUNDS.max;
  @In.WholeNumber(VEHICLE_SEATS, { ...optional, description: 'At least this many.' })
  seats: number = VEHICLE_SEATS.min;
  @In.Choice(cars.TRANSMISSIONS, optional) transmission?: Transmission;
  @In.Flag(optional) instantBooking = false;
  @In.Choice(cars.CAR_SORTS, optional) sort: CarSort = 'price';
}
