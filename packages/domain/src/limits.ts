import { HOUR, MINUTE } from './durations';

export interface Range {
  readonly min: number;
  readonly max: number;
}

export const PAGE_SIZE = { min: 1, max: 100, default: 20 } as const;
export const NAME_LENGTH = { min: 2, max: 60 } as const;
export const REASON_LENGTH = { max: 300, multiline: true } as const;
export const SIGN_IN_CODE_DIGITS = 6;
export const SIGN_IN_CODE_LIFETIME = 5 * MINUTE;

export const SEATS: Range = { min: 1, max: 7 };
export const SEAT_PRICE_POUNDS: Range = { min: 20, max: 2000 };
export const TOP_UP_POUNDS: Range = { min: 50, max: 10_000 };

/** How long a driver or owner has to answer a request. */
export const ANSWER_WINDOW = 12 * HOUR;
/** How long after a trip, rental or job its payment can be reported. */
export const REPORT_WINDOW = 48 * HOUR;

export const MAX_BODY_KILOBYTES = 100;
export const MAX_BODY_DEPTH = 8;
export const MAX_PHOTO_MEGABYTES = 15;
export const MAX_PHOTO_MEGAPIXELS = 64;
export const MAX_PHOTOS_AT_ONCE = 16;
export const MAX_PHOTOS_PER_HOUR = 200;
/** Long enough to come back to a draft listing. */
export const UNUSED_PHOTO_DAYS = 30;
export const MAX_COMMANDS_OF_A_KIND_PER_DAY = 1000;
