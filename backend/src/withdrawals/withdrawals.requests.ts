import type { Piastres } from '@intercity/domain/money';
import {
  PAYOUT_METHODS,
  type PayoutMethod,
  WALLET_POUNDS,
  WITHDRAWAL_STATUSES,
  type WithdrawalStatus,
} from '@intercity/domain/withdrawals';
import * as In from '../http/request-fields';
import { PageQuery } from '../paging/paging';

export class NewWithdrawal {
  @In.Piastres(WALLET_POUNDS) amount!: Piastres;
  @In.Choice(PAYOUT_METHODS) method!: PayoutMethod;
  @In.Text({ max: 64 }, { description: 'An Egyptian IBAN or mobile number, to suit the method.' })
  accountDetails!: string;
}

export class PayoutQuery extends PageQuery {
  @In.Choice(WITHDRAWAL_STATUSES, { optional: true }) status: WithdrawalStatus = 'requested';
}
