import type { WALLET_ERRORS } from '@intercity/domain/codes/wallet';
import type { wallet as english } from '../en/wallet';
import type { Translation } from '../translation';

export const wallet: Translation<typeof english, typeof WALLET_ERRORS> = {
  notices: {},
  errors: {},
};
