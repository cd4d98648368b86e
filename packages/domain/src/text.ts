const ARABIC_AND_PERSIAN_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;
// Direction marks arrive with pasted text. Joiners stay, since emoji and Arabic need them.
const INVISIBLE_MARKS = /[\u061C\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;

export function withLatinDigits(text: string): string {
  // Both runs of digits start at a multiple of sixteen.
  return text.replace(ARABIC_AND_PERSIAN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}

export function tidy(text: string): string {
  return text.replace(INVISIBLE_MARKS, '').normalize('NFC').trim();
}
