import type { ErrorTable } from './error-table';

export const CHAT_ERRORS = {} as const satisfies ErrorTable;

export const CHAT_NOTICES = [] as const;
