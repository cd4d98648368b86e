import { Entity, Index, PrimaryColumn } from 'typeorm';
import { MomentColumn } from '../database/columns';

/** A request that was under way during a deletion, such as a slow upload, can still write afterwards. */
@Entity('second_erasures')
export class SecondErasure {
  /** The deleted user's. */
  @PrimaryColumn('uuid') id!: string;
  @Index() @MomentColumn() dueAt!: Date;
}
