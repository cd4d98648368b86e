import type { RENTALS_ERRORS } from '@intercity/domain/codes/rentals';
import type { rentals as english } from '../en/rentals';
import type { Translation } from '../translation';

export const rentals: Translation<typeof english, typeof RENTALS_ERRORS> = {
  notices: {},
  errors: {},
};
