import type { Arabic } from '@intercity/mobile/shared';
import type { overview as english } from '../en/overview';

export const overview: Arabic<typeof english> = {
  cases: 'حالات مفتوحة',
  documents: 'مستندات للمراجعة',
  withdrawals: 'طلبات سحب للصرف',
  transfers: 'تحويلات للتأكيد',
  activity: 'يومًا بيوم',
  bookings: 'الحجوزات',
  rentals: 'الإيجارات',
  fees: 'العمولات (ج.م)',
  totals: 'الحجوزات: {{bookings}} · الإيجارات: {{rentals}} · العمولات: {{fees}}',
};
