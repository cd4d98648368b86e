import type { CalendarDate } from '@intercity/domain/calendar';
import type { Piastres, Pounds } from '@intercity/domain/money';
import { SERVICE_TRANSITIONS, type ServiceStatus } from '@intercity/domain/service-jobs';
import { Column, Entity, Index } from 'typeorm';
import { MomentColumn, PiastresColumn, Reference, StoredRecord } from '../database/columns';
import { User } from '../users/user.entity';

@Entity('service_requests')
@Index(['requesterId', 'id'])
@Index(['driverId'], { where: `status = 'accepted'` })
@Index(['date', 'id'], { where: `status = 'open'` })
@Index(['dueAt'], { where: '"dueAt" IS NOT NULL' })
export class ServiceRequest extends StoredRecord {
  static readonly transitions = SERVICE_TRANSITIONS;

  @Reference(() => User) requesterId!: string;
  @Column('text') originPlaceId!: string;
  @Column('text') destPlaceId!: string;
  @Column('date') date!: CalendarDate;
  @Column('text') description!: string;
  @Column('int') budget!: Pounds;
  @Column('text') status!: ServiceStatus;
  @Reference(() => User, { nullable: true }) driverId!: string | null;
  @Column('int', { nullable: true }) price!: Pounds | null;
  @Column('uuid', { nullable: true }) holdId!: string | null;
  @MomentColumn({ nullable: true }) deliveredAt!: Date | null;
  /** When silence ends it: an open request expires, and a job is paid or refunded. */
  @MomentColumn({ nullable: true }) dueAt!: Date | null;
  @MomentColumn({ nullable: true }) endedAt!: Date | null;
  @PiastresColumn({ nullable: true }) refund!: Piastres | null;
}

/** A request whose offer was accepted. */
export type Job = ServiceRequest & { driverId: string; price: Pounds; holdId: string };

export function isPartyTo({ requesterId, driverId }: ServiceRequest, userId: string): boolean {
  return userId === requesterId || userId === driverId;
}

export function isActiveJob(request: ServiceRequest): request is Job {
  return request.status === 'accepted';
}
