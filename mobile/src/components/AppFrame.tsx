import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { layoutDirection } from '../i18n/direction';
import { colors } from '../theme/colors';
import { size } from '../theme/metrics';

/** A phone-wide column in the language's direction. A `Modal` needs one of its own. */
export const AppFrame = ({
  children,
  style,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>): ReactNode => (
  <View style={[styles.frame, style]} {...layoutDirection()}>
    {children}
  </View>
);

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    width: '100%',
    maxWidth: size.phoneWidth,
    alignSelf: 'center',
    overflow: 'hidden',
    backgroundColor: colors.canvas,
  },
});
