import type { ComponentProps, ReactNode } from 'react';
import { useIsOnline } from '../api/socket';
import { Loaded } from './Loaded';
import { Text } from './Text';

/** A read that adds to a screen. Offline and never saved, it is one quiet line, or nothing. */
export const LoadedPart = <Data,>({
  whenOffline,
  ...loaded
}: ComponentProps<typeof Loaded<Data>> & { whenOffline?: string }): ReactNode =>
  useIsOnline() || loaded.query.data !== undefined ? (
    <Loaded skeletonCards={1} {...loaded} />
  ) : (
    whenOffline !== undefined && <Text variant="caption">{whenOffline}</Text>
  );
