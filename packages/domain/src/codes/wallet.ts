import type { ErrorTable } from './error-table';

export const WALLET_ERRORS = {
  NOT_AN_AMOUNT: [400, 'Enter an amount like 250 or 250.50.'],
  INVALID_IBAN: [400, 'Enter a valid Egyptian IBAN: EG and 27 digits.'],
  WITHDRAWAL_TOO_SMALL: [400, 'The smallest withdrawal is {{min, money}}.'],
  MORE_THAN_AVAILABLE: [400, 'You can withdraw at most {{balance, money}}.'],
  BALANCE_CHANGED: [409, 'Your balance is now {{balance, money}}. Check it and try again.'],
  BANK_REFERENCE_USED: [409, 'This bank reference has already been credited.'],
  PAYOUT_AWAITS_REPORT: [409, 'This cannot be paid while a report against the person is open.'],
  PAYOUT_TOO_EARLY: [409, 'This includes earnings that can be reported until {{at, moment}}.'],
  PAYOUT_RESERVED: [409, 'Another operator is paying this withdrawal now.'],
  WITHDRAWAL_STILL_OPEN: [409, 'A withdrawal of yours is waiting to be paid.'],
  TOO_MANY_TRANSFERS: [409, 'You have {{max}} transfers waiting. Send or cancel one first.'],
  TRANSFER_STILL_OPEN: [409, 'A top-up transfer of yours is waiting to be confirmed.'],
} as const satisfies ErrorTable;

export const WALLET_NOTICES = [
  'transfer_confirmed',
  'transfer_rejected',
  'withdrawal_paid',
  'withdrawal_rejected',
] as const;
