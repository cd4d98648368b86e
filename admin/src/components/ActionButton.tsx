import { useAction } from '@intercity/mobile/shared';
import type { ReactNode } from 'react';
import { useIsOnline } from '../api/live';
import { Button, type ButtonProps } from './Button';
import { showFailure } from './Toast';

/** For a command that needs no form: busy while it runs, and off when offline. */
export const ActionButton = ({
  onClick,
  ...button
}: Omit<ButtonProps, 'onClick'> & { onClick(): Promise<unknown> }): ReactNode => {
  const { run, isPending } = useAction(() => onClick().catch(showFailure));
  return (
    <Button
      {...button}
      onClick={run}
      aria-busy={isPending}
      disabled={!useIsOnline() || isPending}
    />
  );
};
