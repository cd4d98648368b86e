import type { DealKind } from '@intercity/domain/deals';
import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import { MomentColumn, Reference } from '../database/columns';
import { User } from '../users/user.entity';

@Entity('messages')
@Index(['dealId', 'id'])
@Index(['senderId', 'dealId', 'clientId'], { unique: true })
@Index(['recipientId', 'dealId'], { where: '"readAt" IS NULL' })
export class Message {
  @PrimaryColumn('uuid') id!: string;
  @Column('text') dealKind!: DealKind;
  @Column('uuid') dealId!: string;
  @Reference(() => User) senderId!: string;
  @Reference(() => User) recipientId!: string;
  /** Chosen by the sender, so that a message sent again is stored once. */
  @Column('text') clientId!: string;
  /** Empty once the sender's account is deleted. */
  @Column('text') body!: string;
  @MomentColumn() sentAt!: Date;
  @MomentColumn({ nullable: true }) readAt!: Date | null;
}
