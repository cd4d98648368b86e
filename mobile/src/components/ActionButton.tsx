import { type ReactNode, useState } from 'react';
import { useIsOnline } from '../api/socket';
import { type Action, useAction } from '../hooks/useAction';
import { t } from '../i18n';
import { Button, type ButtonProps } from './Button';
import { confirm, type Question } from './ConfirmModal';
import { ErrorCallout } from './ErrorCallout';
import { Stack } from './Layout';

type Appearance = Omit<ButtonProps, 'onPress' | 'isBusy'>;

/** For an action that the keyboard or another control can start too. */
export const SubmitButton = ({
  action,
  grow,
  disabledReason,
  ...button
}: Appearance & { action: Action }): ReactNode => {
  const isOnline = useIsOnline();
  return (
    <Stack gap="sm" grow={grow}>
      <ErrorCallout error={action.error} />
      <Button
        {...button}
        {...(action.isUnanswered && { icon: 'refresh', label: t('common.retry') })}
        onPress={action.run}
        isBusy={action.isPending}
        disabledReason={isOnline ? disabledReason : t('common.offline.needed')}
      />
    </Stack>
  );
};

interface ActionButtonProps extends Appearance {
  onPress(): Promise<unknown>;
  /** What the person must agree to first. */
  asks?: Question;
}

/** A button that calls the server: busy while it runs, off when offline, with its error above it. */
export const ActionButton = ({ onPress, asks, ...button }: ActionButtonProps): ReactNode => {
  const [triedAs, setTriedAs] = useState(button.label);
  const action = useAction(async () => {
    setTriedAs(button.label);
    return (!asks || (await confirm(asks))) && onPress();
  });
  // If Start went through unanswered, this button now completes the trip, which is no retry.
  const hasMovedOn = action.isUnanswered && triedAs !== button.label;
  return (
    <SubmitButton
      {...button}
      action={hasMovedOn ? { ...action, error: null, isUnanswered: false } : action}
    />
  );
};
