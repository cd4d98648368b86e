import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type Tone, useTint } from '../theme/accent';
import { radius } from '../theme/metrics';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A status or a fact. It is not tappable; a `Chip` is. Put it in a `Row`. */
export const Pill = ({ label, tone = 'neutral', icon }: PillProps): ReactNode => (
  <Row gap="xs" style={[styles.pill, { backgroundColor: useTint(tone).fill }]}>
    {icon && <Icon name={icon} size={14} tone={tone} />}
    <Text variant="label" tone={tone}>
      {label}
    </Text>
  </Row>
);

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.control,
  },
});
