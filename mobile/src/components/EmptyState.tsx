import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../theme/metrics';
import { Stack } from './Layout';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  title: string;
  message: string;
}

/** Its children are the next steps. */
export const EmptyState = ({ title, message, children }: EmptyStateProps): ReactNode => (
  <Stack style={styles.empty}>
    <Stack gap="xs">
      <Text variant="heading" centered>
        {title}
      </Text>
      <Text tone="muted" centered>
        {message}
      </Text>
    </Stack>
    {children}
  </Stack>
);

const styles = StyleSheet.create({ empty: { paddingVertical: space.xl } });
