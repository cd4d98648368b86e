import type { ErrorTable } from './error-table';

export const TRIPS_ERRORS = {
  INVALID_PLATE: [400, 'Enter the letters and digits as they are on the plate.'],
  DEPARTURE_TOO_SOON: [400, 'The trip must leave at least an hour from now.'],
  NOT_ENOUGH_SEATS: [409, 'There are not enough seats. Seats left: {{seatsLeft}}.'],
  POSTING_PAUSED: [403, 'After repeated cancellations, you can post again on {{date, date}}.'],
} as const satisfies ErrorTable;

export const TRIPS_NOTICES = [] as const;
