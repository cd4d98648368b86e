import type { OPERATIONS_ERRORS } from '@intercity/domain/codes/operations';
import type { operations as english } from '../en/operations';
import type { Translation } from '../translation';

export const operations: Translation<typeof english, typeof OPERATIONS_ERRORS> = {
  report: {
    open: 'أبلغ عن مشكلة',
    intro: 'لا يقرأ بلاغك إلا فريقنا، ولن يرى الطرف الآخر ما تكتبه.',
    emergency: 'في خطر الآن؟ اتصل بالنجدة {{number}}',
    reason: 'ما المشكلة؟',
    note: 'احكِ لنا ما حدث',
    noteHint: 'اذكر الوقت والمكان. المحادثة وتفاصيل الدفع عندنا بالفعل.',
    send: 'أرسل البلاغ',
    sent: 'وصلنا بلاغك',
    status: { open: 'قيد المراجعة', resolved: 'تم إغلاقه' },
    next: {
      open: 'سنخبرك فور أن نصل إلى قرار.',
      resolved: 'انتهينا من المراجعة. إذا كان لك مبلغ مسترد فستجده في محفظتك.',
    },
    answer: 'ردّنا',
    again: 'أبلغ عن شيء آخر',
  },
  reasons: {
    no_show: 'لم يحضر، أو تحرّك بدوني',
    unsafe_driving: 'قيادة خطرة أو سيارة غير آمنة',
    harassment: 'تحرّش أو إساءة',
    not_as_described: 'الشخص أو السيارة غير المتفق عليه',
    payment: 'مشكلة في الدفع',
    other: 'شيء آخر',
  },
  notices: {
    report_resolved: 'انتهينا من مراجعة بلاغك.',
    refund_granted: 'أعدنا {{amount, money}} إلى محفظتك بعد المراجعة.',
    refund_charged: 'بعد المراجعة، خصمنا {{amount, money}} من محفظتك وأعدنا المبلغ إلى صاحبه.',
    account_suspended: 'تم إيقاف حسابك. ألغينا رحلاتك وحجوزاتك القادمة وأعدنا مبالغها.',
    account_restored: 'حسابك يعمل مرة أخرى. أهلًا بعودتك.',
  },
  errors: {
    WRONG_PASSWORD: 'البريد الإلكتروني أو كلمة المرور غير صحيحة.',
    WRONG_CURRENT_PASSWORD: 'هذه ليست كلمة مرورك الحالية.',
    NO_SUCH_OPERATOR: 'لا يوجد حساب مفعّل بهذا البريد الإلكتروني.',
    OPERATOR_EXISTS: 'هذا البريد مسجّل لمشغّل آخر.',
    CANNOT_DISABLE_SELF: 'اطلب من مشغّل آخر تعطيل حسابك.',
    REPORT_UNDER_REVIEW: 'نراجع بلاغًا يخصّك. يمكنك حذف حسابك بعد إغلاقه.',
    NOTHING_TO_REPORT: 'يمكنك الإبلاغ عن مشكلة بعد قبول الطلب.',
    REPORTING_CLOSED: 'مرّ وقت طويل، ولم يعد الإبلاغ عن ذلك ممكنًا.',
    ALREADY_REPORTED: 'ما زلنا نراجع بلاغك السابق.',
    DISPUTE_NEEDS_RULING: 'يُغلق النزاع بإصدار قرار في الإيجار.',
    REFUND_TOO_LARGE: 'أقصى مبلغ يمكن إعادته {{max, money}}.',
    ALREADY_REFUNDED: 'أعاد مشغّل آخر مبلغًا للتو. أغلق النافذة وراجع المتبقي.',
  },
};
