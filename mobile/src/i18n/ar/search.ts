import type { SEARCH_ERRORS } from '@intercity/domain/codes/search';
import type { search as english } from '../en/search';
import type { Translation } from '../translation';

export const search: Translation<typeof english, typeof SEARCH_ERRORS> = {
  notices: {},
  errors: {},
};
