import { Entity, Index, PrimaryColumn } from 'typeorm';
import { MomentColumn } from '../database/columns';

/** A trip that has ended, and whose positions are still stored. */
@Entity('ended_tracks')
export class EndedTrack {
  /** The trip's. */
  @PrimaryColumn('uuid') id!: string;
  @Index() @MomentColumn() purgeAt!: Date;
}
