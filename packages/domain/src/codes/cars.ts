import type { ErrorTable } from './error-table';

export const CARS_ERRORS = {} as const satisfies ErrorTable;

export const CARS_NOTICES = [] as const;
