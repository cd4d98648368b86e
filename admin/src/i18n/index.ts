// Errors, amounts, dates and whatever users also read are worded once, by the phone app.
import { t as appText } from '@intercity/mobile/shared';
import i18next from 'i18next';
import * as arabic from './ar';
import * as english from './en';

export {
  errorText,
  formatClock,
  formatDate,
  formatDateParts,
  formatDateTime,
  formatMoney,
  formatName,
  formatPlace,
  isolated,
  reasonText,
  transactionText,
} from '@intercity/mobile/shared';
export { appText };

declare module 'i18next' {
  interface ResourceNamespaceMap {
    console: typeof english;
  }
}

i18next.addResourceBundle('ar', 'console', { ...arabic });
i18next.addResourceBundle('en', 'console', { ...english });

/** Changing the language remounts the console, so text needs no hook. Call it while rendering. */
export const t = i18next.getFixedT(null, 'console');
