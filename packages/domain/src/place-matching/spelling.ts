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
    .replace(/(\d)th\b/g, '$1');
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

/** What `typed` becomes by mending its first difference from `name` in each possible way. */
export function mendings(typed: string, name: string): string[] {
  let at = 0;
  while (at < typed.length && typed[at] === name[at]) at++;
  const [before, wanted] = [typed.slice(0, at), name.charAt(at)];
  return [
    before + wanted + typed.slice(at + 1),
    before + wanted + typed.slice(at),
    before + typed.slice(at + 1),
    before + typed.charAt(at + 1) + typed.charAt(at) + typed.slice(at + 2),
  ];
}
