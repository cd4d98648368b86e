import type { Arabic } from '@intercity/mobile/shared';
import type { audit as english } from '../en/audit';

export const audit: Arabic<typeof english> = {
  operator: 'المشغّل',
  everyone: 'كل المشغّلين',
  everything: 'الكل',
  decisions: 'القرارات فقط',
  action: 'الإجراء',
  details: 'التفاصيل',
  empty: 'لا شيء بعد. يُسجَّل هنا كل قرار وكل مستند يُطَّلع عليه.',
  actions: {
    file: { viewed: 'اطّلع على صورة خاصة' },
    chat: { viewed: 'اطّلع على محادثة في حالة' },
    position: { viewed: 'اطّلع على موقع سيارة' },
    document: { approved: 'قبِل مستندًا', rejected: 'رفض مستندًا', revoked: 'ألغى قبول مستند' },
    withdrawal: { paid: 'صرف طلب سحب', rejected: 'رفض طلب سحب' },
    transfer: { confirmed: 'أكّد تحويلًا', rejected: 'رفض تحويلًا' },
    case: { resolved: 'أغلق حالة', refunded: 'أعاد مبلغًا' },
    rental: { ruled: 'أصدر قرارًا في إيجار' },
    strike: { waived: 'أسقط مخالفة' },
    user: {
      suspended: 'أوقف حسابًا',
      restored: 'أعاد تفعيل حساب',
      gender_recorded: 'سجّل النوع من البطاقة',
    },
    price_guide: { changed: 'عدّل دليل الأسعار' },
    ledger: { exported: 'صدّر دفتر القيود' },
    withdrawals: { exported: 'صدّر طلبات السحب' },
    operator: {
      added: 'أضاف مشغّلًا',
      disabled: 'عطّل مشغّلًا',
      enabled: 'فعّل مشغّلًا',
      password_changed: 'غيّر كلمة مروره',
    },
  },
};
