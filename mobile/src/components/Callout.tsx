import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type Tone, useTint } from '../theme/accent';
import { radius, space } from '../theme/metrics';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface CalloutProps extends PropsWithChildren {
  message: string;
  tone?: Tone;
  icon?: IconName;
}

export const Callout = ({
  message,
  tone = 'accent',
  icon = 'information-circle',
  children,
}: CalloutProps): ReactNode => {
  const { fill, border } = useTint(tone);
  return (
    <Stack
      gap="sm"
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.callout, { backgroundColor: fill, borderColor: border }]}
    >
      <Row>
        <Icon name={icon} tone={tone} />
        <Text variant="label" tone={tone} grow>
          {message}
        </Text>
      </Row>
      {children}
    </Stack>
  );
};

const styles = StyleSheet.create({
  callout: { padding: space.md, borderRadius: radius.field, borderWidth: 1 },
});
