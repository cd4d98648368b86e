import { SECOND } from '@intercity/domain/durations';
import { type ReactNode, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Link, Navigate, Route, Routes, useLocation } from 'react-router';
import { useIsOnline, useLiveQueues } from '../api/live';
import { useAnswer } from '../api/queries';
import { Callout } from '../components/Callout';
import { Toast } from '../components/Toast';
import { t } from '../i18n';
import { CasePage } from '../pages/cases/CasePage';
import { UserPage } from '../pages/users/UserPage';
import { CrashNotice } from './CrashNotice';
import { SECTIONS } from './sections';
import { Sidebar } from './Sidebar';

// The reload that announces an SOS can be lost while the socket stays up.
const STEADILY = { refetchInterval: 15 * SECOND, refetchIntervalInBackground: true } as const;

export const Shell = (): ReactNode => {
  useLiveQueues();
  const { pathname } = useLocation();
  useEffect(() => void window.scrollTo(0, 0), [pathname]);
  const queues = useAnswer('getQueueSizes', {}, STEADILY).data;
  const sosIds = queues?.sosIds ?? [];
  const newestSos = `/cases/${sosIds[0]}`;
  const alarm = sosIds.length > 0 && t('common.sosWaiting', { total: sosIds.length });
  return (
    <div className="shell">
      <title>{alarm || t('common.name')}</title>
      <Sidebar queues={queues} />
      <main className="stack">
        <div className="alerts stack">
          {alarm && (
            <Callout tone="danger" message={alarm}>
              {pathname !== newestSos && (
                <Link className="button" to={newestSos}>
                  {t('common.openSos')}
                </Link>
              )}
            </Callout>
          )}
          {!useIsOnline() && <Callout tone="warning" message={t('common.offline')} />}
        </div>
        <ErrorBoundary key={pathname} FallbackComponent={CrashNotice}>
          <Routes>
            {SECTIONS.map(({ path, page }) => (
              <Route key={path} path={path} Component={page} />
            ))}
            <Route path="/cases/:id" Component={CasePage} />
            <Route path="/users/:id" Component={UserPage} />
            <Route path="*" element={<Navigate to="/overview" replace />} />
          </Routes>
        </ErrorBoundary>
        <Toast />
      </main>
    </div>
  );
};
