import type { SubjectKind } from './subject';

/** What two people can agree on. Chat, ratings and reports treat the three alike. */
export const DEAL_KINDS = ['booking', 'rental', 'service_request'] as const satisfies SubjectKind[];

export type DealKind = (typeof DEAL_KINDS)[number];

export interface DealProgress {
  /** `unagreed` also covers what was declined, lapsed or withdrawn before acceptance. */
  stage: 'unagreed' | 'agreed' | 'completed' | 'cancelled';
  /** When it was completed or cancelled. */
  endedAt: Date | null;
}
