import type { ErrorTable } from './error-table';

export const TRACKING_ERRORS = {} as const satisfies ErrorTable;

export const TRACKING_NOTICES = [] as const;
