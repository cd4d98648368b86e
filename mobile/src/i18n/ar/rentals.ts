import type { RENTALS_ERRORS } from '@intercity/domain/codes/rentals';
import type { rentals as english } from '../en/rentals';
import type { Translation } from '../translation';

export const rentals: Translation<typeof english, typeof RENTALS_ERRORS> = {
  notices: {
    rental_requested: 'وصلك طلب لاستئجار سيارتك في {{dates, dates}}. ردّ قبل {{answerBy, moment}}.',
    rental_booked: 'تم حجز سيارتك في {{dates, dates}}.',
    rental_confirmed: 'وافق المالك، والسيارة محجوزة لك في {{dates, dates}}.',
    rental_owner_declined: 'اعتذر المالك عن طلبك في {{dates, dates}}، ورجع المبلغ إلى محفظتك.',
    rental_lapsed: 'لم يردّ المالك على طلبك في {{dates, dates}}، ورجع المبلغ إلى محفظتك.',
    rental_unavailable: 'لم تعد السيارة متاحة في {{dates, dates}}، ورجع المبلغ إلى محفظتك.',
    rental_renter_cancelled: 'ألغى المستأجر حجز {{dates, dates}}، وسيارتك متاحة في هذه الأيام.',
    rental_owner_cancelled:
      'ألغى المالك حجزك في {{dates, dates}} ورجع لك المبلغ كاملًا. شاهد سيارات مشابهة.',
    rental_called_off: 'اضطررنا إلى إلغاء إيجار {{dates, dates}}، ورجع المبلغ كاملًا إلى المستأجر.',
    rental_pickup_soon: 'موعد استلام السيارة {{at, moment}}. صوّراها معًا قبل أن تتحرك.',
    rental_handover_recorded: 'تم تسجيل الاستلام. راجع الصور والأرقام ثم أكّد.',
    rental_started: 'بدأ الإيجار. موعد إرجاع السيارة {{returnAt, moment}}.',
    rental_extension_requested: 'يطلب المستأجر الاحتفاظ بالسيارة حتى {{endDate, date}}.',
    rental_extension_accepted: 'وافق المالك على التمديد. السيارة معك حتى {{returnAt, moment}}.',
    rental_extension_declined:
      'لم يُقبل التمديد، فموعد الإرجاع كما هو. رجع مبلغ التمديد إلى محفظتك.',
    rental_return_soon: 'اقترب موعد إرجاع السيارة: {{at, moment}}.',
    rental_overdue:
      'كان موعد الإرجاع {{returnAt, moment}}. أرجع السيارة أو اطلب التمديد، فأيام التأخير محسوبة.',
    rental_car_overdue: 'كان موعد رجوع سيارتك {{returnAt, moment}}، ولم يُسجَّل إرجاعها بعد.',
    rental_car_delayed:
      'السيارة التي حجزتها في {{dates, dates}} متأخرة عند مستأجر آخر. تواصل مع مالكها.',
    rental_return_recorded: 'تم تسجيل الإرجاع. ردّ خلال 24 ساعة، وإلا اعتُبر مؤكدًا.',
    rental_returned: 'انتهى إيجار {{dates, dates}}. كيف كانت تجربتك؟',
    rental_paid: 'ربحت {{amount, money}} من إيجار {{dates, dates}}.',
    rental_claim_made:
      'يطالبك المالك بمبلغ {{amount, money}}. وافق أو اعترض قبل {{answerBy, moment}}.',
    rental_claim_paid: 'وافق المستأجر على مطالبتك ودفع {{amount, money}}.',
    rental_claim_withdrawn: 'سحب المالك مطالبته، وليس عليك شيء.',
    rental_deposit_released: 'رجع مبلغ التأمين {{amount, money}} إلى محفظتك.',
    rental_disputed: 'فريقنا يراجع إيجار {{dates, dates}}، والمبلغ محجوز حتى نقرر.',
    rental_ruled: 'اتخذ فريقنا قراره في إيجار {{dates, dates}}. افتحه لتعرف السبب.',
  },
  errors: {
    DEPOSIT_CHANGED: 'أصبح مبلغ التأمين {{deposit, money}}. لم نحجز شيئًا من رصيدك.',
    RENTAL_CHANGED: 'عدّل الطرف الآخر هذه البيانات الآن. راجعها مرة أخرى قبل أن تردّ.',
    EXTENSION_TOO_SHORT: 'اختر يومًا أبعد، لم يفت موعد الإرجاع فيه.',
    ODOMETER_WENT_BACK: 'كان العدّاد {{min}} كم عند الاستلام، فلا يمكن أن يكون أقل الآن.',
    LICENCE_NOT_SEEN: 'اطّلع على رخصة قيادة المستأجر قبل أن تسلّمه السيارة.',
    CLAIM_IS_EMPTY: 'أضف بندًا واحدًا على الأقل إلى المطالبة.',
    DAMAGE_NOT_DESCRIBED: 'صِف التلفيات حتى يستطيع المستأجر الرد.',
    RENTAL_STILL_OPEN: 'عندك إيجار لم ينتهِ، أو ما زالت مهلة المطالبة عليه مفتوحة.',
  },
};
