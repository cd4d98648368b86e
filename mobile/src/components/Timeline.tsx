import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTint } from '../theme/accent';
import { colors } from '../theme/colors';
import { radius, space } from '../theme/metrics';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface TimelineStep {
  title: string;
  /** At the far end, such as a time. */
  aside?: string;
  detail?: ReactNode;
  isMuted?: boolean;
}

const DOT = 11;
const DOT_OFFSET = 7;

/** Dots on a line: the stops of a route, or a history of statuses. */
export const Timeline = ({ steps }: { steps: TimelineStep[] }): ReactNode => {
  const { solid } = useTint();
  return (
    <View role="list">
      {steps.map(({ title, aside, detail, isMuted }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <Row key={index} role="listitem" gap="md" align="stretch">
            <View style={styles.rail}>
              <View
                style={[styles.dot, { backgroundColor: isMuted ? colors.strongBorder : solid }]}
              />
              {!isLast && <View style={styles.line} />}
            </View>
            <Stack gap="none" grow style={!isLast && styles.spaced}>
              <Row spread wrap style={styles.heading}>
                <Text variant="strong" tone={isMuted ? 'muted' : 'plain'}>
                  {title}
                </Text>
                {aside !== undefined && (
                  <Text variant="label" tone="muted">
                    {aside}
                  </Text>
                )}
              </Row>
              {typeof detail === 'string' ? <Text variant="caption">{detail}</Text> : detail}
            </Stack>
          </Row>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  rail: { alignItems: 'center', top: DOT_OFFSET },
  dot: { width: DOT, height: DOT, borderRadius: radius.round },
  line: { flex: 1, width: 2, backgroundColor: colors.strongBorder },
  heading: { rowGap: 0 },
  spaced: { paddingBottom: space.md },
});
