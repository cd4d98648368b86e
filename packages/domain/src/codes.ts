import { ACCOUNT_ERRORS, ACCOUNT_NOTICES } from './codes/account';
import { BOOKINGS_ERRORS, BOOKINGS_NOTICES } from './codes/bookings';
import { CARS_ERRORS } from './codes/cars';
import { CHAT_ERRORS, CHAT_NOTICES } from './codes/chat';
import { COMMON_ERRORS } from './codes/common';
import { OPERATIONS_ERRORS, OPERATIONS_NOTICES } from './codes/operations';
import { RATINGS_ERRORS, RATINGS_NOTICES } from './codes/ratings';
import { RENTALS_ERRORS, RENTALS_NOTICES } from './codes/rentals';
import { SEARCH_ERRORS, SEARCH_NOTICES } from './codes/search';
import { SERVICES_ERRORS, SERVICES_NOTICES } from './codes/services';
import { TRACKING_ERRORS } from './codes/tracking';
import { TRIPS_ERRORS, TRIPS_NOTICES } from './codes/trips';
import { WALLET_ERRORS, WALLET_NOTICES } from './codes/wallet';

export const ERRORS = {
  ...COMMON_ERRORS,
  ...TRIPS_ERRORS,
  ...BOOKINGS_ERRORS,
  ...SEARCH_ERRORS,
  ...CARS_ERRORS,
  ...RENTALS_ERRORS,
  ...ACCOUNT_ERRORS,
  ...WALLET_ERRORS,
  ...OPERATIONS_ERRORS,
  ...CHAT_ERRORS,
  ...TRACKING_ERRORS,
  ...SERVICES_ERRORS,
  ...RATINGS_ERRORS,
} as const;

export type ErrorCode = keyof typeof ERRORS;

export const NOTICE_TYPES = [
  ...TRIPS_NOTICES,
  ...BOOKINGS_NOTICES,
  ...SEARCH_NOTICES,
  ...RENTALS_NOTICES,
  ...ACCOUNT_NOTICES,
  ...WALLET_NOTICES,
  ...OPERATIONS_NOTICES,
  ...CHAT_NOTICES,
  ...SERVICES_NOTICES,
  ...RATINGS_NOTICES,
] as const;

export type NoticeType = (typeof NOTICE_TYPES)[number];
