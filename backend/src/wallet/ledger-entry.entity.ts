import type { Piastres } from '@intercity/domain/money';
import { Check, Column, Entity, Index } from 'typeorm';
import { PiastresColumn } from '../database/columns';
import { Movement } from './movement';

/** The first two belong to a user, and the others to the platform. */
export type AccountKind = 'spendable' | 'held' | 'top_up' | 'payout' | 'fee';

/** One transfer between two accounts. A trigger refuses to change or delete it. */
@Entity('ledger_entries')
@Check('ledger_entries_amount_positive', 'amount > 0')
@Index(['createdAt'], { where: `"toAccount" = 'fee' OR "fromAccount" = 'fee'` })
export class LedgerEntry extends Movement {
  @Column('text') fromAccount!: AccountKind;
  @Column('uuid', { nullable: true }) fromUserId!: string | null;
  @Column('text') toAccount!: AccountKind;
  @Column('uuid', { nullable: true }) toUserId!: string | null;
  @PiastresColumn() amount!: Piastres;
}
