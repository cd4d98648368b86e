import { LANGUAGE_NAMES } from '@intercity/mobile/shared';
import type { ReactNode } from 'react';
import { chooseLanguage, useLanguage } from '../i18n/language';
import { Button } from './Button';

export const LanguageSwitch = (): ReactNode => {
  const other = useLanguage().language === 'ar' ? 'en' : 'ar';
  return (
    <Button lang={other} label={LANGUAGE_NAMES[other]} onClick={() => chooseLanguage(other)} />
  );
};
