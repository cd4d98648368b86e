import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { textDirection } from '../i18n/direction';
import { Text } from './Text';

interface UserTextProps extends ComponentProps<typeof Text> {
  children: string;
  /** A name stays beside its picture or button when it wraps. Prose lines up on its own side. */
  isName?: boolean;
}

function directionOf(text: string, isName?: boolean): TextStyle {
  const usual = textDirection();
  const [letter, latin] = /([a-z])|[\u0621-\u064A]/i.exec(text) ?? [];
  const writingDirection = latin ? 'ltr' : 'rtl';
  if (!letter || writingDirection === usual.writingDirection) return usual;
  if (isName) return { writingDirection };
  return { writingDirection, textAlign: usual.textAlign === 'left' ? 'right' : 'left' };
}

/**
 * People write in either language whatever the app's is, so their text follows its first letter.
 * In a `Stack`, a text of one line still starts where its neighbours do.
 */
export const UserText = ({ isName, style, ...text }: UserTextProps): ReactNode => (
  <Text {...text} style={[styles.text, directionOf(text.children, isName), style]} />
);

const styles = StyleSheet.create({ text: { alignSelf: 'flex-start', maxWidth: '100%' } });
