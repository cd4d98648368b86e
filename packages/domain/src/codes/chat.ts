import type { ErrorTable } from './error-table';

export const CHAT_ERRORS = {
  NAME_ONE_THREAD: [400, 'Name exactly one booking, rental or request.'],
  CHAT_NOT_OPEN: [409, 'Chat opens once the request is accepted.'],
  CHAT_READ_ONLY: [409, 'This chat has ended. You can still read it.'],
} as const satisfies ErrorTable;

export const CHAT_NOTICES = ['new_message'] as const;
