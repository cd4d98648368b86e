import type { Piastres } from './money';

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

interface StatementLine {
  type: TransactionType;
  status: TransactionStatus;
  purpose: Purpose;
  amount: Piastres;
}

/** What a transaction did to the spendable balance. A person's changes add up to that balance. */
export function balanceChange({ type, status, purpose, amount }: StatementLine): number {
  switch (type) {
    case 'topup':
      return status === 'done' ? amount : 0;
    case 'release':
    case 'refund':
    case 'earning':
      return amount;
    case 'hold':
    case 'withdrawal':
      return -amount;
    case 'payment':
      // Any other payment comes out of a hold.
      return purpose === 'operator_refund' || purpose === 'closed_account' ? -amount : 0;
    case 'fee':
      return 0;
  }
}
