import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import { MomentColumn } from '../database/columns';

@Entity('idempotency_keys')
export class IdempotencyKey {
  @PrimaryColumn('uuid') callerId!: string;
  @PrimaryColumn('text') key!: string;
  @Column('text') fingerprint!: string;
  /** The first answer, as JSON. */
  @Column('text', { nullable: true }) answer!: string | null;
  /** The ids in the answer, by which deleting an account finds the answers that show that person. */
  @Index({ type: 'gin', where: '"mentionedIds" IS NOT NULL' })
  @Column('uuid', { array: true, nullable: true })
  mentionedIds!: string[] | null;
  @Index() @MomentColumn() expiresAt!: Date;
}
