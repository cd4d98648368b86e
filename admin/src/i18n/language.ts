import { currentDirection, type Language } from '@intercity/mobile/shared';
import i18next from 'i18next';
import { create } from 'zustand';

const STORAGE_KEY = 'console.language';

function apply(language: Language): { language: Language } {
  void i18next.changeLanguage(language);
  Object.assign(document.documentElement, { lang: language, dir: currentDirection() });
  return { language };
}

export const useLanguage = create(() =>
  apply((localStorage.getItem(STORAGE_KEY) ?? navigator.language).startsWith('en') ? 'en' : 'ar'),
);

export function chooseLanguage(language: Language): void {
  localStorage.setItem(STORAGE_KEY, language);
  useLanguage.setState(apply(language));
}
