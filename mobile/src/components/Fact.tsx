import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Ink } from '../theme/accent';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface FactProps {
  label: string;
  value: string;
  tone?: Ink;
  isTotal?: boolean;
}

/** One line of a summary or receipt. */
export const Fact = ({ label, value, tone, isTotal }: FactProps): ReactNode => (
  <Row gap="md" accessible role="group" aria-label={`${label}: ${value}`}>
    <Text variant={isTotal ? 'strong' : 'body'} tone={isTotal ? 'plain' : 'muted'} grow>
      {label}
    </Text>
    <Text
      variant={isTotal ? 'heading' : 'strong'}
      tone={tone ?? (isTotal ? 'accent' : 'plain')}
      style={styles.value}
    >
      {value}
    </Text>
  </Row>
);

export const Facts = ({ lines }: { lines: FactProps[] }): ReactNode => (
  <Stack gap="sm">
    {lines.map((line) => (
      <Fact key={line.label} {...line} />
    ))}
  </Stack>
);

const styles = StyleSheet.create({ value: { maxWidth: '62%' } });
