import type { ErrorTable } from './error-table';

export const TRACKING_ERRORS = {
  TRIP_NOT_UNDER_WAY: [409, 'This trip is not under way.'],
  NOTHING_TO_SHARE: [409, 'This trip has ended, so it can no longer be shared.'],
} as const satisfies ErrorTable;
