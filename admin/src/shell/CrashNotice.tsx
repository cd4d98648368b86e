import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Button } from '../components/Button';
import { Callout } from '../components/Callout';
import { appText } from '../i18n';

/** Stands in for a page that failed to draw, so that the menu and the SOS alarm stay. */
export const CrashNotice = ({ resetErrorBoundary }: FallbackProps): ReactNode => (
  <Callout tone="danger" message={appText('common.crash.title')}>
    <Button label={appText('common.retry')} onClick={resetErrorBoundary} />
  </Callout>
);
