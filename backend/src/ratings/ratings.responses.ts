import { type Instant, toInstant } from '@intercity/domain/cairo-time';
import * as Out from '../http/response-fields';
import { PublicProfile } from '../users/public-profile';
import type { Rating } from './rating.entity';

class Verdict {
  @Out.Id() id!: string;
  @Out.WholeNumber() stars!: number;
  @Out.Text({ nullable: true }) comment!: string | null;
  @Out.Instant() createdAt!: Instant;
}

/** A rating as its author sees it. */
export class RatingView extends Verdict {
  @Out.Id() fromUserId!: string;
  @Out.Id() toUserId!: string;
  @Out.Id({ nullable: true }) bookingId!: string | null;
  @Out.Id({ nullable: true }) rentalId!: string | null;
}

/** A rating as anyone sees it. */
export class Review extends Verdict {
  @Out.Nested(PublicProfile) author!: PublicProfile;
}

export class GivenRating {
  @Out.Nested(RatingView, { nullable: true }) rating!: RatingView | null;
}

export function toVerdict({ id, stars, comment, createdAt }: Rating): Verdict {
  return { id, stars, comment, createdAt: toInstant(createdAt) };
}

export function toRatingView(rating: Rating): RatingView {
  const { fromUserId, toUserId, dealKind, dealId } = rating;
  return {
    ...toVerdict(rating),
    fromUserId,
    toUserId,
    bookingId: dealKind === 'booking' ? dealId : null,
    rentalId: dealKind === 'rental' ? dealId : null,
  };
}
