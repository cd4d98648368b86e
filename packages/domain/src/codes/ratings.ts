import type { ErrorTable } from './error-table';

export const RATINGS_ERRORS = {
  RATING_NEEDS_ONE_SUBJECT: [400, 'Give either bookingId or rentalId.'],
  RATING_TOO_EARLY: [409, 'You can rate once the trip or rental is completed.'],
  ALREADY_RATED: [409, 'You have already rated this.'],
} as const satisfies ErrorTable;

export const RATINGS_NOTICES = ['rating_received'] as const;
