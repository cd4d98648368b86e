import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Ink } from '../theme/accent';
import { colors } from '../theme/colors';
import { radius, space } from '../theme/metrics';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: Ink;
  disabled?: boolean;
  count?: number;
}

export const IconButton = ({
  icon,
  label,
  tone,
  count = 0,
  ...rest
}: IconButtonProps): ReactNode => (
  <Touchable aria-label={count > 0 ? `${label} (${count})` : label} style={styles.circle} {...rest}>
    <Icon name={icon} tone={tone} />
    {count > 0 && (
      <View style={styles.corner}>
        <CountBadge count={count} />
      </View>
    )}
  </Touchable>
);

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  corner: { position: 'absolute', top: -space.xs, end: -space.xs },
});
