import type { ReactNode } from 'react';
import { currentLanguage, LANGUAGE_NAMES } from '../i18n';
import { chooseLanguage } from '../i18n/language';
import { Segments } from './Segments';

export const LanguageSwitch = (): ReactNode => (
  <Segments
    options={['ar', 'en']}
    labelOf={(language) => LANGUAGE_NAMES[language]}
    value={currentLanguage()}
    onChange={chooseLanguage}
  />
);
