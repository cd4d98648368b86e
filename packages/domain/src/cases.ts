import { DEAL_KINDS, type DealKind } from './deals';
import { DAY, later } from './durations';
import { type Range, REPORT_WINDOW } from './limits';
import type { Piastres } from './money';
import { Refusal } from './refusal';
import { statusesOf, type StatusTable } from './status';

/** In the order that operators take them. */
export const CASE_KINDS = ['sos', 'dispute', 'report'] as const;
export type CaseKind = (typeof CASE_KINDS)[number];

export type CaseStatus = 'open' | 'resolved';
export const CASE_TRANSITIONS: StatusTable<CaseStatus> = { open: ['resolved'], resolved: [] };
export const CASE_STATUSES = statusesOf(CASE_TRANSITIONS);

export const CASE_SUBJECT_KINDS = ['trip', ...DEAL_KINDS] as const;
export type CaseSubjectKind = 'trip' | DealKind;

/** What a person can report about a booking, rental or service job. */
export const REPORT_REASONS = [
  'no_show',
  'unsafe_driving',
  'harassment',
  'not_as_described',
  'payment',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** Why a rental waits for an operator's ruling. */
export const DISPUTE_REASONS = [
  'renter_no_show',
  'owner_no_show',
  'no_handover',
  'handover_disputed',
  'return_disputed',
  'overdue',
  'claim_disputed',
  'claim_unanswered',
] as const;
export type DisputeReason = (typeof DISPUTE_REASONS)[number];

export const CASE_REASONS = ['emergency', ...DISPUTE_REASONS, ...REPORT_REASONS] as const;
export type CaseReason = (typeof CASE_REASONS)[number];

export const REPORT_NOTE_LENGTH = { min: 10, max: 1000, multiline: true } as const;
export const MAX_REPORTS_A_DAY = 10;
export const REFUND_PIASTRES: Range = { min: 0, max: Number.MAX_SAFE_INTEGER };

const CONDUCT_REASONS: ReportReason[] = ['unsafe_driving', 'harassment', 'other'];
const CONDUCT_REPORT_WINDOW = 30 * DAY;

export function caseKindOf(reason: CaseReason): CaseKind {
  if (reason === 'emergency') return 'sos';
  return DISPUTE_REASONS.some((dispute) => dispute === reason) ? 'dispute' : 'report';
}

/** From this moment a deal's money can no longer be reported, and so can be paid out. */
export function moneyReportableUntil(dealEndsAt: Date): Date {
  return later(dealEndsAt, REPORT_WINDOW);
}

/** Money can be reported for exactly as long as it is withheld from payout, and conduct for longer. */
export function reportableReasons(
  { endedAt, withheldUntil }: { endedAt: Date | null; withheldUntil: Date | null },
  now: Date,
): ReportReason[] {
  if (!endedAt || now < (withheldUntil ?? moneyReportableUntil(endedAt)))
    return [...REPORT_REASONS];
  return now < later(endedAt, CONDUCT_REPORT_WINDOW) ? CONDUCT_REASONS : [];
}

export function assertRefundable(amount: Piastres, refundable: Piastres): void {
  if (amount > refundable) throw new Refusal('REFUND_TOO_LARGE', { max: refundable }).at('amount');
  if (amount < 1) {
    throw new Refusal('AMOUNT_OUT_OF_RANGE', { min: 1, max: refundable }).at('amount');
  }
}
