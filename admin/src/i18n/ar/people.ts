import type { Arabic } from '@intercity/mobile/shared';
import type { people as english } from '../en/people';

export const people: Arabic<typeof english> = {
  search: 'رقم الموبايل أو الاسم',
  nobody: 'لا أحد يطابق البحث. جرّب جزءًا من الاسم أو الرقم.',
  joined: 'تاريخ الانضمام',
  account: 'الحساب',
  rating: 'التقييم',
  transaction: 'العملية',
  documents: 'عرض المستندات',
  noDocuments: 'لم يرسل أي مستندات.',
  genders: { male: 'ذكر', female: 'أنثى' },
  standing: {
    none: 'غير موثّق',
    pending: 'قيد المراجعة',
    verified: 'موثّق',
    rejected: 'هوية مرفوضة',
    driver: 'سائق موثّق',
    suspended: 'موقوف',
  },
  suspend: 'إيقاف الحساب',
  restore: 'إعادة تفعيل الحساب',
  suspensionEffects:
    'تُلغى كل ارتباطات {{name, isolated}} القادمة وتُعاد مبالغها ونخبر أصحابها. إعادة تفعيل الحساب لا تعيدها.',
  suspendedFor: 'سبب الإيقاف: {{reason, isolated}}',
  strikes: 'المخالفات',
  noStrikes: 'لا توجد مخالفات.',
  strandingStrike: 'مخالفة: ألغى بعد قبول حجز',
  harmlessStrike: 'مخالفة: ألغى بدون حجوزات مقبولة',
  thisCase: 'تخص هذه الحالة',
  paused: 'النشر متوقف حتى {{until, moment}}.',
  waive: 'إسقاط المخالفة',
  waived: 'أُسقطت',
};
