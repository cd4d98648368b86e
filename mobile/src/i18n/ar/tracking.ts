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
    switchedOff: 'خدمة الموقع مغلقة على هاتفك. شغّلها ليتابع ركابك السيارة، ثم حاول مرة أخرى.',
    openSettings: 'افتح الإعدادات',
    showHow: 'كيف أسمح بالموقع؟',
    inBrowser: 'اضغط الأيقونة بجانب عنوان الصفحة، واسمح بالموقع، ثم حاول مرة أخرى.',
  },
  notices: {},
  errors: {},
};
