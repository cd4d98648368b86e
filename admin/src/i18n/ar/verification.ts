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
  approve: 'قبول',
  approveAll: 'قبول الكل ({{total}})',
  approved: 'تم القبول: {{name, isolated}}',
  rejecting: 'رفض: {{document}}',
  status: { pending: 'في الانتظار', approved: 'مقبول', rejected: 'مرفوض' },
  keys: { pick: 'اختيار صورة', zoom: 'تكبيرها', approve: 'قبولها', reject: 'رفضها' },
};
