import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { formatName, t } from '../i18n';

interface PersonLinkProps {
  person: { id: string; name: string; isDeleted: boolean; phone?: string | null };
}

export const PersonLink = ({ person }: PersonLinkProps): ReactNode => (
  <span className="lines">
    <Link to={`/users/${person.id}`}>
      <bdi>{formatName(person) || t('common.person')}</bdi>
    </Link>
    {person.phone && <small dir="ltr">{person.phone}</small>}
  </span>
);
