import type { ErrorTable } from './error-table';

export const BOOKINGS_ERRORS = {} as const satisfies ErrorTable;

export const BOOKINGS_NOTICES = [] as const;
