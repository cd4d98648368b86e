import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Binding } from '../../hooks/useForm';
import { useTint } from '../../theme/accent';
import { colors } from '../../theme/colors';
import { radius } from '../../theme/metrics';
import { Row, Stack } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, type FieldProps } from './Field';

/** The whole row is the switch, so it is easy to hit and reads as one control. */
export const Toggle = ({
  label,
  hint,
  error,
  value,
  onChange,
}: FieldProps & Binding<boolean>): ReactNode => {
  const { solid } = useTint();
  return (
    <Field error={error}>
      <Touchable
        role="switch"
        aria-label={label}
        accessibilityHint={hint}
        aria-checked={value}
        onPress={() => onChange(!value)}
      >
        <Row gap="md">
          <Stack gap="none" grow>
            <Text variant="strong">{label}</Text>
            {hint !== undefined && <Text variant="caption">{hint}</Text>}
          </Stack>
          <View style={[styles.track, value && { backgroundColor: solid }]}>
            <View style={[styles.thumb, value && styles.thumbOn]} />
          </View>
        </Row>
      </Touchable>
    </Field>
  );
};

const styles = StyleSheet.create({
  track: {
    width: 50,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.strongBorder,
  },
  thumb: { width: 24, height: 24, borderRadius: radius.round, backgroundColor: colors.text },
  thumbOn: { alignSelf: 'flex-end', backgroundColor: colors.onAccent },
});
