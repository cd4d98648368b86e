import type { TextStyle } from 'react-native';

/** People write in either language whatever the app's is, so a message follows its first letter. */
export function directionOf(text: string): TextStyle | undefined {
  const [letter, latin] = /([a-z])|[\u0621-\u064A]/i.exec(text) ?? [];
  return letter ? { writingDirection: latin ? 'ltr' : 'rtl' } : undefined;
}
