import type { ErrorTable } from './error-table';

export const SEARCH_ERRORS = {
  ALERT_DATE_PASSED: [400, 'Choose today or a later day.'],
  TOO_MANY_ALERTS: [409, 'You can keep up to {{max}} alerts. Remove one first.'],
} as const satisfies ErrorTable;

export const SEARCH_NOTICES = ['ride_alert_matched'] as const;
