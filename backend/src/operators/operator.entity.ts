import { Column, Entity } from 'typeorm';
import { MomentColumn, StoredRecord } from '../database/columns';

@Entity('operators')
export class Operator extends StoredRecord {
  @Column('text', { unique: true }) email!: string;
  @Column('text') name!: string;
  @Column('text') passwordHash!: string;
  @MomentColumn({ nullable: true }) disabledAt!: Date | null;
}
