import { onlineManager } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { queryClient } from '../api/queryClient';
import { t } from '../i18n';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** A saved answer may be what broke the screen. Without a signal, saved tickets are worth more. */
function dropSavedAnswers(): void {
  if (onlineManager.isOnline()) queryClient.removeQueries({ type: 'inactive' });
}

/** Stands in for a screen that failed to draw, which would otherwise close the whole app. */
export const CrashBoundary = ({
  onBack,
  children,
}: PropsWithChildren<{ onBack?(): void }>): ReactNode => (
  <ErrorBoundary
    onReset={dropSavedAnswers}
    fallbackRender={({ resetErrorBoundary }) => (
      <Screen standalone>
        <EmptyState title={t('common.crash.title')} message={t('common.crash.message')}>
          <Button icon="refresh" label={t('common.retry')} onPress={resetErrorBoundary} />
          {onBack && <Button variant="secondary" label={t('common.back')} onPress={onBack} />}
        </EmptyState>
      </Screen>
    )}
  >
    {children}
  </ErrorBoundary>
);
