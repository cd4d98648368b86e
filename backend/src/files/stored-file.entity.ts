import { Column, Entity, Index } from 'typeorm';
import { StoredRecord } from '../database/columns';

@Entity('files')
export class StoredFile extends StoredRecord {
  @Index() @Column('uuid') ownerId!: string;
  /** Null means everyone. Operators see every file. */
  @Column('uuid', { array: true, nullable: true }) viewerIds!: string[] | null;
}
