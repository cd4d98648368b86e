import type { ErrorTable } from './error-table';

export const ACCOUNT_ERRORS = {} as const satisfies ErrorTable;

export const ACCOUNT_NOTICES = [] as const;
