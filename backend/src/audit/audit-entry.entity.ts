import type { Details } from '@intercity/domain/refusal';
import { Column, Entity, Index } from 'typeorm';
import { StoredRecord } from '../database/columns';

@Entity('audit_entries')
@Index(['operatorId', 'id'])
@Index(['subjectId'], { where: `details ? 'reason'` })
export class AuditEntry extends StoredRecord {
  @Column('uuid') operatorId!: string;
  @Column('text') action!: string;
  @Column('uuid', { nullable: true }) subjectId!: string | null;
  @Column('jsonb') details!: Details;
}
