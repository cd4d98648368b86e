import type { RATINGS_ERRORS } from '@intercity/domain/codes/ratings';
import type { ratings as english } from '../en/ratings';
import type { Translation } from '../translation';

export const ratings: Translation<typeof english, typeof RATINGS_ERRORS> = {
  notices: {},
  errors: {},
};
