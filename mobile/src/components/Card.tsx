import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { type Tone, useTint } from '../theme/accent';
import { colors } from '../theme/colors';
import { radius, space } from '../theme/metrics';
import { Heading } from './Heading';
import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
  title?: string;
  /** Makes the whole card one button, so put no other control inside. */
  onPress?(): void;
  /** Colours the border, to draw the eye. */
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export const Card = ({ title, onPress, tone, style, children }: CardProps): ReactNode => {
  const { border } = useTint(tone);
  const look = [styles.card, tone && { borderColor: border }, style];
  const content = (
    <>
      {title !== undefined && <Heading>{title}</Heading>}
      {children}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={look}>
      {content}
    </Touchable>
  ) : (
    <View style={look}>{content}</View>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
