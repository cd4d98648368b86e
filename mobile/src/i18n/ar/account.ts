import type { ACCOUNT_ERRORS } from '@intercity/domain/codes/account';
import type { account as english } from '../en/account';
import type { Translation } from '../translation';

export const account: Translation<typeof english, typeof ACCOUNT_ERRORS> = {
  notices: {},
  errors: {},
};
