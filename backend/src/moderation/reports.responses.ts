import { type Instant, toInstant } from '@intercity/domain/cairo-time';
import {
  CASE_STATUSES,
  type CaseStatus,
  REPORT_REASONS,
  type ReportReason,
} from '@intercity/domain/cases';
import type { Case } from '../cases/case.entity';
import * as Out from '../http/response-fields';
import { PublicProfile } from '../users/public-profile';

/** A case as the person who filed it sees it. */
export class ReportView {
  @Out.Id() id!: string;
  @Out.Choice(REPORT_REASONS) reason!: ReportReason;
  @Out.Text() note!: string;
  @Out.Choice(CASE_STATUSES) status!: CaseStatus;
  @Out.Text({ nullable: true }) resolution!: string | null;
  @Out.Instant() createdAt!: Instant;
}

export class Reporting {
  @Out.Nested(PublicProfile) against!: PublicProfile;
  @Out.Choice(REPORT_REASONS, { list: true, description: 'What can still be reported.' })
  reasons!: ReportReason[];
  @Out.Nested(ReportView, { nullable: true }) latest!: ReportView | null;
}

export function toReportView({
  id,
  reason,
  note,
  status,
  resolution,
  createdAt,
}: Case): ReportView {
  return {
    id,
    reason: reason as ReportReason,
    note,
    status,
    resolution,
    createdAt: toInstant(createdAt),
  };
}
