import type { ReactNode } from 'react';
import { Navigate, Route, Routes } from 'react-router';
import { useIsOnline, useLiveQueues } from '../api/live';
import { Callout } from '../components/Callout';
import { Toast } from '../components/Toast';
import { t } from '../i18n';
import { OperatorsPage } from '../pages/operators/OperatorsPage';

export const Shell = (): ReactNode => {
  useLiveQueues();
  return (
    <main className="stack">
      {!useIsOnline() && <Callout tone="warning" message={t('common.offline')} />}
      <Routes>
        <Route path="/operators" Component={OperatorsPage} />
        <Route path="*" element={<Navigate to="/operators" replace />} />
      </Routes>
      <Toast />
    </main>
  );
};
