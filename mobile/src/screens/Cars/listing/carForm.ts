import type { CarDetails, NewCar } from '@intercity/api-client';
import { cairoDate } from '@intercity/domain/cairo-time';
import type { CalendarDate } from '@intercity/domain/calendar';
import * as cars from '@intercity/domain/cars';
import {
  isBlank,
  readClockTime,
  type Reader,
  readFigures,
  readOptionalPounds,
  readPounds,
  readText,
  readWholeNumber,
} from '@intercity/domain/input';
import { pounds } from '@intercity/domain/money';
import { assertReturnFollowsPickup, DEFAULT_TERMS } from '@intercity/domain/rental-terms';
import { modelYears, readPlate } from '@intercity/domain/vehicle';
import { type Form, useForm } from '../../../hooks/useForm';

/** A listing as it is typed. */
export interface TypedCar {
  model: string;
  year: string;
  seats: number;
  transmission: cars.Transmission;
  fuelType: cars.FuelType | undefined;
  plate: string;
  photoUrls: string[];
  features: cars.CarFeature[];
  description: string;
  dailyRate: string;
  deposit: string;
  minDays: number;
  dailyKm: string;
  extraKmRate: string;
  instantBooking: boolean;
  verifiedOnly: boolean;
  cityPlaceId: string;
  handoverAddress: string;
  pickupTime: string;
  returnTime: string;
  blockedDates: CalendarDate[];
}

export type CarForm = Form<TypedCar, NewCar>;

export const BLANK_CAR: TypedCar = {
  ...DEFAULT_TERMS,
  model: '',
  year: '',
  seats: 5,
  transmission: 'automatic',
  fuelType: 'petrol',
  plate: '',
  photoUrls: [],
  features: [],
  description: '',
  dailyRate: '',
  deposit: '',
  dailyKm: '',
  extraKmRate: '',
  instantBooking: false,
  verifiedOnly: false,
  cityPlaceId: '',
  handoverAddress: '',
  blockedDates: [],
};

export function asTyped(car: CarDetails): TypedCar {
  return {
    model: car.model,
    year: String(car.year),
    seats: car.seats,
    transmission: car.transmission,
    fuelType: car.fuelType ?? undefined,
    plate: car.plate ?? '',
    photoUrls: car.photoUrls,
    features: car.features,
    description: car.description ?? '',
    dailyRate: String(car.dailyRate),
    deposit: String(car.deposit || ''),
    minDays: car.minDays,
    dailyKm: String(car.dailyKm ?? ''),
    extraKmRate: car.dailyKm ? String(car.extraKmRate) : '',
    instantBooking: car.instantBooking,
    verifiedOnly: car.verifiedOnly,
    cityPlaceId: car.cityPlaceId,
    handoverAddress: car.handoverAddress ?? '',
    pickupTime: car.pickupTime,
    returnTime: car.returnTime,
    blockedDates: [],
  };
}

function clearable<Value>(read: Reader<Value>): Reader<Value | null> {
  return (typed) => (isBlank(typed) ? null : read(typed));
}

export function useCarForm(initial: TypedCar): CarForm {
  return useForm(initial, {
    model: (typed) => readText(typed, cars.CAR_MODEL_LENGTH),
    year: (typed) => readWholeNumber(typed, modelYears(new Date())),
    plate: clearable(readPlate),
    description: clearable((typed) => readText(typed, cars.CAR_DESCRIPTION_LENGTH)),
    dailyRate: (typed) => readPounds(typed, cars.DAILY_RATE_POUNDS),
    deposit: (typed) => readOptionalPounds(typed, cars.DEPOSIT_POUNDS),
    dailyKm: clearable((typed) => readWholeNumber(typed, cars.DAILY_KM)),
    extraKmRate: (typed, { dailyKm }) =>
      isBlank(dailyKm) ? pounds(0) : readPounds(typed, cars.EXTRA_KM_RATE_POUNDS),
    cityPlaceId: readFigures,
    handoverAddress: clearable((typed) => readText(typed, cars.HANDOVER_ADDRESS_LENGTH)),
    pickupTime: readClockTime,
    returnTime(typed, terms) {
      assertReturnFollowsPickup(terms);
      return readClockTime(typed);
    },
    // A draft can be older than some of its days.
    blockedDates: (dates) => dates.filter((date) => date >= cairoDate(new Date())),
  });
}
