import type { ComponentProps, ReactNode } from 'react';
import { Loaded } from './Loaded';
import { Screen } from './Screen';

/** For a screen whose frame depends on a record: a plain one stands in until that has loaded. */
export const LoadedScreen = <Data,>({
  title,
  ...loaded
}: ComponentProps<typeof Loaded<Data>> & { title: string }): ReactNode =>
  loaded.query.data === undefined ? (
    <Screen title={title}>
      <Loaded {...loaded} />
    </Screen>
  ) : (
    loaded.children(loaded.query.data)
  );
