import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { colors } from '../theme/colors';
import { type Space, space } from '../theme/metrics';

interface StackProps extends ViewProps {
  gap?: Space | 'none';
  align?: ViewStyle['alignItems'];
  /** Takes the free space of its parent. */
  grow?: boolean;
}

interface RowProps extends StackProps {
  /** Pushes the first and last children to the two ends. */
  spread?: boolean;
  wrap?: boolean;
}

export const Stack = ({ gap = 'md', align, grow, style, ...rest }: StackProps): ReactNode => (
  <View
    style={[
      { gap: gap === 'none' ? 0 : space[gap], alignItems: align },
      grow && styles.grow,
      style,
    ]}
    {...rest}
  />
);

export const Row = ({
  gap = 'sm',
  align = 'center',
  spread,
  wrap,
  style,
  ...rest
}: RowProps): ReactNode => (
  <Stack
    gap={gap}
    align={align}
    style={[styles.row, spread && styles.spread, wrap && styles.wrap, style]}
    {...rest}
  />
);

export const Divider = (): ReactNode => <View style={styles.divider} />;

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  divider: { height: 1, backgroundColor: colors.border },
});
