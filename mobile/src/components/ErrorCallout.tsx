import { ApiError } from '@intercity/api-client';
import type { ReactNode } from 'react';
import { t } from '../i18n';
import { errorText } from '../i18n/problems';
import { Button } from './Button';
import { Callout } from './Callout';

interface ErrorCalloutProps {
  error: Error | null;
  onRetry?(): void;
}

/** A refusal shows its cause. A server fault or a timeout also offers Retry. */
export const ErrorCallout = ({ error, onRetry }: ErrorCalloutProps): ReactNode =>
  error && (
    <Callout tone="danger" icon="alert-circle" message={errorText(error)}>
      {onRetry && error instanceof ApiError && error.isRetryable && (
        <Button
          compact
          variant="secondary"
          icon="refresh"
          label={t('common.retry')}
          onPress={onRetry}
        />
      )}
    </Callout>
  );
