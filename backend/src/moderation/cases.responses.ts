import { type Instant, toInstant } from '@intercity/domain/cairo-time';
import {
  CASE_KINDS,
  CASE_REASONS,
  CASE_STATUSES,
  CASE_SUBJECT_KINDS,
  type CaseKind,
  type CaseReason,
  type CaseStatus,
  type CaseSubjectKind,
} from '@intercity/domain/cases';
import type { Piastres } from '@intercity/domain/money';
import type { Case } from '../cases/case.entity';
import { TimelineEntry } from '../history/timeline-entry.response';
import * as Out from '../http/response-fields';
import { PublicProfile } from '../users/public-profile';
import { Account } from '../users/users.responses';

export class CaseSummary {
  @Out.Id() id!: string;
  @Out.Choice(CASE_KINDS) kind!: CaseKind;
  @Out.Choice(CASE_REASONS) reason!: CaseReason;
  @Out.Choice(CASE_STATUSES) status!: CaseStatus;
  @Out.Choice(CASE_SUBJECT_KINDS) subjectKind!: CaseSubjectKind;
  @Out.Id() subjectId!: string;
  @Out.Nested(PublicProfile, { nullable: true }) reporter!: PublicProfile | null;
  @Out.Nested(PublicProfile, { nullable: true }) against!: PublicProfile | null;
  @Out.Instant() createdAt!: Instant;
}

/** The trip, booking, rental or job that a case is about. */
export class CaseSubjectView {
  @Out.Text({ list: true, description: "Its route, or a rental's city." }) placeIds!: string[];
  @Out.Instant() startsAt!: Instant;
  @Out.Instant({ nullable: true }) endsAt!: Instant | null;
  @Out.Text({ description: 'The car, or what a job carries.' }) description!: string;
  @Out.Text({ nullable: true }) plate!: string | null;
  @Out.Piastres({ nullable: true }) amount!: Piastres | null;
  @Out.Nested(TimelineEntry, { list: true }) timeline!: TimelineEntry[];
}

export class CaseParty extends Account {
  @Out.Flag({ description: 'The driver or owner.' }) isProvider!: boolean;
  @Out.WholeNumber() timesReported!: number;
}

export class CasePayment {
  @Out.Nested(PublicProfile) payer!: PublicProfile;
  @Out.Piastres() paid!: Piastres;
  @Out.Piastres() refundable!: Piastres;
  @Out.Flag({ description: 'A job not yet paid out. A refund ends it, and pays the rest.' })
  isHeld!: boolean;
}

class SosPosition {
  @Out.Decimal() lat!: number;
  @Out.Decimal() lon!: number;
  @Out.Text() nearPlaceId!: string;
}

export class CaseFile extends CaseSummary {
  @Out.Text() note!: string;
  @Out.Id({ nullable: true }) tripId!: string | null;
  @Out.Nested(SosPosition, { nullable: true }) position!: SosPosition | null;
  @Out.Nested(CaseSubjectView) subject!: CaseSubjectView;
  @Out.Nested(CaseParty, { list: true }) parties!: CaseParty[];
  @Out.Nested(CasePayment, { list: true }) payments!: CasePayment[];
  @Out.Text({ nullable: true }) resolution!: string | null;
  @Out.Text({ nullable: true, description: "The operator's name." }) resolvedBy!: string | null;
  @Out.Instant({ nullable: true }) resolvedAt!: Instant | null;
}

export type CaseRow = Case & Pick<CaseSummary, 'reporter' | 'against'>;

export function toCaseSummary(row: CaseRow): CaseSummary {
  const { id, kind, reason, status, subjectKind, subjectId, reporter, against } = row;
  const createdAt = toInstant(row.createdAt);
  return { id, kind, reason, status, subjectKind, subjectId, reporter, against, createdAt };
}
