import type { Account } from '@intercity/api-client';
import type { ReactNode } from 'react';
import { t } from '../i18n';
import { Badge } from './Badge';

const TONES = {
  none: 'neutral',
  pending: 'warning',
  verified: 'success',
  rejected: 'danger',
} as const;

export const Standing = ({ user }: { user: Account }): ReactNode => (
  <span className="row">
    <Badge
      tone={TONES[user.verification]}
      label={t(`people.standing.${user.driverVerified ? 'driver' : user.verification}`)}
    />
    {user.isSuspended && <Badge tone="danger" label={t('people.standing.suspended')} />}
  </span>
);
