import type { ReactNode } from 'react';
import type { PagedQuery } from '../api/queries';
import { ActionButton } from './ActionButton';

/** For a short list inside a screen. A `PagedList` loads more by itself. */
export const MoreButton = ({
  query,
  label,
}: {
  query: PagedQuery<unknown>;
  label: string;
}): ReactNode =>
  query.hasNextPage && <ActionButton variant="link" label={label} onPress={query.fetchNextPage} />;
