import type { ErrorTable } from './error-table';

export const WALLET_ERRORS = {} as const satisfies ErrorTable;

export const WALLET_NOTICES = [] as const;
