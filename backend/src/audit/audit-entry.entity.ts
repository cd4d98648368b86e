import type { Details } from '@intercity/domain/refusal';
import { Column, Entity } from 'typeorm';
import { StoredRecord } from '../database/columns';

@Entity('audit_entries')
export class AuditEntry extends StoredRecord {
  @Column('uuid') operatorId!: string;
  @Column('text') action!: string;
  @Column('uuid', { nullable: true }) subjectId!: string | null;
  @Column('jsonb') details!: Details;
}
