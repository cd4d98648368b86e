import { ERRORS } from '@intercity/domain/codes';
import * as arabic from './ar';
import * as english from './en';
import { RULES } from './rules';

type Texts = Record<string, string>;

/** Each area words its own errors and notices; the app looks them up by code alone. */
function gather(areas: object, part: 'errors' | 'notices'): Texts {
  return Object.assign(
    {},
    ...Object.values(areas).map((area: Record<string, Texts>) => area[part]),
  );
}

const englishErrors = Object.fromEntries(
  Object.entries(ERRORS).map(([code, [, message]]) => [code, message]),
);

export const CATALOGUES = {
  ar: {
    ...arabic,
    rules: RULES,
    errors: gather(arabic, 'errors'),
    notices: gather(arabic, 'notices'),
  },
  en: { ...english, rules: RULES, errors: englishErrors, notices: gather(english, 'notices') },
};
