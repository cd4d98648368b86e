import type { RatedKind } from '@intercity/domain/ratings';
import { Check, Column, Entity, Index, Unique } from 'typeorm';
import { Reference, StoredRecord } from '../database/columns';
import { refusing } from '../database/constraints';
import { User } from '../users/user.entity';

const ONE_RATING_EACH = refusing('ratings_one_from_each_side', 'ALREADY_RATED');

@Entity('ratings')
@Unique(ONE_RATING_EACH, ['fromUserId', 'dealId'])
@Check('ratings_stars_in_range', 'stars BETWEEN 1 AND 5')
@Index(['toUserId', 'id'])
@Index(['carId', 'id'], { where: '"carId" IS NOT NULL' })
export class Rating extends StoredRecord {
  @Reference(() => User) fromUserId!: string;
  @Reference(() => User) toUserId!: string;
  @Column('text') dealKind!: RatedKind;
  @Column('uuid') dealId!: string;
  /** Set on a renter's rating, which counts for the car as well as its owner. */
  @Column('uuid', { nullable: true }) carId!: string | null;
  @Column('smallint') stars!: number;
  @Column('text', { nullable: true }) comment!: string | null;
}
