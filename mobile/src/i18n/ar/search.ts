import type { SEARCH_ERRORS } from '@intercity/domain/codes/search';
import type { search as english } from '../en/search';
import type { Translation } from '../translation';

export const search: Translation<typeof english, typeof SEARCH_ERRORS> = {
  picker: {
    choose: 'اختر مدينة',
    city: 'المدينة أو الحي',
    cityOrGovernorate: 'المدينة أو الحي أو المحافظة',
    example: 'اكتب بالعربي أو بالإنجليزي',
    wholeGovernorate: 'أي مدينة في المحافظة',
    none: 'لم نجد مكانًا بهذا الاسم',
    noneHint: 'جرّب كتابته بطريقة أخرى، أو اختر أقرب مدينة.',
  },
  notices: {},
  errors: {},
};
