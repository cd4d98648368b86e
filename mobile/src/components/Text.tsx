import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { textDirection } from '../i18n/direction';
import { type Ink, useInk } from '../theme/accent';
import { largestScale, type TextVariant, typography } from '../theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Ink;
  centered?: boolean;
  /** Takes the free width of its row. */
  grow?: boolean;
}

export const Text = ({
  variant = 'body',
  tone,
  centered,
  grow,
  style,
  ...rest
}: TextProps): ReactNode => {
  const ink = useInk(tone ?? (variant === 'caption' ? 'muted' : 'plain'));
  return (
    <NativeText
      maxFontSizeMultiplier={largestScale.content}
      style={[
        styles.text,
        styles[variant],
        textDirection(),
        ink,
        centered && styles.centered,
        grow && styles.grow,
        style,
      ]}
      {...rest}
    />
  );
};

const styles = StyleSheet.create({
  ...typography,
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  grow: { flex: 1 },
});
