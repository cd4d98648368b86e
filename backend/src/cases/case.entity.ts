import {
  CASE_TRANSITIONS,
  type CaseKind,
  type CaseReason,
  type CaseStatus,
  type CaseSubjectKind,
} from '@intercity/domain/cases';
import type { Point } from '@intercity/domain/distance';
import { Column, Entity, Index } from 'typeorm';
import { MomentColumn, Reference, StoredRecord } from '../database/columns';
import { Operator } from '../operators/operator.entity';
import { User } from '../users/user.entity';

const OPEN = `status = 'open'`;

/** A report, a rental dispute or an SOS alert: something that waits for an operator. */
@Entity('cases')
@Index(['status', 'id'])
@Index(['subjectId'])
@Index(['reporterId'])
@Index(['againstId', 'id'])
@Index(['kind', 'id'], { where: OPEN })
@Index(['tripId'], { where: OPEN })
@Index(['subjectId', 'reason'], { unique: true, where: `${OPEN} AND kind = 'dispute'` })
@Index(['subjectId', 'kind', 'reporterId'], {
  unique: true,
  where: `${OPEN} AND kind <> 'dispute'`,
})
export class Case extends StoredRecord {
  static readonly transitions = CASE_TRANSITIONS;

  @Column('text') kind!: CaseKind;
  @Column('text') reason!: CaseReason;
  @Column('text') status!: CaseStatus;
  @Column('text') subjectKind!: CaseSubjectKind;
  @Column('uuid') subjectId!: string;
  /** The trip that the subject is, or is a booking on. */
  @Column('uuid', { nullable: true }) tripId!: string | null;
  /** Null when a deadline opened it. */
  @Reference(() => User, { nullable: true }) reporterId!: string | null;
  @Reference(() => User, { nullable: true }) againstId!: string | null;
  @Column('text') note!: string;
  /** Where the reporter was when they last pressed SOS. */
  @Column('jsonb', { nullable: true }) position!: Point | null;
  @Column('text', { nullable: true }) resolution!: string | null;
  @MomentColumn({ nullable: true }) resolvedAt!: Date | null;
  /** Null when the two sides settled it themselves. */
  @Reference(() => Operator, { nullable: true }) resolvedById!: string | null;
}
