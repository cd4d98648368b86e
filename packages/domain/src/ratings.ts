import type { DealKind } from './deals';
import type { Range } from './limits';

export const STARS: Range = { min: 1, max: 5 };
export const COMMENT_LENGTH = { max: 300, multiline: true } as const;

/** A comment shows after this long, or once both sides have rated, so that neither retaliates. */
export const COMMENT_HIDDEN_DAYS = 7;

export type RatedKind = Extract<DealKind, 'booking' | 'rental'>;
