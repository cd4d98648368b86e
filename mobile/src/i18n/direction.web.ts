import type { TextStyle } from 'react-native';
import { currentDirection, currentLanguage, isRtl } from '.';

export async function applyDirection(): Promise<void> {
  document.documentElement.lang = currentLanguage();
  document.documentElement.dir = currentDirection();
}

export const textDirection = (): TextStyle => ({
  textAlign: isRtl() ? 'right' : 'left',
  writingDirection: currentDirection(),
});

/** React Native for Web takes the direction from a view's `dir`, not from the document's. */
export const layoutDirection = (): object => ({ dir: currentDirection() });
