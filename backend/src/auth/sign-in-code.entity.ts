import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import { MomentColumn } from '../database/columns';

@Entity('sign_in_codes')
export class SignInCode {
  /** Keyed hashes, so that this table holds neither a phone nor a code. */
  @PrimaryColumn('text') phoneHash!: string;
  @Column('text', { nullable: true }) codeHash!: string | null;
  @Index() @MomentColumn() expiresAt!: Date;
  @Column('int', { default: 0 }) failures!: number;
  @MomentColumn({ nullable: true }) lockedUntil!: Date | null;
}
