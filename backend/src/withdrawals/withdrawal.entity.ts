import type { Piastres } from '@intercity/domain/money';
import {
  type PayoutMethod,
  WITHDRAWAL_TRANSITIONS,
  type WithdrawalStatus,
} from '@intercity/domain/withdrawals';
import { Check, Column, Entity, Index } from 'typeorm';
import { MomentColumn, PiastresColumn, Reference, StoredRecord } from '../database/columns';
import { Operator } from '../operators/operator.entity';
import { User } from '../users/user.entity';

@Entity('withdrawals')
@Check('withdrawals_amount_positive', 'amount > 0')
@Index(['userId', 'id'])
@Index(['status', 'id'])
export class Withdrawal extends StoredRecord {
  static readonly transitions = WITHDRAWAL_TRANSITIONS;

  @Reference(() => User) userId!: string;
  @PiastresColumn() amount!: Piastres;
  @Column('text') method!: PayoutMethod;
  /** An IBAN or a mobile number. Empty once the account is deleted. */
  @Column('text') accountDetails!: string;
  @Column('text') status!: WithdrawalStatus;
  /** Empties the wallet, and paying it deletes the account. */
  @Column('boolean') isClosing!: boolean;
  @MomentColumn() payableAt!: Date;
  /** The operator who set out to pay it. Kept after a lapse, since they may have sent the money. */
  @Reference(() => Operator, { nullable: true }) reservedBy!: string | null;
  @MomentColumn({ nullable: true }) reservedUntil!: Date | null;
  /** Of the transfer that paid it. */
  @Column('text', { nullable: true }) reference!: string | null;
  @Column('text', { nullable: true }) reason!: string | null;
  @MomentColumn({ nullable: true }) decidedAt!: Date | null;
}
