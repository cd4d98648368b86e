import type { ErrorTable } from './error-table';

export const SERVICES_ERRORS = {} as const satisfies ErrorTable;

export const SERVICES_NOTICES = [] as const;
