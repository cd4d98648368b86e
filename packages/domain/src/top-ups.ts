import { TOP_UP_POUNDS } from './limits';
import { type Piastres, type Pounds, pounds, roundUpToPounds } from './money';
import { statusesOf, type StatusTable } from './status';

export type TopUpStatus = 'pending' | 'done' | 'failed' | 'cancelled';
export const TOP_UP_TRANSITIONS: StatusTable<TopUpStatus> = {
  pending: ['done', 'failed', 'cancelled'],
  done: [],
  failed: [],
  cancelled: [],
};
export const TOP_UP_STATUSES = statusesOf(TOP_UP_TRANSITIONS);

/** Each waits for an operator. It is enough to pay for the dearest rental. */
export const MAX_AWAITED_TRANSFERS = 200;

/** Ready reasons, which the app words in the reader's language. */
export const TRANSFER_REJECTIONS = ['not_received', 'wrong_amount'] as const;

/** The allowed top-up that comes closest to covering what is missing. */
export function topUpCovering(missing: Piastres): Pounds {
  const { min, max } = TOP_UP_POUNDS;
  return pounds(Math.min(max, Math.max(min, roundUpToPounds(missing))));
}

export function topUpsToCover(missing: Piastres): number {
  return Math.ceil(roundUpToPounds(missing) / TOP_UP_POUNDS.max);
}
