import type { NoticeType } from '@intercity/domain/codes';
import type { Details } from '@intercity/domain/refusal';
import type { Subject } from '@intercity/domain/subject';
import { Column, Entity, Index } from 'typeorm';
import { MomentColumn, StoredRecord } from '../database/columns';

@Entity('notifications')
@Index(['userId', 'id'])
@Index(['userId'], { where: '"readAt" IS NULL' })
export class Notification extends StoredRecord {
  @Column('uuid') userId!: string;
  @Column('text') type!: NoticeType;
  @Column('jsonb') payload!: { subject: Subject; details: Details };
  @MomentColumn({ nullable: true }) readAt!: Date | null;
}
