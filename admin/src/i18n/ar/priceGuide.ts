import type { Arabic } from '@intercity/mobile/shared';
import type { priceGuide as english } from '../en/priceGuide';

export const priceGuide: Arabic<typeof english> = {
  purpose:
    'من هذه الأرقام نحسب سعر المقعد الذي نقترحه على السائقين. الرحلات المنشورة تحتفظ بأسعارها.',
  fuelPerLitre: 'سعر لتر الوقود (ج.م)',
  litresPer100Km: 'الاستهلاك (لتر لكل 100 كم)',
  wearPerKm: 'الإهلاك لكل كيلومتر (ج.م)',
  example:
    'تكلفة القاهرة إلى الإسكندرية {{cost, pounds}}. مع ثلاثة مقاعد نقترح {{price, pounds}} للمقعد.',
};
