import type { PropsWithChildren, ReactNode } from 'react';

interface CardProps extends PropsWithChildren {
  title: string;
  /** Badges or buttons, opposite the title. */
  aside?: ReactNode;
}

export const Card = ({ title, aside, children }: CardProps): ReactNode => (
  <section className="card stack" aria-label={title}>
    <div className="row spread">
      <h2>{title}</h2>
      <div className="row">{aside}</div>
    </div>
    {children}
  </section>
);
