import type { ACCOUNT_ERRORS } from '@intercity/domain/codes/account';
import type { account as english } from '../en/account';
import type { Translation } from '../translation';

export const account: Translation<typeof english, typeof ACCOUNT_ERRORS> = {
  verification: { title: 'توثيق الحساب' },
  notices: {
    identity_verified: 'تم توثيق هويتك، وعلامة التوثيق تظهر الآن بجوار اسمك.',
    licence_verified: 'تم قبول هويتك ورخصة قيادتك.',
    driver_verified: 'أصبحت سائقًا موثّقًا. يمكنك الآن نشر رحلاتك وعرض سيارتك للإيجار.',
    document_rejected: 'لم نتمكن من قبول إحدى صورك. اعرف السبب وأرسلها من جديد.',
  },
  errors: {
    DOCUMENT_ALREADY_APPROVED: 'هذا المستند مقبول بالفعل.',
    MONEY_STILL_HELD: 'ما زال مبلغ {{held, money}} معلّقًا لحجز أو إيجار أو خدمة.',
    BALANCE_REMAINS: 'في محفظتك {{balance, money}}. اسحب المبلغ أو تنازل عنه أولًا.',
  },
};
