import type { OPERATIONS_ERRORS } from '@intercity/domain/codes/operations';
import type { operations as english } from '../en/operations';
import type { Translation } from '../translation';

export const operations: Translation<typeof english, typeof OPERATIONS_ERRORS> = {
  notices: {},
  errors: { WRONG_PASSWORD: 'البريد الإلكتروني أو كلمة المرور غير صحيحة.' },
};
