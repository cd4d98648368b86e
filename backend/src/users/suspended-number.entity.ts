import { Entity, PrimaryColumn } from 'typeorm';

/** All that stays of the number of an account that was deleted while suspended. */
@Entity('suspended_numbers')
export class SuspendedNumber {
  /** Keyed, so that the number cannot be worked out from a copy of the database. */
  @PrimaryColumn('text') phoneHash!: string;
}
