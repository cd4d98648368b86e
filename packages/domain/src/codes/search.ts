import type { ErrorTable } from './error-table';

export const SEARCH_ERRORS = {} as const satisfies ErrorTable;

export const SEARCH_NOTICES = [] as const;
