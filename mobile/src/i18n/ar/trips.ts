import type { TRIPS_ERRORS } from '@intercity/domain/codes/trips';
import type { trips as english } from '../en/trips';
import type { Translation } from '../translation';

export const trips: Translation<typeof english, typeof TRIPS_ERRORS> = {
  status: {
    open: 'متاحة للحجز',
    full: 'كاملة العدد',
    started: 'في الطريق',
    completed: 'انتهت',
    cancelled: 'ملغاة',
  },
  rules: {
    luggageSizes: { small: 'شنطة ظهر فقط', medium: 'شنطة متوسطة', large: 'شنطة كبيرة' },
    smoking: 'التدخين مسموح',
    noSmoking: 'ممنوع التدخين',
    pets: 'الحيوانات الأليفة مسموحة',
    noPets: 'بدون حيوانات',
    airConditioning: 'تكييف',
    twoInBack: 'راكبان فقط في الخلف',
    verifiedOnly: 'للركاب الموثّقين فقط',
    womenOnly: 'للسيدات فقط',
    autoAccept: 'حجز فوري',
  },
  notices: {
    trip_reminder:
      'رحلتك من {{fromPlaceId, place}} إلى {{toPlaceId, place}} تتحرك الساعة {{departAt, clock}}.',
    trip_abandoned:
      'لم تبدأ رحلتك من {{fromPlaceId, place}} إلى {{toPlaceId, place}}، فأُلغيت وسُجّل عليك إنذار.',
    trip_auto_completed: 'أنهينا رحلتك من {{fromPlaceId, place}} إلى {{toPlaceId, place}} تلقائيًا.',
    posting_paused: 'بسبب تكرار الإلغاء، توقف النشر حتى {{until, moment}}.',
    strike_waived: 'رفعنا إنذارًا من سجلّك.',
  },
  errors: {
    INVALID_PLATE: 'اكتب الحروف والأرقام كما هي على اللوحة.',
    UNKNOWN_VEHICLE: 'اختر واحدة من سياراتك.',
    TOO_MANY_SEATS: 'أقصى عدد مقاعد تعرضه في هذه السيارة هو {{max}}.',
    DEPARTURE_TOO_SOON: 'يجب أن تتحرك الرحلة بعد ساعة من الآن على الأقل.',
    REPEATED_STOP: 'لا تمر الرحلة بالمدينة نفسها مرتين.',
    RETURN_BEFORE_ARRIVAL: 'اختر موعدًا بعد وصولك المتوقع: {{arriveAt, moment}}.',
    TRIPS_OVERLAP: 'رحلة {{date, date}} الساعة {{time, clock}} تتعارض مع رحلة أخرى لك.',
    WOMEN_ONLY_DRIVER: 'رحلات السيدات تنشرها سيدة موثّقة فقط.',
    POSTING_PAUSED: 'توقف النشر بسبب تكرار الإلغاء. يمكنك النشر من جديد يوم {{date, date}}.',
    NOT_ENOUGH_SEATS: 'المقاعد لا تكفي. المتبقي: {{seatsLeft}}.',
    ROUTE_IS_FIXED: 'لا يمكن تغيير خط السير والرحلة عليها حجوزات.',
    SHARED_COST_IS_FIXED: 'الرحلة عليها حجوزات، فيمكنك خفض التكلفة المشتركة فقط.',
    CONDITION_IS_FIXED: 'لا يمكن تغيير من يحق له الحجز والرحلة عليها حجوزات.',
    SEATS_ALREADY_TAKEN: 'لا يمكن عرض مقاعد أقل من المحجوز فعلًا، وهو {{taken}}.',
    TOO_EARLY_TO_START: 'يمكنك بدء هذه الرحلة من يوم {{date, date}}.',
    TRIP_TIME_PASSED: 'فات وقت هذه الرحلة.',
    STILL_DRIVING: 'أنهِ الرحلات التي نشرتها أو ألغِها أولًا.',
  },
};
