import type { ErrorTable } from './error-table';

export const TRIPS_ERRORS = {
  INVALID_PLATE: [400, 'Enter the letters and digits as they are on the plate.'],
  UNKNOWN_VEHICLE: [400, 'Choose one of your vehicles.'],
  TOO_MANY_SEATS: [400, 'The most seats you can offer in this car is {{max}}.'],
  DATE_AND_TIME_NEEDED: [400, 'Choose a date and a time.'],
  DEPARTURE_TOO_SOON: [400, 'The trip must leave at least an hour from now.'],
  REPEATED_STOP: [400, 'A trip can pass through each town only once.'],
  RETURN_BEFORE_ARRIVAL: [400, 'Choose a time after you arrive, at about {{arriveAt, moment}}.'],
  TRIPS_OVERLAP: [
    409,
    'The trip on {{date, date}} at {{time, clock}} overlaps another of your trips.',
  ],
  WOMEN_ONLY_DRIVER: [403, 'Only a verified woman can post a women-only trip.'],
  POSTING_PAUSED: [403, 'After repeated cancellations, you can post again on {{date, date}}.'],
  NOT_ENOUGH_SEATS: [409, 'There are not enough seats. Seats left: {{seatsLeft}}.'],
  ROUTE_IS_FIXED: [409, 'The route cannot change while the trip has bookings.'],
  SHARED_COST_IS_FIXED: [409, 'While the trip has bookings, the shared cost can only go down.'],
  CONDITION_IS_FIXED: [409, 'Who may book cannot change while the trip has bookings.'],
  SEATS_ALREADY_TAKEN: [409, 'You cannot offer fewer seats than the {{taken}} already booked.'],
  TOO_EARLY_TO_START: [409, 'You can start this trip from {{date, date}}.'],
  TRIP_TIME_PASSED: [409, 'The time for this trip has passed.'],
  STILL_DRIVING: [409, 'Complete or cancel the trips that you posted first.'],
} as const satisfies ErrorTable;

export const TRIPS_NOTICES = [
  'trip_reminder',
  'trip_abandoned',
  'trip_auto_completed',
  'posting_paused',
  'strike_waived',
] as const;
