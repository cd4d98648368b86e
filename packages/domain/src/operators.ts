import { readText } from './input';

export const PASSWORD_LENGTH = { min: 12, max: 200 } as const;
export const USER_SEARCH_LENGTH = { max: 60 } as const;
export const ACTIVITY_DAYS = { min: 1, max: 90, default: 30 } as const;

export const readNewPassword = (input: unknown): string => readText(input, PASSWORD_LENGTH);

/** A queue is counted up to here, so that a backlog does not slow the console. */
export const MOST_WAITING_COUNTED = 1000;

export const queueSizeText = (size: number): string =>
  size < MOST_WAITING_COUNTED ? String(size) : `${MOST_WAITING_COUNTED - 1}+`;
