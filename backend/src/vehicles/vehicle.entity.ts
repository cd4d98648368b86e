import type { VehicleDetails } from '@intercity/domain/vehicle';
import { Column, Entity, Index } from 'typeorm';
import { Reference, StoredRecord } from '../database/columns';
import { User } from '../users/user.entity';

@Entity('vehicles')
@Index(['ownerId', 'id'])
export class Vehicle extends StoredRecord implements VehicleDetails {
  @Reference(() => User) ownerId!: string;
  @Column('text') make!: string;
  @Column('text') model!: string;
  @Column('int') year!: number;
  @Column('text') color!: string;
  @Column('text') plate!: string;
  @Column('int') seats!: number;
}
