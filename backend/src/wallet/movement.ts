import type { SubjectKind } from '@intercity/domain/subject';
import type { Purpose } from '@intercity/domain/wallet';
import { Column } from 'typeorm';
import { StoredRecord } from '../database/columns';

/** What money moves for, and the record that it belongs to. */
export interface Cause {
  purpose: Purpose;
  refKind: SubjectKind;
  refId: string;
}

export abstract class Movement extends StoredRecord implements Cause {
  @Column('text') purpose!: Purpose;
  @Column('text') refKind!: SubjectKind;
  @Column('uuid') refId!: string;
}
