import type { TRACKING_ERRORS } from '@intercity/domain/codes/tracking';
import type { tracking as english } from '../en/tracking';
import type { Translation } from '../translation';

export const tracking: Translation<typeof english, typeof TRACKING_ERRORS> = {
  notices: {},
  errors: {},
};
