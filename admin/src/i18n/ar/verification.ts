import type { Arabic } from '@intercity/mobile/shared';
import type { verification as english } from '../en/verification';

export const verification: Arabic<typeof english> = {
  queue: 'المنتظرون، الأقدم أولًا',
  empty: 'لا أحد ينتظر. تظهر المستندات الجديدة هنا فور وصولها.',
  previous: 'السابق',
  next: 'التالي',
  clearedByOther: 'أنهى زميل مراجعة هذا الشخص للتو. انتقل إلى التالي.',
  gender: 'النوع في البطاقة',
  genderNeeded: 'اختر أولًا النوع المدوّن في البطاقة.',
  photosFirst: 'يمكنك قبول الصورة بعد اكتمال تحميلها.',
  approve: 'قبول',
  approveAll: 'قبول الكل ({{total}})',
  approved: 'تم القبول: {{name, isolated}}',
  rejecting: 'رفض: {{document}}',
  revoke: 'إلغاء القبول',
  revocationEffects: {
    licence:
      '{{document}}: تُلغى الرحلات والإيجارات والعروض والخدمات التي يقدّمها وتُعاد مبالغها، ويتوقف عرض سياراته. قبول مستند جديد لا يعيدها.',
    identity:
      '{{document}}: يفقد الحساب توثيقه. يُلغى كل ما يقدّمه، وإيجاراته، ومقاعده في رحلات الموثّقين أو السيدات، وتُعاد مبالغها. قبول مستند جديد لا يعيدها.',
  },
  saveGender: 'حفظ النوع',
  genderEffects: 'سيُلغى ما نشره أو حجزه من رحلات السيدات وتُعاد مبالغه.',
  status: { pending: 'في الانتظار', approved: 'مقبول', rejected: 'مرفوض' },
  keys: { pick: 'اختيار صورة', zoom: 'تكبيرها', approve: 'قبولها', reject: 'رفضها' },
};
