import { VERIFICATION_STATUSES, type VerificationStatus } from '@intercity/domain/people';
import * as Out from '../http/response-fields';

/** All that one person may see of another. */
export class PublicProfile {
  @Out.Id() id!: string;
  @Out.Text() name!: string;
  @Out.Text({ nullable: true }) photoUrl!: string | null;
  @Out.Choice(VERIFICATION_STATUSES, { description: 'Others see only `verified` or `none`.' })
  verification!: VerificationStatus;
  @Out.Flag() licenceVerified!: boolean;
  @Out.Flag() driverVerified!: boolean;
  @Out.Decimal() ratingAvg!: number;
  @Out.WholeNumber() ratingCount!: number;
  @Out.Flag() isSample!: boolean;
  @Out.Flag() isDeleted!: boolean;
}

/** SQL for the `PublicProfile` of the user whose id is the SQL expression `userId`. */
export function profileSql(userId: string): string {
  return `(SELECT json_build_object(
    'id', id, 'name', name, 'photoUrl', "photoUrl",
    'verification', CASE verification WHEN 'verified' THEN 'verified' ELSE 'none' END,
    'licenceVerified', "licenceVerified", 'driverVerified', "driverVerified",
    'ratingAvg', "ratingAvg", 'ratingCount', "ratingCount",
    'isSample', "isSample", 'isDeleted', "deletedAt" IS NOT NULL
  ) FROM users person WHERE person.id = ${userId})`;
}
