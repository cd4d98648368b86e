import type { ErrorTable } from './error-table';

export const ACCOUNT_ERRORS = {
  DOCUMENT_ALREADY_APPROVED: [409, 'This document is already approved.'],
  MONEY_STILL_HELD: [409, '{{held, money}} of yours is still held for a booking, rental or job.'],
  BALANCE_REMAINS: [409, 'Your wallet holds {{balance, money}}. Withdraw it or give it up first.'],
} as const satisfies ErrorTable;

export const ACCOUNT_NOTICES = [
  'identity_verified',
  'licence_verified',
  'driver_verified',
  'document_rejected',
] as const;
