import { type Instant, toInstant } from '@intercity/domain/cairo-time';
import type { Piastres } from '@intercity/domain/money';
import {
  PAYOUT_METHODS,
  PAYOUT_OBSTACLES,
  type PayoutMethod,
  type PayoutObstacle,
  WITHDRAWAL_STATUSES,
  type WithdrawalStatus,
} from '@intercity/domain/withdrawals';
import * as Out from '../http/response-fields';
import { Account } from '../users/users.responses';
import type { Withdrawal } from './withdrawal.entity';

export class WithdrawalView {
  @Out.Id() id!: string;
  @Out.Id() userId!: string;
  @Out.Piastres() amount!: Piastres;
  @Out.Choice(PAYOUT_METHODS) method!: PayoutMethod;
  @Out.Text() accountDetails!: string;
  @Out.Choice(WITHDRAWAL_STATUSES) status!: WithdrawalStatus;
  @Out.Flag({ description: 'Paying it deletes the account.' }) isClosing!: boolean;
  @Out.Instant({ description: 'Later than `createdAt` when it includes recent earnings.' })
  payableAt!: Instant;
  @Out.Text({ nullable: true }) reference!: string | null;
  @Out.Text({ nullable: true }) reason!: string | null;
  @Out.Instant({ nullable: true }) decidedAt!: Instant | null;
  @Out.Instant() createdAt!: Instant;
}

export class WithdrawalDetails extends WithdrawalView {
  @Out.Flag({ description: 'An open report against the person holds it back.' })
  awaitsReport!: boolean;
}

export class PayoutReservation {
  @Out.Text() operatorName!: string;
  @Out.Flag() isMine!: boolean;
  @Out.Instant() until!: Instant;
  @Out.Flag() hasLapsed!: boolean;
}

/** A withdrawal as an operator sees it. */
export class PayoutView extends WithdrawalView {
  @Out.Nested(Account) user!: Account;
  @Out.Choice(PAYOUT_OBSTACLES, { nullable: true, description: 'Why it cannot be paid yet.' })
  obstacle!: PayoutObstacle | null;
  @Out.Nested(PayoutReservation, { nullable: true }) reservation!: PayoutReservation | null;
}

export function toWithdrawalView(withdrawal: Withdrawal): WithdrawalView {
  return {
    id: withdrawal.id,
    userId: withdrawal.userId,
    amount: withdrawal.amount,
    method: withdrawal.method,
    accountDetails: withdrawal.accountDetails,
    status: withdrawal.status,
    isClosing: withdrawal.isClosing,
    payableAt: toInstant(withdrawal.payableAt),
    reference: withdrawal.reference,
    reason: withdrawal.reason,
    decidedAt: toInstant(withdrawal.decidedAt),
    createdAt: toInstant(withdrawal.createdAt),
  };
}
