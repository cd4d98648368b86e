import { statusesOf, type StatusTable } from './status';

export type TopUpStatus = 'pending' | 'done' | 'failed' | 'cancelled';
export const TOP_UP_TRANSITIONS: StatusTable<TopUpStatus> = {
  pending: ['done', 'failed', 'cancelled'],
  done: [],
  failed: [],
  cancelled: [],
};
export const TOP_UP_STATUSES = statusesOf(TOP_UP_TRANSITIONS);

/** Ready reasons, which the app words in the reader's language. */
export const TRANSFER_REJECTIONS = ['not_received', 'wrong_amount'] as const;
