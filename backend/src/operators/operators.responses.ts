import { type Instant, toInstant } from '@intercity/domain/cairo-time';
import type { Details } from '@intercity/domain/refusal';
import * as Out from '../http/response-fields';
import { PublicProfile } from '../users/public-profile';
import type { Operator } from './operator.entity';

export class OperatorSignIn {
  @Out.Text() token!: string;
}

export class OperatorView {
  @Out.Id() id!: string;
  @Out.Text() name!: string;
  @Out.Text() email!: string;
  @Out.Flag() isDisabled!: boolean;
  @Out.Instant() createdAt!: Instant;
}

export class AuditEntryView {
  @Out.Id() id!: string;
  @Out.Id() operatorId!: string;
  @Out.Text() operatorName!: string;
  @Out.Text({ description: 'Such as `withdrawal.paid`.' }) action!: string;
  @Out.Id({ nullable: true }) subjectId!: string | null;
  @Out.Nested(PublicProfile, { nullable: true, description: 'The user whom it concerned.' })
  person!: PublicProfile | null;
  @Out.Details() details!: Details;
  @Out.Instant() createdAt!: Instant;
}

export function toOperatorView({ id, name, email, disabledAt, createdAt }: Operator): OperatorView {
  return { id, name, email, isDisabled: disabledAt !== null, createdAt: toInstant(createdAt) };
}
