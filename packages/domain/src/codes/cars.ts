import type { ErrorTable } from './error-table';

export const CARS_ERRORS = {
  CAR_NOT_LISTED: [409, 'This car is not for rent at the moment.'],
  OWN_CAR: [403, 'You cannot rent your own car.'],
  CAR_FOR_VERIFIED_ONLY: [403, 'The owner rents this car only to people with a verified identity.'],
  TOO_MANY_CARS: [409, 'You can list at most {{max}} cars. Remove one first.'],
  CAR_STILL_RENTED: [409, 'This car has a confirmed rental. Pause it until that has ended.'],
  RETURN_BEFORE_PICKUP: [400, 'For a one-day rental, the return must be later than the pickup.'],
  END_BEFORE_START: [400, 'The last day cannot be before the first.'],
  BEYOND_CAR_CALENDAR: [400, 'Choose days between today and a year from now.'],
  PICKUP_TOO_SOON: [400, 'Pickup must be at least two hours from now. Start on a later day.'],
  RENTAL_TOO_SHORT: [400, 'This car is rented for at least {{min}} days.'],
  RENTAL_TOO_LONG: [400, 'A rental lasts at most {{max}} days.'],
  CAR_DATES_OVERLAP: [409, 'Your dates overlap days when the car is taken: {{days, dates}}.'],
  CAR_DATES_RENTED: [409, 'You cannot block days that are rented: {{days, dates}}.'],
} as const satisfies ErrorTable;
