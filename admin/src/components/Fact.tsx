import type { PropsWithChildren, ReactNode } from 'react';

export const Fact = ({ label, children }: PropsWithChildren<{ label: string }>): ReactNode => (
  <dl className="fact">
    <dt>{label}</dt>
    <dd>{children}</dd>
  </dl>
);
