import { type Instant, toInstant } from '@intercity/domain/cairo-time';
import type { CalendarDate } from '@intercity/domain/calendar';
import { type Gender, GENDERS } from '@intercity/domain/people';
import * as Out from '../http/response-fields';
import { PublicProfile } from './public-profile';
import type { User } from './user.entity';

export class PersonView extends PublicProfile {
  @Out.CalendarDate() joinedOn!: CalendarDate;
}

/** For the person themselves, and for operators. */
export class Account extends PublicProfile {
  @Out.Text({ nullable: true }) phone!: string | null;
  @Out.Text({ nullable: true }) email!: string | null;
  @Out.Choice(GENDERS, { nullable: true }) gender!: Gender | null;
  @Out.Flag() isSuspended!: boolean;
  @Out.Instant() createdAt!: Instant;
}

export function toAccount(user: User): Account {
  return {
    id: user.id,
    name: user.name,
    photoUrl: user.photoUrl,
    verification: user.verification,
    licenceVerified: user.licenceVerified,
    driverVerified: user.driverVerified,
    ratingAvg: user.ratingAvg,
    ratingCount: user.ratingCount,
    isSample: user.isSample,
    isDeleted: user.deletedAt !== null,
    phone: user.phone,
    email: user.email,
    gender: user.gender,
    isSuspended: user.suspendedAt !== null,
    createdAt: toInstant(user.createdAt),
  };
}
