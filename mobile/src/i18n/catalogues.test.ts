import { ERRORS, NOTICE_TYPES } from '@intercity/domain/codes';
import { inLanguage, t } from '.';
import { CATALOGUES } from './catalogues';

const flatten = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
const placeholders = (text) =>
  new Set([...text.matchAll(/(?:{{|rules\.)(\w+)/g)].map(([, name]) => name));

const arabic = new Map(flatten(CATALOGUES.ar));
const english = flatten(CATALOGUES.en);

test('every English text has an Arabic one', () => {
  expect(english.filter(([key]) => !arabic.get(key))).toEqual([]);
});

test('both languages fill in the same values', () => {
  const differing = english
    .filter(([key]) => !key.endsWith('_one'))
    .filter(
      ([key, text]) =>
        [...placeholders(text)].sort().join() !== [...placeholders(arabic.get(key))].sort().join(),
    );
  expect(differing).toEqual([]);
});

test.each(['ar', 'en'])('every error and notice is worded in %s', (language) => {
  expect(Object.keys(CATALOGUES[language].errors).sort()).toEqual(Object.keys(ERRORS).sort());
  expect(Object.keys(CATALOGUES[language].notices).sort()).toEqual([...NOTICE_TYPES].sort());
});

test('every rule that a text quotes exists', () => {
  const quoted = english.flatMap(([, text]) => text.match(/(?<=\$t\(rules\.)\w+/g) ?? []);
  expect(new Set(quoted)).toEqual(new Set(Object.keys(CATALOGUES.en.rules)));
});

test.each([
  ['en', '12 hours'],
  ['ar', '12 ساعة'],
])('a quoted rule is worded in %s', (language, period) => {
  expect(inLanguage(language, () => t('rentals.extension.hint'))).toContain(period);
});
