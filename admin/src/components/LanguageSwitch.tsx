import type { ReactNode } from 'react';
import { chooseLanguage, useLanguage } from '../i18n/language';
import { Button } from './Button';

const NAMES = { ar: 'العربية', en: 'English' };

export const LanguageSwitch = (): ReactNode => {
  const other = useLanguage().language === 'ar' ? 'en' : 'ar';
  return <Button lang={other} label={NAMES[other]} onClick={() => chooseLanguage(other)} />;
};
