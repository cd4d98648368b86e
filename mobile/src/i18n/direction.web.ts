import { StyleSheet, type TextStyle } from 'react-native';
import { currentDirection, currentLanguage } from '.';

export async function applyDirection(): Promise<void> {
  document.documentElement.lang = currentLanguage();
  document.documentElement.dir = currentDirection();
}

const styles = StyleSheet.create({
  ltr: { textAlign: 'left', writingDirection: 'ltr' },
  rtl: { textAlign: 'right', writingDirection: 'rtl' },
});

export const textDirection = (): TextStyle => styles[currentDirection()];

/** React Native for Web takes the direction from a view's `dir`, not from the document's. */
export const layoutDirection = (): object => ({ dir: currentDirection() });
