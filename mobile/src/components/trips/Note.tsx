import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { tints } from '../../theme/colors';
import { radius, space } from '../../theme/metrics';
import { Icon } from '../Icon';
import { Row, Stack } from '../Layout';
import { UserText } from '../UserText';

/** What a driver or a passenger wrote to the other, if anything. */
export const Note = ({ text }: { text: string | null }): ReactNode =>
  text ? (
    <Row style={styles.note}>
      <Icon name="chatbox" tone="muted" />
      <Stack grow>
        <UserText>{text}</UserText>
      </Stack>
    </Row>
  ) : null;

const styles = StyleSheet.create({
  note: { padding: space.md, borderRadius: radius.field, backgroundColor: tints.neutral.fill },
});
