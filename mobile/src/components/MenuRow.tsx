import type { PropsWithChildren, ReactNode } from 'react';
import type { Ink } from '../theme/accent';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface MenuRowProps extends PropsWithChildren {
  icon: IconName;
  label: string;
  detail?: string;
  tone?: Ink;
  onPress(): void;
}

/** Leads to another screen. Its children, a pill or a count, sit before the arrow. */
export const MenuRow = ({
  icon,
  label,
  detail,
  tone,
  onPress,
  children,
}: MenuRowProps): ReactNode => (
  <Touchable onPress={onPress}>
    <Row gap="md">
      <Icon name={icon} tone={tone ?? 'accent'} />
      <Stack gap="none" grow>
        <Text variant="strong" tone={tone}>
          {label}
        </Text>
        {detail !== undefined && <Text variant="caption">{detail}</Text>}
      </Stack>
      {children}
      <Icon name="chevron-forward" tone="muted" />
    </Row>
  </Touchable>
);
