import type { Piastres } from '@intercity/domain/money';
import type { TopUpStatus } from '@intercity/domain/top-ups';
import { Column, Entity, PrimaryColumn, Unique } from 'typeorm';
import { PiastresColumn } from '../database/columns';
import { refusing } from '../database/constraints';

const BANK_REFERENCE_ONCE = refusing(
  'payment_sessions_bank_reference_once',
  'BANK_REFERENCE_USED',
  'bankReference',
);

@Entity('payment_sessions')
@Unique(BANK_REFERENCE_ONCE, ['bankReference'])
export class PaymentSession {
  @PrimaryColumn('text') id!: string;
  @PiastresColumn() amount!: Piastres;
  @Column('text') status!: TopUpStatus;
  @Column('text', { nullable: true }) bankReference!: string | null;
}
