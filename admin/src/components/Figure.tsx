import type { ReactNode } from 'react';
import { Link } from 'react-router';

interface FigureProps {
  label: string;
  value: string | number;
  to?: string;
}

export const Figure = ({ label, value, to }: FigureProps): ReactNode => {
  const content = (
    <>
      <strong>{value}</strong> <small>{label}</small>
    </>
  );
  return to ? (
    <Link className="card figure" to={to}>
      {content}
    </Link>
  ) : (
    <div className="card figure">{content}</div>
  );
};
