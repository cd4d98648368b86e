import { DEAL_KINDS, type DealKind } from './deals';
import type { StatusTable } from './status';

/** In the order that operators take them. */
export const CASE_KINDS = ['sos', 'dispute', 'report'] as const;
export type CaseKind = (typeof CASE_KINDS)[number];

export type CaseStatus = 'open' | 'resolved';
export const CASE_TRANSITIONS: StatusTable<CaseStatus> = { open: ['resolved'], resolved: [] };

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

export function caseKindOf(reason: CaseReason): CaseKind {
  if (reason === 'emergency') return 'sos';
  return DISPUTE_REASONS.some((dispute) => dispute === reason) ? 'dispute' : 'report';
}
