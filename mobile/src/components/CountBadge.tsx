import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { radius, space } from '../theme/metrics';
import { Text } from './Text';

export const CountBadge = ({ count }: { count: number }): ReactNode =>
  count > 0 && (
    <View style={styles.badge}>
      <Text variant="label" centered numberOfLines={1}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );

const styles = StyleSheet.create({
  badge: {
    minWidth: 22,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.unread,
  },
});
