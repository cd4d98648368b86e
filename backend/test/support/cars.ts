import { addDays } from '@intercity/domain/calendar';
import { type Client, ok } from './client';

export const A_CAR = {
  model: 'Hyundai Elantra',
  year: 2022,
  seats: 5,
  transmission: 'automatic',
  dailyRate: 1000,
  cityPlaceId: 'cairo',
  photoUrls: [] as string[],
} as const;

/** The owner must be a verified driver. */
export function listCar(owner: Client, details: object = {}) {
  return ok(owner.post('/cars', { ...A_CAR, ...details }));
}

/** Days of the month in which the test clock starts. */
export const march = (first: number, last: number) => ({
  startDate: addDays('2027-02-28', first),
  endDate: addDays('2027-02-28', last),
});
