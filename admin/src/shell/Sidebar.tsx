import type { QueueSizes } from '@intercity/api-client';
import { queueSizeText } from '@intercity/domain/operators';
import type { ReactNode } from 'react';
import { NavLink } from 'react-router';
import { api } from '../api/client';
import { useAnswer } from '../api/queries';
import { endSession } from '../api/session';
import { Badge } from '../components/Badge';
import { Button } from '../components/Button';
import { LanguageSwitch } from '../components/LanguageSwitch';
import { t } from '../i18n';
import { SECTIONS } from './sections';

// This desk is signed out even when the server cannot be told.
const signOut = (): Promise<void> => api.call('signOutOperator', {}).then(endSession, endSession);

export const Sidebar = ({ queues }: { queues?: QueueSizes }): ReactNode => (
  <aside className="sidebar stack">
    <p className="brand">{t('common.name')}</p>
    <nav>
      {SECTIONS.map(({ name, path, queue }) => (
        <NavLink key={name} className="menu-item" to={path}>
          {t(`common.pages.${name}`)}
          {queue && queues?.[queue] ? (
            <Badge tone="warning" label={queueSizeText(queues[queue])} />
          ) : null}
        </NavLink>
      ))}
    </nav>
    <small>{useAnswer('getSignedInOperator', {}).data?.name}</small>
    <div className="row">
      <LanguageSwitch />
      <Button label={t('common.signOut')} onClick={signOut} />
    </div>
  </aside>
);
