import { readIban } from './banking';
import { MINUTE } from './durations';
import type { Range } from './limits';
import { type Piastres, pounds, toPiastres } from './money';
import { readPhone } from './phone';
import { Refusal } from './refusal';
import { statusesOf, type StatusTable } from './status';

export const MIN_WITHDRAWAL = pounds(100);
/** Any balance that a wallet could hold. */
export const WALLET_POUNDS: Range = { min: 0.01, max: 100_000_000 };

export const PAYOUT_METHODS = ['mobile_wallet', 'bank'] as const;
export type PayoutMethod = (typeof PAYOUT_METHODS)[number];

export type WithdrawalStatus = 'requested' | 'paid' | 'rejected';
export const WITHDRAWAL_TRANSITIONS: StatusTable<WithdrawalStatus> = {
  requested: ['paid', 'rejected'],
  paid: [],
  rejected: [],
};
export const WITHDRAWAL_STATUSES = statusesOf(WITHDRAWAL_TRANSITIONS);

/** Why a closing withdrawal goes back to the wallet when its account is staying open. */
export const ACCOUNT_KEPT = 'account_kept';

/** Ready reasons, which the app words in the reader's language. */
export const WITHDRAWAL_REJECTIONS = [
  'wrong_account',
  'not_account_holder',
  'over_limit',
  ACCOUNT_KEPT,
] as const;

export const PAYOUT_OBSTACLES = ['account_in_use', 'open_report', 'recent_earnings'] as const;
export type PayoutObstacle = (typeof PAYOUT_OBSTACLES)[number];

/** How long an operator has a withdrawal to themselves, to send its transfer. */
export const PAYOUT_RESERVATION = 10 * MINUTE;

export interface ReportableEarning {
  amount: Piastres;
  reportableUntil: Date;
}

export function readPayoutAccount(input: unknown, method: PayoutMethod): string {
  return method === 'bank' ? readIban(input) : readPhone(input);
}

export function assertWithdrawable(amount: Piastres, balance: Piastres, isClosing = false): void {
  const min = toPiastres(MIN_WITHDRAWAL);
  if (isClosing && amount !== balance) throw new Refusal('BALANCE_CHANGED', { balance });
  if (!isClosing && amount < min) throw new Refusal('WITHDRAWAL_TOO_SMALL', { min }).at('amount');
  if (amount > balance) throw new Refusal('MORE_THAN_AVAILABLE', { balance }).at('amount');
}

/**
 * When a withdrawal stops including earnings that can still be reported. What stays in the wallet
 * stands for the earnings that are reportable longest, so a person's own money never waits.
 */
export function earliestPayout(
  earnings: readonly ReportableEarning[],
  staysInWallet: Piastres,
  now: Date,
): Date {
  const latestFirst = earnings
    .filter(({ reportableUntil }) => reportableUntil > now)
    .sort((a, b) => b.reportableUntil.getTime() - a.reportableUntil.getTime());
  let cover: number = staysInWallet;
  for (const { amount, reportableUntil } of latestFirst) {
    cover -= amount;
    if (cover < 0) return reportableUntil;
  }
  return now;
}
