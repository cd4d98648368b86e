import type { BOOKINGS_ERRORS } from '@intercity/domain/codes/bookings';
import type { bookings as english } from '../en/bookings';
import type { Translation } from '../translation';

export const bookings: Translation<typeof english, typeof BOOKINGS_ERRORS> = {
  notices: {},
  errors: {},
};
