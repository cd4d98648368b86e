import type { TRACKING_ERRORS } from '@intercity/domain/codes/tracking';
import type { tracking as english } from '../en/tracking';
import type { Translation } from '../translation';

export const tracking: Translation<typeof english, typeof TRACKING_ERRORS> = {
  title: 'تتبّع الرحلة',
  map: {
    route: 'خريطة الطريق: {{stops}}',
    withCar: 'خريطة تبيّن مكان السيارة على الطريق: {{stops}}',
    car: 'السيارة',
  },
  permission: {
    title: 'نحتاج موقعك في هذه الرحلة',
    denied:
      'ركابك وأهلهم يتابعون السيارة ليطمئنوا، لذلك لا تبدأ الرحلة بدون موقعك. نشاركه فقط من بداية الرحلة حتى نهايتها.',
    switchedOff: 'خدمة الموقع مغلقة على موبايلك. شغّلها ليتابع ركابك السيارة، ثم حاول مرة أخرى.',
    openSettings: 'افتح الإعدادات',
    showHow: 'كيف أسمح بالموقع؟',
    inBrowser: 'اضغط الأيقونة بجانب عنوان الصفحة، واسمح بالموقع، ثم حاول مرة أخرى.',
  },
  arrival: 'الوصول المتوقع إلى {{placeId, place}}',
  pickup: 'تصل السيارة إلى {{placeId, place}}',
  reached: 'وصلت السيارة إلى {{placeId, place}} أو تجاوزتها',
  near: 'مباشر · قرب {{placeId, place}}',
  stale:
    'آخر موقع كان قرب {{placeId, place}}، ومرّ عليه {{minutes, duration}}. قد تكون الشبكة ضعيفة.',
  abroad: 'موبايل السائق يرسل موقعًا خارج مصر، لذلك نعرض المواعيد حسب جدول الرحلة.',
  noPosition: 'ننتظر وصول أول موقع للسيارة.',
  notStarted: 'تظهر السيارة على الخريطة عندما يبدأ السائق الرحلة.',
  completed: 'انتهت الرحلة وتوقف التتبّع. حمدًا لله على السلامة.',
  cancelled: 'أُلغيت الرحلة وتوقف التتبّع.',
  service: { title: 'رحلتك جارية', message: 'ركابك يرون موقعك حتى تنهي الرحلة.' },
  blocked: {
    toast: 'موقعك لا يصل إلى ركابك. افتح «تتبّع الرحلة» لتشغيله.',
    message: 'ركابك لا يرون مكان السيارة الآن.',
    allow: 'شارك موقعي',
  },
  share: {
    start: 'شارك الرحلة',
    message: 'تابع رحلتي لحظة بلحظة: {{route}}',
    active: 'كل من معه رابطك يمكنه متابعة السيارة حتى $t(rules.sharedAfterEnd) بعد نهاية الرحلة.',
    stop: 'إيقاف المشاركة',
    stopped: 'أوقفنا المشاركة، ولم يعد الرابط يعمل',
  },
  sos: {
    call: 'النجدة {{number}}',
    waiting: 'سنبلغ فريقنا فور عودة الاتصال. مكالمة {{number}} لا تحتاج إنترنت.',
    delivered: 'وصلت استغاثتك إلى فريقنا. إذا كنت في خطر فابقَ على الخط مع {{number}}.',
    refused: 'لم نتمكن من إبلاغ فريقنا عن هذه الرحلة. اتصل على {{number}}.',
  },
  reminders: {
    channel: 'تذكيرات السفر واستلام السيارات',
    trip: {
      title: 'اقترب موعد رحلتك',
      message: 'تتحرك من {{placeId, place}} الساعة {{at, clock}}.',
    },
    booking: {
      title: 'اقترب موعد سفرك',
      message: 'كن عند مكان اللقاء في {{placeId, place}} قبل الساعة {{at, clock}}.',
    },
    rental: {
      title: 'اقترب موعد تسليم السيارة',
      message: 'الموعد الساعة {{at, clock}} في {{placeId, place}}. لا تنسَ بطاقتك.',
    },
  },
  notices: {},
  errors: {
    TRIP_NOT_UNDER_WAY: 'هذه الرحلة ليست جارية الآن.',
    NOTHING_TO_SHARE: 'انتهت هذه الرحلة، فلا يمكن مشاركتها.',
  },
};
