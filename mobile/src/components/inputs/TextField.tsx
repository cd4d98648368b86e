import { type ComponentType, createContext, type ReactNode, useContext, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import type { Binding } from '../../hooks/useForm';
import { isRtl } from '../../i18n';
import { useTint } from '../../theme/accent';
import { colors } from '../../theme/colors';
import { space } from '../../theme/metrics';
import { fonts } from '../../theme/typography';
import { Text } from '../Text';
import { boxStyles, Field, type FieldProps } from './Field';

interface TextFieldProps
  extends FieldProps, Binding<string>, Omit<TextInputProps, 'value' | 'onChange'> {
  /** Shown after the value, such as a currency. */
  unit?: string;
  /** For phones, e-mail addresses, codes and IBANs. */
  leftToRight?: boolean;
}

/** A sheet swaps in the input that lifts it above the keyboard. */
export const InputComponent = createContext<ComponentType<TextInputProps>>(TextInput);

export const TextField = ({
  label,
  hint,
  error,
  onChange,
  unit,
  leftToRight,
  style,
  ...input
}: TextFieldProps): ReactNode => {
  const Input = useContext(InputComponent);
  const { solid } = useTint();
  const [isFocused, setFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} isFocused={isFocused}>
      <View
        style={[
          boxStyles.box,
          isFocused && { borderColor: solid },
          error !== undefined && boxStyles.invalid,
        ]}
      >
        <Input
          aria-label={label}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          placeholderTextColor={colors.placeholder}
          keyboardAppearance="dark"
          style={[
            styles.input,
            { textAlign: isRtl() ? 'right' : 'left' },
            leftToRight && styles.leftToRight,
            input.multiline && styles.multiline,
            style,
          ]}
          {...input}
        />
        {unit !== undefined && (
          <Text variant="label" tone="muted">
            {unit}
          </Text>
        )}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  leftToRight: { writingDirection: 'ltr' },
  multiline: { minHeight: 96, paddingVertical: space.md, textAlignVertical: 'top' },
});
