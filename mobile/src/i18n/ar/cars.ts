import type { CARS_ERRORS } from '@intercity/domain/codes/cars';
import type { cars as english } from '../en/cars';
import type { Translation } from '../translation';

export const cars: Translation<typeof english, typeof CARS_ERRORS> = {
  notices: {},
  errors: {},
};
