import type { CARS_ERRORS } from '@intercity/domain/codes/cars';
import type { cars as english } from '../en/cars';
import type { Translation } from '../translation';

export const cars: Translation<typeof english, typeof CARS_ERRORS> = {
  notices: {},
  errors: {
    CAR_NOT_LISTED: 'هذه السيارة غير معروضة للإيجار حاليًا.',
    OWN_CAR: 'لا يمكنك استئجار سيارتك.',
    CAR_FOR_VERIFIED_ONLY: 'المالك يؤجّر هذه السيارة لمن وثّقوا هويتهم فقط.',
    TOO_MANY_CARS: 'وصلت إلى أقصى عدد من السيارات ({{max}}). احذف سيارة أولًا.',
    CAR_STILL_RENTED: 'على هذه السيارة إيجار مؤكد. أوقف عرضها مؤقتًا حتى ينتهي.',
    RETURN_BEFORE_PICKUP: 'في إيجار اليوم الواحد يجب أن يكون الإرجاع بعد الاستلام.',
    END_BEFORE_START: 'لا يمكن أن يسبق آخر يوم أول يوم.',
    BEYOND_CAR_CALENDAR: 'اختر أيامًا من اليوم وحتى سنة من الآن.',
    PICKUP_TOO_SOON: 'يجب أن يكون الاستلام بعد ساعتين على الأقل. ابدأ من يوم لاحق.',
    RENTAL_TOO_SHORT: 'أقل عدد أيام لإيجار هذه السيارة هو {{min}}.',
    RENTAL_TOO_LONG: 'أقصى مدة للإيجار {{max}} يومًا.',
    CAR_DATES_OVERLAP: 'أيامك تتداخل مع أيام السيارة فيها غير متاحة: {{days, dates}}.',
    CAR_DATES_RENTED: 'لا يمكن إغلاق أيام مؤجّرة: {{days, dates}}.',
  },
};
