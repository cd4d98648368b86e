import type { PropsWithChildren, ReactNode } from 'react';
import type { Tone } from './Badge';

interface CalloutProps extends PropsWithChildren {
  message: string;
  tone?: Tone;
}

export const Callout = ({ message, tone = 'info', children }: CalloutProps): ReactNode => (
  <div className={`callout row spread tone-${tone}`} role={tone === 'danger' ? 'alert' : undefined}>
    <p>{message}</p>
    {children}
  </div>
);
