import type { SERVICES_ERRORS } from '@intercity/domain/codes/services';
import type { services as english } from '../en/services';
import type { Translation } from '../translation';

export const services: Translation<typeof english, typeof SERVICES_ERRORS> = {
  title: 'طلب نقل',
  lists: {
    mine: {
      name: 'طلباتي',
      emptyTitle: 'تحتاج إلى نقل ركاب أو بضاعة؟',
      emptyMessage: 'صِف ما تريد نقله وحدّد ميزانيتك، وستصلك عروض من سائقين موثّقين.',
    },
    open: {
      name: 'طلبات متاحة',
      emptyTitle: 'لا توجد طلبات متاحة',
      emptyMessage: 'لا أحد ينتظر عرضًا الآن. عُد لاحقًا.',
    },
    offered: {
      name: 'عروضي',
      emptyTitle: 'لم ترسل عروضًا بعد',
      emptyMessage: 'اختر طلبًا من «طلبات متاحة» وحدّد سعرك.',
    },
  },
  status: { open: 'يستقبل العروض', accepted: 'تم الاتفاق', done: 'اكتمل', cancelled: 'ملغى' },
  offers_zero: 'لا عروض',
  offers_one: 'عرض واحد',
  offers_two: 'عرضان',
  offers_few: '{{count}} عروض',
  offers_many: '{{count}} عرضًا',
  offers_other: '{{count}} عرض',
  form: {
    title: 'اطلب خدمة نقل',
    from: 'من',
    to: 'إلى',
    date: 'التاريخ',
    description: 'الركاب أو البضاعة',
    descriptionHint: 'عدد الركاب، أو نوع البضاعة وحجمها. يراه كل السائقين الموثّقين.',
    budget: 'الميزانية',
    budgetHint: 'لن نعلّق أي مبلغ قبل أن تقبل عرضًا.',
    send: 'اطلب العروض',
  },
  noOffers: { title: 'لم تصل عروض بعد', message: 'سنخبرك فور وصول أول عرض.' },
  offer: {
    make: 'قدّم عرضك',
    price: 'السعر',
    earning: 'يصلك {{earning, money}} بعد عمولة {{fee}}%.',
    message: 'رسالة',
    send: 'أرسل العرض',
    withdraw: 'اسحب العرض',
    choose: 'اختر هذا العرض',
    accept: 'اقبل العرض',
    terms: 'يبقى المبلغ معلّقًا حتى يتم النقل.',
  },
  cancelling: {
    free: 'الإلغاء مجاني حتى {{until, moment}}، وبعدها تسترد {{percent}}% منه.',
    late: 'فات موعد الإلغاء المجاني، فإذا قبلت العرض ثم ألغيت تسترد {{percent}}% منه.',
  },
  myOffer: {
    sent: 'عرضك بسعر {{price, pounds}} في انتظار الرد.',
    accepted: 'تم قبول عرضك بسعر {{price, pounds}}.',
    rejected: 'عرضك بسعر {{price, pounds}} لم يعد قائمًا.',
  },
  job: {
    price: 'السعر المتفق عليه',
    refund: 'المبلغ المسترد',
    agreed: {
      requester: 'المبلغ معلّق. إذا لم يؤكد أحدكما إتمام النقل حتى {{dueAt, moment}} يعود إليك.',
      driver: 'المبلغ معلّق. أكّد التوصيل قبل {{dueAt, moment}}، وإلا عاد إلى صاحب الطلب.',
    },
    delivered: {
      requester: 'أكّد السائق التوصيل، وسيُدفع له في {{dueAt, moment}} ما لم تبلغ عن مشكلة.',
      driver: 'يصلك المبلغ حين يؤكد صاحب الطلب، أو في {{dueAt, moment}} إذا لم يبلغ عن مشكلة.',
    },
  },
  finish: {
    requester: {
      label: 'أكّد التوصيل وادفع',
      title: 'هل تم النقل؟',
      message: 'سيُدفع الآن المبلغ المعلّق، وهو {{price, pounds}}.',
    },
    driver: {
      label: 'أكّد التوصيل',
      title: 'هل أتممت التوصيل؟',
      message: 'سنطلب من صاحب الطلب تأكيد دفع {{price, pounds}}.',
    },
  },
  cancelRequest: {
    label: 'إلغاء الطلب',
    title: 'إلغاء هذا الطلب؟',
    message: 'لن يراه السائقون بعد الآن، ولن تدفع شيئًا.',
  },
  cancelJob: {
    label: 'إلغاء الاتفاق',
    title: 'إلغاء هذا الاتفاق؟',
    requester: 'تسترد {{refund, money}} من {{price, pounds}}.',
    driver: 'يسترد صاحب الطلب {{refund, money}} كاملة، ولن يصلك شيء.',
  },
  notices: {
    offer_received:
      'عرض جديد بسعر {{amount, money}} للنقل من {{fromPlaceId, place}} إلى {{toPlaceId, place}}.',
    offer_accepted: 'تم قبول عرضك للنقل من {{fromPlaceId, place}} إلى {{toPlaceId, place}}.',
    offer_rejected:
      'أُغلق طلب النقل من {{fromPlaceId, place}} إلى {{toPlaceId, place}} بدون اختيار عرضك.',
    service_request_expired:
      'انتهى طلبك للنقل من {{fromPlaceId, place}} إلى {{toPlaceId, place}} بدون قبول عرض.',
    job_delivered:
      'أكّد السائق التوصيل من {{fromPlaceId, place}} إلى {{toPlaceId, place}}. ننتظر تأكيدك.',
    job_paid: 'وصلك {{amount, money}} عن النقل من {{fromPlaceId, place}} إلى {{toPlaceId, place}}.',
    job_completed: 'اكتمل النقل إلى {{toPlaceId, place}}، ودفعت {{amount, money}}.',
    job_cancelled: 'أُلغي النقل من {{fromPlaceId, place}} إلى {{toPlaceId, place}}.',
    job_refunded: 'أُلغي النقل إلى {{toPlaceId, place}}، وعاد {{amount, money}} إلى محفظتك.',
  },
  errors: {
    SERVICE_DATE_TOO_SOON: 'اختر الغد أو يومًا بعده.',
    TOO_MANY_SERVICE_REQUESTS: 'لديك {{max}} طلبًا مفتوحًا. ألغِ أحدها أولًا.',
    SERVICE_REQUEST_CLOSED: 'هذا الطلب لم يعد يستقبل عروضًا.',
    OWN_SERVICE_REQUEST: 'لا يمكنك تقديم عرض على طلبك.',
    OFFER_ALREADY_SENT: 'لديك عرض على هذا الطلب. اسحبه لترسل غيره.',
    JOB_ALREADY_DELIVERED: 'تم تأكيد التوصيل. إذا كانت هناك مشكلة فأبلغنا بها.',
    JOB_NOT_DUE_YET: 'يمكنك تأكيد التوصيل بدءًا من {{date, date}}.',
    HAS_ACTIVE_JOB: 'أكمل خدمة النقل المتفق عليها أو ألغِها أولًا.',
  },
};
