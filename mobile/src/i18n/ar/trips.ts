import type { TRIPS_ERRORS } from '@intercity/domain/codes/trips';
import type { trips as english } from '../en/trips';
import type { Translation } from '../translation';

export const trips: Translation<typeof english, typeof TRIPS_ERRORS> = {
  notices: {},
  errors: {
    INVALID_PLATE: 'اكتب الحروف والأرقام كما هي على اللوحة.',
    DEPARTURE_TOO_SOON: 'يجب أن تتحرك الرحلة بعد ساعة من الآن على الأقل.',
    NOT_ENOUGH_SEATS: 'المقاعد لا تكفي. المتبقي: {{seatsLeft}}.',
    POSTING_PAUSED: 'توقف النشر بسبب تكرار الإلغاء. يمكنك النشر من جديد يوم {{date, date}}.',
  },
};
