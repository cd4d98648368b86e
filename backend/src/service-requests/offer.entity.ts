import type { Pounds } from '@intercity/domain/money';
import { OFFER_TRANSITIONS, type OfferStatus } from '@intercity/domain/service-jobs';
import { Column, Entity, Index } from 'typeorm';
import { Reference, StoredRecord } from '../database/columns';
import { refusing } from '../database/constraints';
import { User } from '../users/user.entity';
import { ServiceRequest } from './service-request.entity';

const ONE_LIVE_OFFER = refusing('offers_one_live_from_each_driver', 'OFFER_ALREADY_SENT');

/** Its price never changes, so accepting it charges what was shown. */
@Entity('offers')
@Index(['requestId', 'id'])
@Index(['driverId', 'id'])
@Index(ONE_LIVE_OFFER, ['driverId', 'requestId'], { unique: true, where: `status = 'sent'` })
export class Offer extends StoredRecord {
  static readonly transitions = OFFER_TRANSITIONS;

  @Reference(() => ServiceRequest) requestId!: string;
  @Reference(() => User) driverId!: string;
  @Column('int') price!: Pounds;
  @Column('text') message!: string;
  @Column('text') status!: OfferStatus;
}
