import type { ErrorTable } from './error-table';

export const OPERATIONS_ERRORS = {
  WRONG_PASSWORD: [401, 'That e-mail address or password is wrong.'],
} as const satisfies ErrorTable;

export const OPERATIONS_NOTICES = [] as const;
