import { isRefusal } from '@intercity/api-client';
import type { ReactNode } from 'react';
import { useIsOnline } from '../api/live';
import { appText, errorText } from '../i18n';
import { Button } from './Button';
import { Callout } from './Callout';

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch(): unknown };
  children(data: Data): ReactNode;
}

/** The loading, offline and error states of one read. Earlier data stays in view. */
export const Loaded = <Data,>({
  query: { data, error, refetch },
  children,
}: LoadedProps<Data>): ReactNode => {
  const isOnline = useIsOnline();
  const placeholder = isOnline ? (
    !error && <div className="skeleton" role="progressbar" aria-label={appText('common.loading')} />
  ) : (
    <p className="empty">{appText('common.offline.message')}</p>
  );
  return (
    <>
      {error && isOnline && (
        <Callout tone="danger" message={errorText(error)}>
          {!isRefusal(error) && (
            <Button label={appText('common.retry')} onClick={() => refetch()} />
          )}
        </Callout>
      )}
      {data === undefined ? placeholder : children(data)}
    </>
  );
};
