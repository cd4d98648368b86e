import type { TextStyle } from 'react-native';
import { textDirection } from '../../i18n/direction';

/** People write in either language whatever the app's is, so a message follows its first letter. */
export function directionOf(text: string): TextStyle {
  const usual = textDirection();
  const [letter, latin] = /([a-z])|[\u0621-\u064A]/i.exec(text) ?? [];
  const writingDirection = latin ? 'ltr' : 'rtl';
  if (!letter || writingDirection === usual.writingDirection) return usual;
  return { writingDirection, textAlign: usual.textAlign === 'left' ? 'right' : 'left' };
}
