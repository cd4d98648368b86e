import type { Subject } from '@intercity/domain/subject';
import { Column, Entity, Index } from 'typeorm';
import { MomentColumn, Reference, StoredRecord } from '../database/columns';
import { User } from '../users/user.entity';

@Entity('strikes')
@Index(['userId', 'id'])
export class Strike extends StoredRecord {
  @Reference(() => User) userId!: string;
  /** What was cancelled. */
  @Column('jsonb') subject!: Subject;
  /** Someone had been accepted. Only such strikes lead to a pause. */
  @Column('boolean') stranded!: boolean;
  @MomentColumn({ nullable: true }) waivedAt!: Date | null;
}
