import { allNameForms, type Form, formOf, type NameForm } from './place-matching/names';
import { soundDistance } from './place-matching/sound';
import {
  bareWords,
  lettersSpeltWithSlip,
  withoutLinkingWords,
  wordsOf,
} from './place-matching/spelling';
import { type Place, PLACES } from './places';

export const PLACE_QUERY_LENGTH = { max: 60 } as const;

export interface PlaceMatch {
  place: Place;
  /** The district or other name that matched, such as Maadi for Cairo. */
  alias?: string;
}

/** What each liberty taken with the typed text counts against a place. The lowest sum is first. */
const DOUBT = {
  alias: 1,
  unfinished: 2,
  strayArticle: 3,
  tail: 3,
  governorate: 4,
  bySound: 5,
  unfinishedGuess: 6,
  typo: 10,
};
/** Places this much more doubtful than the best would only clutter the list. */
const DOUBT_SPREAD = 9;
const SHORTEST_BY_SOUND = 3;
const SHORTEST_WITH_TYPO = 4;
const SOUND_LIMIT = { perLetter: 2, max: 16 };
const UNKNOWN_POPULATION = 30_000;

function byProminence({ place: first }: PlaceMatch, { place: second }: PlaceMatch): number {
  return (
    Number(second.kind === 'city') - Number(first.kind === 'city') ||
    Number(second.isCapital) - Number(first.isCapital) ||
    (second.population ?? UNKNOWN_POPULATION) - (first.population ?? UNKNOWN_POPULATION)
  );
}

function doubtOfTypo(typed: string, name: string): number {
  if (typed.length < SHORTEST_WITH_TYPO || name.length < typed.length - 1) return Infinity;
  // One slip cannot spoil both of the first two letters.
  const isNearStart = (letter?: string): boolean => letter === name[0] || letter === name[1];
  if (!isNearStart(typed[0]) && !isNearStart(typed[1])) return Infinity;
  const letters = lettersSpeltWithSlip(typed, name);
  if (letters === name.length) return DOUBT.typo;
  const isBegun = letters > 0 && typed.length > SHORTEST_WITH_TYPO;
  return isBegun ? DOUBT.typo + DOUBT.unfinishedGuess : Infinity;
}

/** Gives the doubt that `typed` was meant as a name. */
function doubtsOf(typed: Form): (name: Form) => number {
  const letters = Math.min(typed.spelling.length, typed.sound.length);
  const allowance = {
    limit: Math.min((letters - 1) * SOUND_LIMIT.perLetter, SOUND_LIMIT.max),
    unfinished: DOUBT.unfinishedGuess,
  };
  return ({ spelling, sound }) => {
    if (spelling.startsWith(typed.spelling))
      return spelling === typed.spelling ? 0 : DOUBT.unfinished;
    if (letters < SHORTEST_BY_SOUND) return Infinity;
    const distance = soundDistance(typed.sound, sound, allowance);
    return Math.min(DOUBT.bySound + distance, doubtOfTypo(typed.spelling, spelling));
  };
}

function doubtOfName({ place, alias, isTail }: NameForm): number {
  return (
    (alias ? DOUBT.alias : 0) +
    (isTail ? DOUBT.tail : 0) +
    (place.kind === 'governorate' ? DOUBT.governorate : 0)
  );
}

/** The first search builds the index and runs cold code, so one is made ahead of the first key. */
export function preparePlaceMatcher(): void {
  matchPlaces('el qantara');
}

/** The places that someone may mean, best first. With nothing typed: all, the best known first. */
export function matchPlaces(query: string): PlaceMatch[] {
  const words = wordsOf(query);
  if (words.length === 0) return PLACES.map((place) => ({ place })).sort(byProminence);

  const typed = formOf(withoutLinkingWords(words));
  const bare = formOf(bareWords(words));
  const hasArticle = bare.spelling !== typed.spelling;
  const [doubtAsTyped, doubtIfBare] = [doubtsOf(typed), doubtsOf(bare)];
  const best = new Map<Place, PlaceMatch & { doubt: number }>();
  for (const name of allNameForms()) {
    const { form, place, alias } = name;
    const ifBare = hasArticle ? DOUBT.strayArticle + doubtIfBare(form) : Infinity;
    const ofForm = Math.min(doubtAsTyped(form), ifBare);
    if (ofForm === Infinity) continue;
    const doubt = doubtOfName(name) + ofForm;
    if (doubt < (best.get(place)?.doubt ?? Infinity)) best.set(place, { place, alias, doubt });
  }

  const matches = [...best.values()];
  const leastDoubt = Math.min(...matches.map(({ doubt }) => doubt));
  return matches
    .filter(({ doubt }) => doubt <= leastDoubt + DOUBT_SPREAD)
    .sort((first, second) => first.doubt - second.doubt || byProminence(first, second))
    .map(({ place, alias }) => ({ place, alias }));
}
