import type { ErrorTable } from './error-table';

export const RATINGS_ERRORS = {} as const satisfies ErrorTable;

export const RATINGS_NOTICES = [] as const;
