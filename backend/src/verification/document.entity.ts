import {
  DOCUMENT_TRANSITIONS,
  type DocumentStatus,
  type DocumentType,
} from '@intercity/domain/documents';
import { Column, Entity, Index } from 'typeorm';
import { MomentColumn, Reference, StoredRecord } from '../database/columns';
import { User } from '../users/user.entity';

/** A new photo replaces the row, so an operator can only ever decide on the photo they saw. */
@Entity('documents')
@Index(['userId', 'type'], { unique: true })
@Index(['id'], { where: `status = 'pending'` })
export class Document extends StoredRecord {
  static readonly transitions = DOCUMENT_TRANSITIONS;

  @Reference(() => User) userId!: string;
  @Column('text') type!: DocumentType;
  @Column('text') fileUrl!: string;
  @Column('text') status!: DocumentStatus;
  @Column('text', { nullable: true }) reason!: string | null;
  @MomentColumn({ nullable: true }) reviewedAt!: Date | null;
}
