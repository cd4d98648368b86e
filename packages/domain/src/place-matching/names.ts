import { type Place, PLACES } from '../places';
import { soundOf } from './sound';
import { bareWords, withoutLinkingWords, wordsOf } from './spelling';

/** One way of writing something, with its words joined so that spacing does not matter. */
export interface Form {
  spelling: string;
  sound: string;
}

export interface NameForm {
  form: Form;
  place: Place;
  /** Set when this is a district or another name, not the place's own. */
  alias?: string;
  /** It starts after the first word, as "Zayed" does. */
  isTail: boolean;
}

export const formOf = (words: string[]): Form => ({
  spelling: words.join(''),
  sound: soundOf(words),
});

function formsOfName(place: Place, name: string): NameForm[] {
  const alias = place.aliases.includes(name) ? name : undefined;
  const words = wordsOf(name);
  const wholes = [words, withoutLinkingWords(words), bareWords(words)];
  const tails = wholes.flatMap((whole) => whole.slice(1).map((_, at) => whole.slice(at + 1)));
  return [...wholes, ...tails]
    .filter((form, at, all) => all.findIndex((other) => other.join() === form.join()) === at)
    .map((form) => ({ form: formOf(form), place, alias, isTail: !wholes.includes(form) }));
}

function namesOf({ kind, nameAr, nameEn, aliases }: Place): string[] {
  const titles = kind === 'governorate' ? [`محافظة ${nameAr}`, `${nameEn} Governorate`] : [];
  return [nameAr, nameEn, ...titles, ...aliases];
}

let nameForms: NameForm[] | undefined;

/** Built when first needed, so that it does not slow the app's start. */
export function allNameForms(): NameForm[] {
  nameForms ??= PLACES.flatMap((place) =>
    namesOf(place).flatMap((name) => formsOfName(place, name)),
  );
  return nameForms;
}
