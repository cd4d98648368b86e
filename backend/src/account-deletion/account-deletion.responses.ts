import { type ErrorCode, ERRORS } from '@intercity/domain/codes';
import type { Piastres } from '@intercity/domain/money';
import type { Details, Problem } from '@intercity/domain/refusal';
import * as Out from '../http/response-fields';
import { WithdrawalView } from '../withdrawals/withdrawals.responses';

class DeletionBlocker implements Problem {
  @Out.Choice(Object.keys(ERRORS)) code!: ErrorCode;
  @Out.Text() message!: string;
  @Out.Details() details!: Details;
}

export class DeletionCheck {
  @Out.Nested(DeletionBlocker, { list: true }) blockers!: DeletionBlocker[];
  @Out.Piastres({ description: 'To withdraw or give up first.' }) balance!: Piastres;
  @Out.Nested(WithdrawalView, { nullable: true }) closingWithdrawal!: WithdrawalView | null;
}
