import type { Range } from './limits';

export const TRANSMISSIONS = ['automatic', 'manual'] as const;
export type Transmission = (typeof TRANSMISSIONS)[number];

export const FUEL_TYPES = ['petrol', 'natural_gas', 'diesel', 'hybrid', 'electric'] as const;
export type FuelType = (typeof FUEL_TYPES)[number];

export const CAR_FEATURES = [
  'air_conditioning',
  'bluetooth',
  'usb_charger',
  'rear_camera',
  'cruise_control',
  'navigation',
  'child_seat',
  'sunroof',
  'roof_rack',
  'four_wheel_drive',
] as const;
export type CarFeature = (typeof CAR_FEATURES)[number];

export const CAR_SORTS = ['price', 'rating'] as const;
export type CarSort = (typeof CAR_SORTS)[number];

export const MAX_CARS_PER_OWNER = 30;
export const CAR_PHOTOS: Range = { min: 0, max: 6 };
export const DAILY_RATE_POUNDS: Range = { min: 200, max: 20_000 };
export const DEPOSIT_POUNDS: Range = { min: 0, max: 10_000 };
export const DAILY_KM: Range = { min: 50, max: 2000 };
export const EXTRA_KM_RATE_POUNDS: Range = { min: 0, max: 100 };
/** Wider than the rates themselves, since "up to 50,000" is a fair thing to ask. */
export const RATE_FILTER_POUNDS: Range = { min: 0, max: 1_000_000 };

export const CAR_MODEL_LENGTH = { min: 2, max: 60 } as const;
export const CAR_DESCRIPTION_LENGTH = { max: 1000, multiline: true } as const;
export const HANDOVER_ADDRESS_LENGTH = { max: 200 } as const;

const SIMILAR_RATE_RATIO = 1.5;

/** A car can stand in for this one if it has as many seats and costs at most half as much again. */
export function likenessOf(car: { seats: number; dailyRate: number }): {
  seats: number;
  maxRate: number;
} {
  return { seats: car.seats, maxRate: Math.round(car.dailyRate * SIMILAR_RATE_RATIO) };
}
