import {
  CASE_STATUSES,
  type CaseStatus,
  REFUND_PIASTRES,
  REPORT_NOTE_LENGTH,
  REPORT_REASONS,
  type ReportReason,
} from '@intercity/domain/cases';
import { DEAL_KINDS, type DealKind } from '@intercity/domain/deals';
import { REASON_LENGTH } from '@intercity/domain/limits';
import type { Piastres } from '@intercity/domain/money';
import { USER_SEARCH_LENGTH } from '@intercity/domain/operators';
import * as In from '../http/request-fields';
import { PageQuery } from '../paging/paging';

export class ReportSubject {
  @In.Choice(DEAL_KINDS) kind!: DealKind;
  @In.Id() id!: string;
}

export class NewReport {
  @In.Nested(ReportSubject) subject!: ReportSubject;
  @In.Choice(REPORT_REASONS) reason!: ReportReason;
  @In.Text(REPORT_NOTE_LENGTH) note!: string;
}

export class CaseQuery extends PageQuery {
  @In.Choice(CASE_STATUSES, { optional: true }) status: CaseStatus = 'open';
  @In.Id({ optional: true, description: 'Cases by or against this person, in any status.' })
  userId?: string;
}

export class CaseResolution {
  @In.Text(REASON_LENGTH, { description: 'The person who filed a report reads it.' })
  resolution!: string;
}

export class CaseRefund {
  @In.Id() payerId!: string;
  @In.WholeNumber(REFUND_PIASTRES, { description: 'In piastres.' }) amount!: Piastres;
  @In.WholeNumber(REFUND_PIASTRES, {
    optional: true,
    description: 'What the operator saw. The refund is refused if another has changed it since.',
  })
  expectedRefundable?: Piastres;
}

export class UserQuery extends PageQuery {
  @In.Text(USER_SEARCH_LENGTH, { optional: true, description: 'Any part of a name or phone.' })
  q: string = '';
}

export class Suspension {
  @In.Text(REASON_LENGTH, { description: 'Only operators read it.' }) reason!: string;
}
