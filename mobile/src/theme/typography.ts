import { Cairo_500Medium } from '@expo-google-fonts/cairo/500Medium';
import { Cairo_700Bold } from '@expo-google-fonts/cairo/700Bold';
import { Cairo_900Black } from '@expo-google-fonts/cairo/900Black';

export const FONT_FILES = { Cairo_500Medium, Cairo_700Bold, Cairo_900Black };

export const fonts = {
  regular: 'Cairo_500Medium',
  bold: 'Cairo_700Bold',
  heavy: 'Cairo_900Black',
} as const;

// Lines are tall enough for Arabic's marks above and below the letters.
export const typography = {
  figure: { fontFamily: fonts.heavy, fontSize: 34, lineHeight: 52 },
  title: { fontFamily: fonts.heavy, fontSize: 26, lineHeight: 42 },
  heading: { fontFamily: fonts.heavy, fontSize: 18, lineHeight: 30 },
  strong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 25 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 25 },
  label: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 22 },
} as const;

/** How far a phone's large-text setting may enlarge text, by the room that it has. */
export const largestScale = { content: 1.6, header: 1.25, tight: 1.15 } as const;

export type TextVariant = keyof typeof typography;
