import type { Piastres } from '@intercity/domain/money';
import { Check, Column, Entity, Index } from 'typeorm';
import { MomentColumn, PiastresColumn } from '../database/columns';
import { Movement } from './movement';

@Entity('holds')
@Check('holds_amount_not_negative', 'amount >= 0')
@Index(['payerId'], { where: '"endedAt" IS NULL' })
export class Hold extends Movement {
  @Column('uuid') payerId!: string;
  @PiastresColumn() amount!: Piastres;
  @MomentColumn({ nullable: true }) endedAt!: Date | null;
}
