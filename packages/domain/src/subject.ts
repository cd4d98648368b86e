export const SUBJECT_KINDS = [
  'trip',
  'booking',
  'car',
  'rental',
  'service_request',
  'top_up',
  'withdrawal',
  'document',
  'case',
  'user',
] as const;

export type SubjectKind = (typeof SUBJECT_KINDS)[number];

/** The record that a notification, transaction or audit entry is about. */
export interface Subject {
  kind: SubjectKind;
  id: string;
}
