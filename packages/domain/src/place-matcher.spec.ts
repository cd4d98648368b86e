import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { matchPlaces } from './place-matcher';
import { PLACES } from './places';

const CITIES = PLACES.filter(({ kind }) => kind === 'city');
const first = (query: string) => matchPlaces(query)[0]?.place;

test('at least 95% of the labelled queries find their place first', () => {
  const file = readFileSync(join(__dirname, '../data/place-queries.tsv'), 'utf8');
  const [, ...rows] = file
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split('\t'));
  const missed = rows.filter(([query, expected]) => first(query)?.nameEn !== expected);
  expect(missed.length / rows.length).toBeLessThanOrEqual(0.05);
});

test.each([
  ['alexandria', 'الإسكندرية, الاسكندريه, اسكندرية, Alex, eskendria, اليكس, Alexandira'],
  ['zagazig', 'Az Zaqaziq, za2azi2'],
  ['hurghada', "3'arda2a, el 8arda2a, hurgada"],
  ['luxor', 'Al Uqsur, lo2sor, Lxuor'],
  ['kafr-el-sheikh', 'kafr el she5, كفرالشيخ'],
  ['port-said', 'bor sa3eed, بور سعيد'],
  ['sohag', 'Suhaj, سوهاچ'],
  ['qena', 'Kena, Qina'],
  ['dahab', 'ذهب'],
  ['6th-of-october', 'اكتوبر, ٦ أكتوبر, October 6'],
  ['sheikh-zayed', 'مدينة الشيخ زايد'],
  ['saint-catherine', 'St Catherine'],
  ['sharqia-governorate', 'sharkeya, الشرقيه'],
  ['giza-governorate', 'محافظة الجيزة, Giza gov'],
])('%s comes first for %s', (id, spellings) => {
  expect(spellings.split(', ').filter((query) => first(query)?.id !== id)).toEqual([]);
});

test('every name and alias of a city finds that city first', () => {
  const missed = CITIES.flatMap((city) =>
    [city.nameAr, city.nameEn, ...city.aliases].filter((name) => first(name) !== city),
  );
  expect(missed).toEqual([]);
});

test('a longer name is still offered after a dropped, wrong, extra or swapped letter', () => {
  const slipsOf = (name: string) => [
    name.slice(0, 4) + name.slice(5),
    name.slice(0, 4) + name.at(-1) + name.slice(5),
    name.slice(0, 4) + name.at(-1) + name.slice(4),
    name.slice(0, 4) + name[5] + name[4] + name.slice(6),
  ];
  const missed = CITIES.filter(({ isCapital }) => isCapital).flatMap((city) =>
    [city.nameAr, city.nameEn]
      .filter((name) => name.length >= 7)
      .flatMap(slipsOf)
      .filter((query) => !matchPlaces(query).some(({ place }) => place === city)),
  );
  expect(missed).toEqual([]);
});

test('a city ranks above the governorate of the same name', () => {
  expect(matchPlaces('giza').map(({ place }) => place.id)).toEqual(['giza', 'giza-governorate']);
});

test('a district finds its city, and says so', () => {
  expect(matchPlaces('ma3adi')[0]).toMatchObject({
    place: { id: 'cairo' },
    alias: expect.any(String),
  });
  expect(matchPlaces('cairo')[0].alias).toBeUndefined();
});

test('with nothing typed, the best known cities come first', () => {
  expect(first(' ')?.id).toBe('cairo');
  expect(matchPlaces('')).toHaveLength(PLACES.length);
});

test('any text gives each place at most once', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (query) => {
      const places = matchPlaces(query).map(({ place }) => place);
      expect(new Set(places).size).toBe(places.length);
    }),
    { seed: 1 },
  );
  expect(matchPlaces('London Heathrow')).toEqual([]);
});
