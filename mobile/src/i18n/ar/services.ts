import type { SERVICES_ERRORS } from '@intercity/domain/codes/services';
import type { services as english } from '../en/services';
import type { Translation } from '../translation';

export const services: Translation<typeof english, typeof SERVICES_ERRORS> = {
  notices: {},
  errors: {},
};
