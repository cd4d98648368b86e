export const TRANSACTION_TYPES = [
  'topup',
  'hold',
  'release',
  'payment',
  'earning',
  'fee',
  'refund',
  'withdrawal',
] as const;
export type TransactionType = (typeof TRANSACTION_TYPES)[number];

export const TRANSACTION_STATUSES = ['pending', 'done', 'failed'] as const;
export type TransactionStatus = (typeof TRANSACTION_STATUSES)[number];

/** What money moved for. */
export const PURPOSES = [
  'top_up',
  'withdrawal',
  'seats',
  'companion_seat',
  'rental',
  'extension',
  'deposit',
  'claim',
  'service',
  'operator_refund',
  'closed_account',
] as const;
export type Purpose = (typeof PURPOSES)[number];
