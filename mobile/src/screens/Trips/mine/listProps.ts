import type { PropsWithChildren } from 'react';

/** Its children scroll with it, at the top. */
export type TripListProps = PropsWithChildren<{ when: 'upcoming' | 'past' }>;
