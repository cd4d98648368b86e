import type { ReactNode } from 'react';
import { currentLanguage, type Language } from '../i18n';
import { chooseLanguage } from '../i18n/language';
import { Segments } from './Segments';

// Each in its own language, so that a reader of either can find theirs.
const NAMES: Record<Language, string> = { ar: 'العربية', en: 'English' };

export const LanguageSwitch = (): ReactNode => (
  <Segments
    options={['ar', 'en']}
    labelOf={(language) => NAMES[language]}
    value={currentLanguage()}
    onChange={chooseLanguage}
  />
);
