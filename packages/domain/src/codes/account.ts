import type { ErrorTable } from './error-table';

export const ACCOUNT_ERRORS = {
  DOCUMENT_ALREADY_APPROVED: [409, 'This document is already approved.'],
  NO_APPROVED_ID: [409, 'This person has no approved ID to take a gender from.'],
  CLOSING_UNDER_WAY: [409, 'We have started sending your balance, so it is too late to stop.'],
  ACCOUNT_BACK_IN_USE: [
    409,
    'This was to close an account that is in use again, so it cannot be paid.',
  ],
  MONEY_STILL_HELD: [409, '{{held, money}} of yours is still held for a booking, rental or job.'],
  BALANCE_REMAINS: [409, 'Your wallet holds {{balance, money}}. Withdraw it or give it up first.'],
} as const satisfies ErrorTable;

export const ACCOUNT_NOTICES = [
  'identity_verified',
  'licence_verified',
  'driver_verified',
  'document_rejected',
  'document_revoked',
] as const;
