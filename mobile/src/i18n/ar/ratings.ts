import type { RATINGS_ERRORS } from '@intercity/domain/codes/ratings';
import type { ratings as english } from '../en/ratings';
import type { Translation } from '../translation';

export const ratings: Translation<typeof english, typeof RATINGS_ERRORS> = {
  profile: 'الملف والتقييمات',
  joined: 'معنا منذ {{month}}',
  checked: {
    identity: 'بطاقة الرقم القومي',
    drivingLicence: 'رخصة القيادة',
    vehicleLicence: 'رخصة السيارة',
  },
  reviews: 'التقييمات',
  more: 'اعرض المزيد',
  offline: 'تظهر التقييمات عند عودة الإنترنت.',
  none: {
    title: 'لا توجد تقييمات بعد',
    message: 'لم يصل أي تقييم حتى الآن. لا يقيّم هنا إلا من أكمل رحلة أو إيجارًا.',
  },
  prompt: 'كيف كانت تجربتك مع {{name, isolated}}؟',
  yours: 'تقييمك',
  stars_zero: 'بلا نجوم',
  stars_one: 'نجمة واحدة',
  stars_two: 'نجمتان',
  stars_few: '{{count}} نجوم',
  stars_many: '{{count}} نجمة',
  stars_other: '{{count}} نجمة',
  comment: 'تعليق',
  commentHint: 'يظهر تعليقك بعد أن يقيّم كلٌّ منكما الآخر، أو بعد {{days}} أيام.',
  send: 'أرسل التقييم',
  given: 'تقييمك لتجربتك مع {{name, isolated}}',
  notices: { rating_received: 'وصلك تقييم جديد.' },
  errors: {
    RATING_NEEDS_ONE_SUBJECT: 'اختر حجزًا واحدًا أو إيجارًا واحدًا لتقييمه.',
    RATING_TOO_EARLY: 'يمكنك التقييم بعد اكتمال الرحلة أو الإيجار.',
    ALREADY_RATED: 'سبق أن أرسلت تقييمك.',
  },
};
