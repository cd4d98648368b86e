import { COMMENT_LENGTH, type RatedKind, STARS } from '@intercity/domain/ratings';
import { Refusal } from '@intercity/domain/refusal';
import * as In from '../http/request-fields';

export class RatedDeal {
  @In.Id({ optional: true }) bookingId?: string;
  @In.Id({ optional: true }) rentalId?: string;
}

export class NewRating extends RatedDeal {
  @In.WholeNumber(STARS) stars!: number;
  @In.Text(COMMENT_LENGTH, { optional: true }) comment?: string;
}

export function dealNamedBy({ bookingId, rentalId }: RatedDeal): [kind: RatedKind, id: string] {
  if (bookingId && !rentalId) return ['booking', bookingId];
  if (rentalId && !bookingId) return ['rental', rentalId];
  throw new Refusal('RATING_NEEDS_ONE_SUBJECT').at('bookingId');
}
