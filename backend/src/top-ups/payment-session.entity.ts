import type { Piastres } from '@intercity/domain/money';
import type { TopUpStatus } from '@intercity/domain/top-ups';
import { Column, Entity, PrimaryColumn, Unique } from 'typeorm';
import { PiastresColumn } from '../database/columns';

export const BANK_REFERENCE_ONCE = 'payment_sessions_bank_reference_once';

@Entity('payment_sessions')
@Unique(BANK_REFERENCE_ONCE, ['bankReference'])
export class PaymentSession {
  @PrimaryColumn('text') id!: string;
  @PiastresColumn() amount!: Piastres;
  @Column('text') status!: TopUpStatus;
  @Column('text', { nullable: true }) bankReference!: string | null;
}
