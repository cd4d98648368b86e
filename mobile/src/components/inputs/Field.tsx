import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { onKeyboardShown } from '../../device/keyboard';
import { colors, tints } from '../../theme/colors';
import { radius, size, space } from '../../theme/metrics';
import { useReveal } from '../reveal';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** The label above an input, and its hint or error below. */
export const Field = ({
  label,
  hint,
  error,
  isFocused,
  children,
}: PropsWithChildren<Partial<FieldProps> & { isFocused?: boolean }>): ReactNode => {
  const [view, reveal] = useReveal();
  useEffect(() => {
    if (error) reveal();
  }, [error, reveal]);
  // The footer rises with the keyboard, and could cover the field that asked for it.
  useEffect(() => (isFocused ? onKeyboardShown(reveal) : undefined), [isFocused, reveal]);

  return (
    <View ref={view} collapsable={false} style={styles.field}>
      {label !== undefined && (
        <Text variant="label" tone="muted">
          {label}
        </Text>
      )}
      {children}
      {error !== undefined && (
        <Text role="alert" variant="label" tone="danger">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && <Text variant="caption">{hint}</Text>}
    </View>
  );
};

const styles = StyleSheet.create({ field: { gap: space.xs } });

export const boxStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.control,
    paddingHorizontal: space.lg,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.field,
  },
  invalid: { borderColor: tints.danger.solid },
});
