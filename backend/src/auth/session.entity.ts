import { Entity, Index } from 'typeorm';
import { MomentColumn, Reference, StoredRecord } from '../database/columns';
import { User } from '../users/user.entity';

@Entity('sessions')
export class Session extends StoredRecord {
  @Index() @Reference(() => User) userId!: string;
  @Index() @MomentColumn() expiresAt!: Date;
}
