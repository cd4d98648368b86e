import type { Arabic } from '@intercity/mobile/shared';
import type { books as english } from '../en/books';

export const books: Arabic<typeof english> = {
  recompute: 'إعادة الحساب',
  balanced: 'الدفاتر متوازنة.',
  unbalanced: 'الدفاتر غير متوازنة. أوقف صرف طلبات السحب وأخبر الفريق التقني.',
  moneyIn: 'إجمالي الشحن',
  moneyOut: 'المسحوب والمطلوب سحبه',
  moneyOwed: 'مستحق للمستخدمين',
  fees: 'عمولاتنا',
  checks: 'محسوبة من جديد من كل القيود',
  passes: 'سليم',
  fails: 'به خلل',
  equation: 'الوارد يساوي الصادر والمستحق والعمولات معًا.',
  difference: 'الفرق {{difference, money}}',
  walletMismatches: 'كل محفظة تطابق قيودها.',
  holdMismatches: 'كل مبلغ معلّق يطابق حجوزاته المفتوحة.',
  export: 'تصدير إلى جدول بيانات',
  sheets: { ledger: 'دفتر القيود', withdrawals: 'طلبات السحب' },
  startDate: 'من يوم',
  endDate: 'إلى يوم',
  exportHint: 'اترك التاريخين فارغين لتصدير الكل. المبالغ بالجنيه والأوقات بتوقيت القاهرة.',
  download: 'تنزيل ملف CSV',
};
