import type { ReactNode } from 'react';

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

export const Badge = ({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactNode => (
  <span className={`badge tone-${tone}`}>{label}</span>
);
