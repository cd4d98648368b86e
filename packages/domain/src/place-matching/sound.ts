// Arabic, English and Franco-Arabic are all reduced to one alphabet of sounds, in which "دمياط",
// "Dumyat" and "domiat" lie close together.

/** Each sound, with the ways in which it is written. */
const SPELLINGS = {
  a: 'ا a',
  i: 'ي i e y',
  u: 'و u o w',
  b: 'ب پ b p',
  d: 'د ض d dh',
  f: 'ف ڤ f v ph',
  g: 'ج g j',
  G: 'غ gh 8',
  h: 'ه ح h 7',
  k: 'ك k c',
  K: 'خ kh 5',
  ks: 'x',
  l: 'ل l',
  m: 'م m',
  n: 'ن n',
  q: 'ق q 2',
  r: 'ر r',
  s: 'س ص ث s 9',
  S: 'ش sh ch 4',
  t: 'ت ط t th 6',
  z: 'ز ذ ظ z',
  3: 'ع 3',
};

/** Where Arabic may have a short vowel that it does not write. */
const UNWRITTEN = '.';
const SLIP = 10;
const SWAP_COSTS = {
  1: ['.a', '.i', '.u'],
  2: ['qk', '3a'],
  3: ['ai', 'au', 'iu', 'gG', 'qg', 'sz', 'dz', '3i'],
  5: ['st', 'kK', 'hK', 'qa'],
};
// Cairenes swallow the qaf, and English has no letter for the ain.
const SKIP_COSTS = { 0: UNWRITTEN, 1: '3', 4: 'aiu', 5: 'qh' };

const SOUNDS = new Map(
  Object.entries(SPELLINGS).flatMap(([sound, spellings]) =>
    spellings.split(' ').map((spelling) => [spelling, sound] as const),
  ),
);

// Tables by character code keep a search of every name well under a millisecond.
const CODES = 128;
const skipCosts = new Uint8Array(CODES).fill(SLIP);
const swapCosts = new Uint8Array(CODES * CODES).fill(SLIP);
for (let code = 0; code < CODES; code++) swapCosts[code * CODES + code] = 0;
for (const [cost, sounds] of Object.entries(SKIP_COSTS)) {
  for (const sound of sounds) skipCosts[sound.charCodeAt(0)] = Number(cost);
}
for (const [cost, pairs] of Object.entries(SWAP_COSTS)) {
  for (const pair of pairs) {
    swapCosts[pair.charCodeAt(0) * CODES + pair.charCodeAt(1)] = Number(cost);
    swapCosts[pair.charCodeAt(1) * CODES + pair.charCodeAt(0)] = Number(cost);
  }
}

const skipCost = (sounds: string, at: number): number => skipCosts[sounds.charCodeAt(at)] ?? SLIP;

const swapCost = (typed: string, at: number, name: string, read: number): number =>
  swapCosts[typed.charCodeAt(at) * CODES + name.charCodeAt(read)] ?? SLIP;

/** Rules out most names at a glance. Either side may open with a sound that the other drops. */
function openAlike(typed: string, name: string): boolean {
  return (
    swapCost(typed, 0, name, 0) < SLIP ||
    (skipCost(typed, 0) < SLIP && typed[1] === name[0]) ||
    (skipCost(name, 0) < SLIP && typed[0] === name[1])
  );
}

function soundOfWord(word: string): string {
  return word
    .replace(/(ه|[ae]h)$/, 'a')
    .replace(/[ب-ه](?=[ب-ه])/g, `$&${UNWRITTEN}`)
    .replace(/[cdgkpst]h|[^.]/g, (spelling) => SOUNDS.get(spelling) ?? '');
}

export function soundOf(words: string[]): string {
  return words
    .map(soundOfWord)
    .join('')
    .replace(/(.)\1+/g, '$1');
}

/**
 * A weighted edit distance from `typed` to `name`, or to its beginning at the extra cost of
 * `unfinished`. Infinity when it is over `limit`.
 */
export function soundDistance(
  typed: string,
  name: string,
  { limit, unfinished }: { limit: number; unfinished: number },
): number {
  if (!name || !openAlike(typed, name)) return Infinity;

  // The cost of matching what has been read of the name to each beginning of `typed`.
  const costs = [0];
  for (let at = 0, total = 0; at < typed.length; at++) costs.push((total += skipCost(typed, at)));

  let best = Infinity;
  for (let read = 0, lowest = 0; read < name.length && lowest <= limit; read++) {
    let diagonal = costs[0] ?? 0;
    let cost = (lowest = costs[0] = diagonal + skipCost(name, read));
    for (let at = 0; at < typed.length; at++) {
      const above = costs[at + 1] ?? 0;
      const swap = swapCost(typed, at, name, read);
      cost = Math.min(diagonal + swap, above + skipCost(name, read), cost + skipCost(typed, at));
      costs[at + 1] = cost;
      lowest = Math.min(lowest, cost);
      diagonal = above;
    }
    if (cost <= limit) best = Math.min(best, cost + (read < name.length - 1 ? unfinished : 0));
  }
  return best;
}
