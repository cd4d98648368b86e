import type { Piastres } from '@intercity/domain/money';
import { Check, Entity, PrimaryColumn } from 'typeorm';
import { PiastresColumn } from '../database/columns';
import { refusing } from '../database/constraints';

const BALANCE_NOT_NEGATIVE = refusing(
  'wallets_balance_not_negative',
  'INSUFFICIENT_BALANCE',
  'amount',
);

/** A running total of one person's ledger entries. */
@Entity('wallets')
@Check(BALANCE_NOT_NEGATIVE, 'balance >= 0')
@Check('wallets_held_not_negative', 'held >= 0')
export class Wallet {
  @PrimaryColumn('uuid') userId!: string;
  /** What can be spent now. It excludes `held`. */
  @PiastresColumn() balance!: Piastres;
  @PiastresColumn() held!: Piastres;
}
