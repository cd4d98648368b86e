import { ApiError } from '@intercity/api-client';
import type { ReactNode } from 'react';
import { refreshEverything } from '../api/queryClient';
import { useIsOnline } from '../api/socket';
import { t } from '../i18n';
import { EmptyState } from './EmptyState';
import { ErrorCallout } from './ErrorCallout';
import { Skeleton } from './Skeleton';

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: Error | null };
  children(data: Data): ReactNode;
  skeletonCards?: number;
}

/** The loading, offline and error states of one read. Earlier data stays in view. */
export const Loaded = <Data,>({ query, children, skeletonCards }: LoadedProps<Data>): ReactNode => {
  const isOnline = useIsOnline();
  // Whatever broke this read probably broke the screen's others too.
  const failure = isOnline && query.error && (
    <ErrorCallout error={query.error} onRetry={refreshEverything} />
  );
  if (query.data !== undefined) {
    return (
      <>
        {failure}
        {children(query.data)}
      </>
    );
  }
  if (!isOnline)
    return <EmptyState title={t('common.offline.title')} message={t('common.offline.message')} />;
  if (query.error instanceof ApiError && query.error.body.code === 'NOT_FOUND')
    return <EmptyState title={t('common.notFound')} message={t('common.notFoundHint')} />;
  return failure || <Skeleton cards={skeletonCards} />;
};
