import type { SubjectKind } from './subject';

/** What two people can agree on. Chat, ratings and reports treat the three alike. */
export const DEAL_KINDS = ['booking', 'rental', 'service_request'] as const satisfies SubjectKind[];

export type DealKind = (typeof DEAL_KINDS)[number];
