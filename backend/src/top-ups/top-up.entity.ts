import type { Piastres } from '@intercity/domain/money';
import { TOP_UP_TRANSITIONS, type TopUpStatus } from '@intercity/domain/top-ups';
import { Column, Entity, Index } from 'typeorm';
import type { Settings } from '../config/settings';
import { MomentColumn, PiastresColumn, Reference, StoredRecord } from '../database/columns';
import { User } from '../users/user.entity';

@Entity('top_ups')
@Index(['userId', 'id'], { where: `status = 'pending'` })
@Index(['expiresAt'], { where: `status = 'pending'` })
@Index(['status', 'id'], { where: `gateway = 'transfer'` })
@Index('top_ups_with_reason', ['userId'], { where: 'reason IS NOT NULL' })
export class TopUp extends StoredRecord {
  static readonly transitions = TOP_UP_TRANSITIONS;

  @Reference(() => User) userId!: string;
  @PiastresColumn() amount!: Piastres;
  @Column('text') status!: TopUpStatus;
  @Column('text') gateway!: Settings['topUpGateway'];
  /** The id of its session at the gateway. */
  @Column('text', { unique: true }) reference!: string;
  @Column('text', { nullable: true }) reason!: string | null;
  @MomentColumn({ nullable: true }) expiresAt!: Date | null;
}
