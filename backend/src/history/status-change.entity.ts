import { Column, Entity, Index } from 'typeorm';
import { StoredRecord } from '../database/columns';

@Entity('status_changes')
export class StatusChange extends StoredRecord {
  @Index() @Column('uuid') subjectId!: string;
  @Column('text') status!: string;
}
