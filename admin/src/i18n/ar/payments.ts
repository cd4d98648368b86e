import type { Arabic } from '@intercity/mobile/shared';
import type { payments as english } from '../en/payments';

export const payments: Arabic<typeof english> = {
  noWithdrawals: 'لا توجد طلبات سحب هنا. تظهر الطلبات الجديدة فور وصولها.',
  destination: 'يُحوَّل إلى',
  copy: 'انسخ',
  ready: 'جاهز للصرف',
  notYet: 'موقوف مؤقتًا',
  closesAccount: 'يُغلق الحساب',
  closingEffects:
    'طلب صاحب الحساب إغلاقه. تسجيل الصرف يحذف الحساب نهائيًا، فتأكد أولًا من نجاح التحويل.',
  obstacles: {
    account_in_use: 'عاد الحساب إلى الاستخدام، فارفض هذا الطلب',
    open_report: 'يوجد بلاغ مفتوح ضد صاحب الطلب',
    recent_earnings: 'أرباح حديثة، حتى {{payableAt, moment}}',
  },
  reservation: {
    underWay: 'قيد الصرف',
    unfinished: 'بدأ صرفه ولم يكتمل',
    holder: 'مع {{operatorName, isolated}} حتى {{until, clock}}',
    yours: 'هذا الطلب معك وحدك حتى {{until, clock}}. إغلاق النافذة يتيحه لزملائك.',
    inherited:
      'سبق أن بدأ {{operatorName, isolated}} صرف هذا الطلب. راجع كشف الحساب أولًا، فربما حُوّل المبلغ.',
    lapsed: 'انتهت مهلتك. جدّدها قبل أن تحوّل أي مبلغ.',
    lost: 'الطلب الآن مع {{operatorName, isolated}}. إذا كنت حوّلت المبلغ فأدخل رقم العملية فورًا.',
    renew: 'جدّد المهلة',
  },
  pay: 'صرف',
  paying: 'صرف طلب سحب',
  bankReference: 'رقم العملية لدى البنك',
  payHint: 'حوّل المبلغ أولًا ثم أدخل رقم العملية. يُفتح الطلب التالي تلقائيًا.',
  markPaid: 'تسجيل الصرف',
  paid: 'تم صرف {{amount, money}} إلى {{name, isolated}}',
  rejectAndRefund: 'رفض وإعادة المبلغ',
  findTransfer: 'ابحث بالرقم المرجعي المكتوب في التحويل',
  note: 'الرقم المرجعي',
  noTransfers: 'لا توجد تحويلات هنا. تظهر الجديدة حين يشحن أحد محفظته.',
  noSuchTransfer: 'لا يوجد تحويل بهذا الرقم. اكتبه كاملًا.',
  transferStatus: {
    pending: 'في انتظار الوصول',
    done: 'أُضيف للمحفظة',
    failed: 'مرفوض',
    cancelled: 'ملغى',
  },
  credit: 'تأكيد الوصول',
  creditHint: 'تأكد أن المبلغ في كشف الحساب مطابق تمامًا. رقم العملية الواحد يُقبل مرة واحدة.',
  credited: 'أضفنا {{amount, money}} إلى محفظة {{name, isolated}}',
  refuse: 'رفض التحويل',
};
