import { Entity } from 'typeorm';
import { MomentColumn, Reference, StoredRecord } from '../database/columns';
import { Operator } from './operator.entity';

@Entity('operator_sessions')
export class OperatorSession extends StoredRecord {
  @Reference(() => Operator) operatorId!: string;
  @MomentColumn() expiresAt!: Date;
}
