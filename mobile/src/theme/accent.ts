import { createContext, useContext } from 'react';
import { type AccentName, accents, colors, type Tint, tints } from './colors';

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

const isTone = (ink: Ink): ink is Tone => !(ink in PLAIN_INKS);

export function useInk(ink: Ink): string {
  const tint = useTint(isTone(ink) ? ink : 'neutral');
  return isTone(ink) ? tint.text : PLAIN_INKS[ink];
}
