import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import { MomentColumn } from '../database/columns';

@Entity('rate_counts')
export class RateCount {
  /** Hashed, since the counted party can be a phone number or an address. */
  @PrimaryColumn('text') key!: string;
  @Column('int') count!: number;
  @Index() @MomentColumn() resetsAt!: Date;
}
