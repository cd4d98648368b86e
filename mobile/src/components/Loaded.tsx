import { ApiError } from '@intercity/api-client';
import type { ErrorCode } from '@intercity/domain/codes';
import type { ReactNode } from 'react';
import { refreshEverything } from '../api/queryClient';
import { useIsOnline } from '../api/socket';
import { t } from '../i18n';
import { causesOf } from '../i18n/problems';
import { EmptyState } from './EmptyState';
import { ErrorCallout } from './ErrorCallout';
import { Skeleton } from './Skeleton';

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: Error | null };
  children(data: Data): ReactNode;
  skeletonCards?: number;
}

/** The app's own controls give only valid ids and choices, so any other came from an address. */
const BROKEN_LINK_CODES: ErrorCode[] = ['NOT_FOUND', 'INVALID_ID', 'NOT_A_CHOICE'];

const isBrokenLink = (error: Error | null): boolean =>
  error instanceof ApiError && causesOf(error).some(({ code }) => BROKEN_LINK_CODES.includes(code));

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
  if (isBrokenLink(query.error))
    return <EmptyState title={t('common.notFound')} message={t('common.notFoundHint')} />;
  return failure || <Skeleton cards={skeletonCards} />;
};
