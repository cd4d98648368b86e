import type { PropsWithChildren, ReactNode } from 'react';
import { useIsOnline } from '../api/socket';
import type { Action } from '../hooks/useAction';
import { t } from '../i18n';
import { Button, type ButtonProps } from './Button';
import { ErrorCallout } from './ErrorCallout';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface ActionRowProps extends PropsWithChildren {
  buttons: (Pick<ButtonProps, 'label' | 'variant' | 'compact'> & { action: Action })[];
}

/** Buttons side by side, which share one full-width error and offline reason. Children follow them. */
export const ActionRow = ({ buttons, children }: ActionRowProps): ReactNode => {
  const isOnline = useIsOnline();
  return (
    <Stack gap="sm">
      <ErrorCallout error={buttons.find(({ action }) => action.error)?.action.error ?? null} />
      <Row>
        {buttons.map(({ action, ...button }) => (
          <Button
            key={button.label}
            {...button}
            grow
            onPress={action.run}
            isBusy={action.isPending}
            disabledReason={isOnline ? undefined : ''}
          />
        ))}
        {children}
      </Row>
      {!isOnline && (
        <Text variant="caption" centered>
          {t('common.offline.needed')}
        </Text>
      )}
    </Stack>
  );
};
