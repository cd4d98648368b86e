import type { ErrorTable } from './error-table';

export const TRIPS_ERRORS = {} as const satisfies ErrorTable;

export const TRIPS_NOTICES = [] as const;
