import type { CHAT_ERRORS } from '@intercity/domain/codes/chat';
import type { chat as english } from '../en/chat';
import type { Translation } from '../translation';

export const chat: Translation<typeof english, typeof CHAT_ERRORS> = {
  open: 'المحادثة',
  field: 'اكتب رسالة',
  send: 'إرسال',
  report: 'الإبلاغ عن هذه المحادثة',
  removed: 'حُذفت هذه الرسالة مع حساب صاحبها.',
  marks: { sending: 'جارٍ الإرسال', delivered: 'وصلت', read: 'تمت قراءتها', refused: 'لم تُرسل' },
  empty: {
    title: 'ابدأ بالسلام',
    message: 'اتفقا على مكان اللقاء وموعده. اجعل الدفع كله داخل التطبيق لتبقى فلوسك في أمان.',
  },
  notices: { new_message: 'عندك رسالة جديدة.' },
  errors: {
    NAME_ONE_THREAD: 'حدّد حجزًا أو إيجارًا أو طلبًا واحدًا فقط.',
    CHAT_NOT_OPEN: 'تُفتح المحادثة بعد قبول الطلب.',
    CHAT_READ_ONLY: 'انتهت هذه المحادثة، ويمكنك قراءتها فقط.',
  },
};
