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

/** SQL that makes a `PublicProfile` of the `users` row with this alias. */
export function publicProfileSql(user: string): string {
  return `json_build_object(
    'id', ${user}.id, 'name', ${user}.name, 'photoUrl', ${user}."photoUrl",
    'verification', CASE ${user}.verification WHEN 'verified' THEN 'verified' ELSE 'none' END,
    'licenceVerified', ${user}."licenceVerified", 'driverVerified', ${user}."driverVerified",
    'ratingAvg', ${user}."ratingAvg", 'ratingCount', ${user}."ratingCount",
    'isSample', ${user}."isSample", 'isDeleted', ${user}."deletedAt" IS NOT NULL)`;
}
