import { withLatinDigits } from '../text';

/** Letters that people write for one another, or that a Persian keyboard gives. */
const PLAIN_LETTERS: Record<string, string> = { ة: 'ه', ى: 'ي', ی: 'ي', ک: 'ك', چ: 'ج', ٱ: 'ا' };
// Decomposing has already turned each hamza on a letter into a mark.
const MARKS = /[\p{M}\p{Cf}ـء'’‘ʻʿʾ`]/gu;
/** With the forms that echo the next letter, as in "Az Zaqaziq". */
const LINKING_WORD = /^(of|the|[aei]l|[ae](sh|[dnrstz]))$/;
const JOINED_ARTICLE = /^(ال(?=..)|[ae]l(?=...))/;
const KIND_OF_PLACE = /^(city|madinat|madinet|مدينه|مركز)$/;

/** Lower case, without diacritics, hamza or punctuation. */
export function wordsOf(text: string): string[] {
  const plain = withLatinDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/3['’]/g, 'gh')
    .replace(/7['’]/g, 'kh')
    .replace(MARKS, '')
    .replace(/./g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/(\d)th\b/g, '$1')
    .replace(/^st\b/, 'saint');
  return plain.match(/[\p{L}\d]+/gu) ?? [];
}

/** The last word stays, since "Marsa Al" may be on its way to "Marsa Alam". */
export function withoutLinkingWords(words: string[]): string[] {
  return words.filter((word, index) => index === words.length - 1 || !LINKING_WORD.test(word));
}

/** Only what tells one place from another. */
export function bareWords(words: string[]): string[] {
  const bare = withoutLinkingWords(words)
    .filter((word) => !KIND_OF_PLACE.test(word))
    .map((word) => word.replace(JOINED_ARTICLE, ''));
  return bare.length > 0 ? bare : words;
}

/** Letters of the typed text and of the name that a wrong, missing, extra or swapped letter spans. */
const SLIPS = [
  [0, 1],
  [1, 1],
  [2, 2],
  [1, 0],
] as const;

/** How many letters of `name` are spelt by `typed` once one slip is mended; 0 if that is not enough. */
export function lettersSpeltWithSlip(typed: string, name: string): number {
  let at = 0;
  while (at < typed.length && typed[at] === name[at]) at++;
  const isSwapped = typed[at] === name[at + 1] && typed[at + 1] === name[at];
  for (const [inTyped, inName] of SLIPS) {
    if (inTyped === 2 && !isSwapped) continue;
    if (name.startsWith(typed.slice(at + inTyped), at + inName)) {
      return Math.min(name.length, typed.length - inTyped + inName);
    }
  }
  return 0;
}
