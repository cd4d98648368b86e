const en = {
  locale: 'en-GB',
  placeName: 'nameEn' as 'nameEn' | 'nameAr',
  arrow: '→',
  status: {
    waiting: 'The trip has not started yet.',
    started: 'On the way. This page updates by itself.',
    completed: 'The driver has ended the trip.',
    cancelled: 'The trip was cancelled.',
  },
  noPosition: "We are waiting for the car's first position.",
  abroad: "The driver's phone reports a place outside Egypt, so times follow the timetable.",
  stale: (ago: string) => `The last position came ${ago}. The signal on the road may be weak.`,
  map: 'Map of the route and the car',
  arrival: (place: string) => `Estimated arrival in ${place}`,
  reached: (place: string) => `The car has reached or passed ${place}.`,
  driver: 'Driver',
  car: 'Car',
  color: 'Colour',
  departure: 'Departure',
  near: 'Nearest town',
  coordinates: 'Position',
  updated: 'Last update',
  emergency: 'In an emergency, call the police on',
  ended: {
    title: 'This link has expired',
    status: 'The trip is over, or the person who sent the link stopped sharing it.',
  },
  unknown: {
    title: 'We could not find this trip',
    status: 'Check that the whole link was copied, or ask for a new one.',
  },
};

export type ShareWords = typeof en;

const ar: ShareWords = {
  locale: 'ar-EG-u-nu-latn',
  placeName: 'nameAr',
  arrow: '←',
  status: {
    waiting: 'الرحلة لم تبدأ بعد.',
    started: 'في الطريق. هذه الصفحة تتحدّث تلقائيًا.',
    completed: 'أنهى السائق الرحلة.',
    cancelled: 'أُلغيت الرحلة.',
  },
  noPosition: 'ننتظر وصول أول موقع للسيارة.',
  abroad: 'موبايل السائق يرسل موقعًا خارج مصر، لذلك نعرض المواعيد حسب جدول الرحلة.',
  stale: (ago) => `آخر موقع وصلنا ${ago}. قد تكون الشبكة ضعيفة على الطريق.`,
  map: 'خريطة الطريق ومكان السيارة',
  arrival: (place) => `الوصول المتوقع إلى ${place}`,
  reached: (place) => `وصلت السيارة إلى ${place} أو تجاوزتها.`,
  driver: 'السائق',
  car: 'السيارة',
  color: 'اللون',
  departure: 'موعد التحرك',
  near: 'أقرب مدينة',
  coordinates: 'الإحداثيات',
  updated: 'آخر تحديث',
  emergency: 'في حالة الطوارئ اتصل بالنجدة على',
  ended: {
    title: 'انتهت صلاحية هذا الرابط',
    status: 'انتهت الرحلة، أو أوقف من أرسل لك الرابط مشاركتها.',
  },
  unknown: {
    title: 'لم نجد هذه الرحلة',
    status: 'تأكد أنك نسخت الرابط كاملًا، أو اطلب رابطًا جديدًا.',
  },
};

export const SHARE_WORDS = { ar, en };
