import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors } from '../theme/colors';
import { space } from '../theme/metrics';
import { styleEach } from '../theme/styleEach';

interface StackProps extends ViewProps {
  gap?: keyof typeof gaps;
  align?: keyof typeof alignments;
  /** Takes the free space of its parent. */
  grow?: boolean;
}

interface RowProps extends StackProps {
  /** Pushes the first and last children to the two ends. */
  spread?: boolean;
  wrap?: boolean;
}

export const Stack = ({ gap = 'md', align, grow, style, ...rest }: StackProps): ReactNode => (
  <View style={[gaps[gap], align && alignments[align], grow && styles.grow, style]} {...rest} />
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

const gaps = styleEach({ ...space, none: 0 }, (gap) => ({ gap }));

const alignments = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  'flex-end': { alignItems: 'flex-end' },
  center: { alignItems: 'center' },
  stretch: { alignItems: 'stretch' },
});

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  divider: { height: 1, backgroundColor: colors.border },
});
