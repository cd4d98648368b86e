import type { TRIPS_ERRORS } from '@intercity/domain/codes/trips';
import type { trips as english } from '../en/trips';
import type { Translation } from '../translation';

export const trips: Translation<typeof english, typeof TRIPS_ERRORS> = {
  notices: {},
  errors: {},
};
