import type { Piastres } from '@intercity/domain/money';
import type { TransactionStatus, TransactionType } from '@intercity/domain/wallet';
import { Column, Entity, Index } from 'typeorm';
import { MomentColumn, PiastresColumn } from '../database/columns';
import { Movement } from './movement';

/** A line of one person's statement: their view of the ledger. */
@Entity('transactions')
@Index(['userId', 'id'])
@Index(['userId', 'reportableUntil'], { where: '"reportableUntil" IS NOT NULL' })
@Index(['refId'], { where: `type = 'payment' OR purpose = 'operator_refund'` })
export class Transaction extends Movement {
  @Column('uuid') userId!: string;
  @Column('text') type!: TransactionType;
  @PiastresColumn() amount!: Piastres;
  @Column('text') status!: TransactionStatus;
  /** An earning is not paid out while its payer can still report a problem. */
  @MomentColumn({ nullable: true }) reportableUntil!: Date | null;
}
