import { createContext, useContext } from 'react';
import { type AccentName, accents, colors, type Tint, tints } from './colors';
import { styleEach } from './styleEach';

/** A meaning, or the accent of the part of the app that is on screen. */
export type Tone = keyof typeof tints | 'accent';

export const Accent = createContext<AccentName>('profile');

export function useTint(tone: Tone = 'accent'): Tint {
  const accent = useContext(Accent);
  return tone === 'accent' ? accents[accent] : tints[tone];
}

const PLAIN_INKS = { plain: colors.text, muted: colors.secondaryText, onAccent: colors.onAccent };

/** The colour of text or an icon. */
export type Ink = Tone | keyof typeof PLAIN_INKS;

const inks = {
  ...styleEach(PLAIN_INKS, (color) => ({ color })),
  ...styleEach({ ...tints, ...accents }, ({ text }: Tint) => ({ color: text })),
};

export function useInk(ink: Ink): { color: string } {
  const accent = useContext(Accent);
  return inks[ink === 'accent' ? accent : ink];
}
