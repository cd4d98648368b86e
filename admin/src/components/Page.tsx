import type { PropsWithChildren, ReactNode } from 'react';

interface PageProps extends PropsWithChildren {
  title: string;
  /** Filters or buttons, opposite the title. */
  tools?: ReactNode;
}

export const Page = ({ title, tools, children }: PageProps): ReactNode => (
  <>
    <header className="row spread">
      <h1>{title}</h1>
      <div className="row">{tools}</div>
    </header>
    {children}
  </>
);
