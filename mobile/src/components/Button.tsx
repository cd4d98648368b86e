import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { type Ink, useInk, useTint } from '../theme/accent';
import { colors, tints } from '../theme/colors';
import { radius, size, space } from '../theme/metrics';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INKS = {
  primary: 'onAccent',
  secondary: 'plain',
  danger: 'danger',
  link: 'accent',
} as const satisfies Record<string, Ink>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof INKS;
  icon?: IconName;
  /** How many unread things it leads to. */
  count?: number;
  compact?: boolean;
  /** Shares the width of its row. */
  grow?: boolean;
  isBusy?: boolean;
  /** Disables the button, and shows under it. */
  disabledReason?: string;
}

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  count = 0,
  compact,
  grow,
  isBusy,
  disabledReason,
}: ButtonProps): ReactNode => {
  const tone = INKS[variant];
  const { color } = useInk(tone);
  const fill = { backgroundColor: useTint().solid };
  return (
    <Stack gap="xs" grow={grow}>
      <Touchable
        aria-label={count > 0 ? `${label} (${count})` : label}
        aria-busy={isBusy}
        disabled={isBusy || disabledReason !== undefined}
        onPress={onPress}
        style={[
          styles.button,
          variant === 'primary' ? fill : styles[variant],
          compact && styles.compact,
        ]}
      >
        {isBusy ? (
          <ActivityIndicator aria-hidden color={color} />
        ) : (
          icon && <Icon name={icon} tone={tone} />
        )}
        <Text variant="strong" tone={tone} centered>
          {label}
        </Text>
        <CountBadge count={count} />
      </Touchable>
      {disabledReason ? (
        <Text variant="caption" centered>
          {disabledReason}
        </Text>
      ) : null}
    </Stack>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.control,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.button,
  },
  compact: { minHeight: size.touch, borderRadius: radius.control },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.strongBorder },
  danger: { backgroundColor: tints.danger.fill, borderWidth: 1, borderColor: tints.danger.border },
  link: { minHeight: size.touch },
});
