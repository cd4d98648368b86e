import './pluralRules';
import type { Piastres, Pounds } from '@intercity/domain/money';
import i18next from 'i18next';
import { CATALOGUES } from './catalogues';
import type * as english from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {
      translation: typeof english & Record<'errors' | 'notices', Record<string, string>>;
    };
    interpolationFormatTypeMap: { money: Piastres; pounds: Pounds; duration: number };
  }
}

export type Language = keyof typeof CATALOGUES;

/** Each in its own language, so that a reader of either can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = { ar: 'العربية', en: 'English' };

void i18next.init({
  lng: 'ar',
  initAsync: false,
  resources: { ar: { translation: CATALOGUES.ar }, en: { translation: CATALOGUES.en } },
  interpolation: { escapeValue: false },
});

/** Changing the language remounts the app, so text needs no hook. Call it while rendering. */
export const { t } = i18next;

export const currentLanguage = (): Language => i18next.language as Language;
export const isRtl = (): boolean => currentLanguage() === 'ar';
export const currentDirection = (): 'rtl' | 'ltr' => (isRtl() ? 'rtl' : 'ltr');

/** Words and formats something in a given language. The catalogues are bundled, so it is instant. */
export function inLanguage<Result>(language: Language, write: () => Result): Result {
  const spoken = currentLanguage();
  void i18next.changeLanguage(language);
  try {
    return write();
  } finally {
    void i18next.changeLanguage(spoken);
  }
}
