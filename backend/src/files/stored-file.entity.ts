import { Column, Entity, Index } from 'typeorm';
import { StoredRecord } from '../database/columns';

export const IS_UNUSED = `"usedBy" = '{}'`;

@Entity('files')
@Index(['createdAt'], { where: IS_UNUSED })
export class StoredFile extends StoredRecord {
  @Index() @Column('uuid') ownerId!: string;
  /** Null means everyone. Operators see every file. */
  @Column('uuid', { array: true, nullable: true }) viewerIds!: string[] | null;
  /** The profile, cars, rentals or document that show it. */
  @Column('uuid', { array: true, default: '{}' }) usedBy!: string[];
}
