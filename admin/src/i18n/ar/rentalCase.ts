import type { Arabic } from '@intercity/mobile/shared';
import type { rentalCase as english } from '../en/rentalCase';

export const rentalCase: Arabic<typeof english> = {
  title: 'القرار',
  decide: 'تنفيذ القرار',
  decided: 'نفّذنا القرار وأخبرنا الطرفين.',
  award: 'المستحق للمالك بالجنيه',
  odometer: 'قراءة العدّاد الصحيحة',
  reasons: 'أسباب القرار',
  reasonsHint: 'سيقرؤها المستأجر والمالك.',
  rulings: {
    renter_absent: 'المستأجر لم يحضر',
    owner_absent: 'المالك لم يحضر',
    called_off: 'إلغاء بدون خطأ على أحد',
    handed_over: 'استلم المستأجر السيارة',
    ended: 'إنهاء الإيجار',
    still_out: 'السيارة لم ترجع بعد',
    award: 'الفصل في المطالبة',
  },
  effects: {
    renter_absent:
      'يسترد المستأجر {{refund, money}} والتأمين إن وُجد، ويأخذ المالك الباقي بعد العمولة.',
    owner_absent: 'يسترد المستأجر {{rent, money}} والتأمين إن وُجد، وتُسجَّل مخالفة على المالك.',
    called_off: 'يسترد المستأجر {{rent, money}} والتأمين إن وُجد، ولا تُسجَّل مخالفة على أحد.',
    handed_over: 'يبدأ الإيجار، ويبقى المبلغ معلّقًا حتى الإرجاع.',
    ended:
      'يأخذ المالك {{rent, money}} ناقص العمولة، وأمامه $t(translation:rules.claimWindow) للمطالبة. يُحسب التأخير حتى الإرجاع المسجَّل، أو حتى الآن إذا لم يُسجَّل.',
    still_out: 'يُشطب تسجيل الإرجاع ويستمر الإيجار.',
    award:
      'يمكنك الحكم بمبلغ حتى {{limit, money}}، أو 0 لرفض المطالبة. يُخصم من التأمين أولًا، ثم من رصيد المستأجر بقدر ما يكفي.',
  },
};
