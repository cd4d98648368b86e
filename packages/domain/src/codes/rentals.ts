import type { ErrorTable } from './error-table';

export const RENTALS_ERRORS = {} as const satisfies ErrorTable;

export const RENTALS_NOTICES = [] as const;
