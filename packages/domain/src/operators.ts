import { readText } from './input';

export const PASSWORD_LENGTH = { min: 12, max: 200 } as const;
export const USER_SEARCH_LENGTH = { max: 60 } as const;
export const ACTIVITY_DAYS = { min: 1, max: 90, default: 30 } as const;

export const readNewPassword = (input: unknown): string => readText(input, PASSWORD_LENGTH);
