import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../theme/colors';
import { radius, space } from '../theme/metrics';
import { largestScale } from '../theme/typography';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentsProps<Value> {
  options: readonly Value[];
  labelOf(option: Value): string;
  value: Value;
  onChange(value: Value): void;
}

/** Switches between two to four views of one screen. */
export const Segments = <Value extends string>({
  options,
  labelOf,
  value,
  onChange,
}: SegmentsProps<Value>): ReactNode => (
  <Row role="tablist" gap="none" align="stretch" style={styles.track}>
    {options.map((option) => (
      <Touchable
        key={option}
        role="tab"
        aria-selected={option === value}
        onPress={() => onChange(option)}
        style={[styles.segment, option === value && styles.selected]}
      >
        <Text
          variant="label"
          tone={option === value ? 'onAccent' : 'muted'}
          centered
          maxFontSizeMultiplier={largestScale.tight}
        >
          {labelOf(option)}
        </Text>
      </Touchable>
    ))}
  </Row>
);

const styles = StyleSheet.create({
  track: {
    padding: 2,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: colors.text },
});
