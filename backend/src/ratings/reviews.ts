import { DAY, earlier } from '@intercity/domain/durations';
import { COMMENT_HIDDEN_DAYS } from '@intercity/domain/ratings';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock';
import { Database } from '../database/database';
import { newestFirst, type Page, pageOf, type PageQuery } from '../paging/paging';
import { profileSql, type PublicProfile } from '../users/public-profile';
import type { Rating } from './rating.entity';
import { type Review, toVerdict } from './ratings.responses';

type ReviewRow = Rating & { author: PublicProfile; isRevealed: boolean };

@Injectable()
export class Reviews {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async list(about: 'toUserId' | 'carId', id: string, query: PageQuery): Promise<Page<Review>> {
    const rows = await this.db.rows<ReviewRow>(
      `SELECT rating.*, ${profileSql('"fromUserId"')} AS author,
         rating."createdAt" <= $2 OR EXISTS (
           SELECT FROM ratings reply
           WHERE reply."fromUserId" = rating."toUserId" AND reply."dealId" = rating."dealId"
         ) AS "isRevealed"
       FROM ratings rating
       WHERE rating."${about}" = $1 AND rating.id < $3 ORDER BY rating.id DESC LIMIT $4`,
      [id, earlier(this.clock.now(), COMMENT_HIDDEN_DAYS * DAY), ...newestFirst(query)],
    );
    return pageOf(rows, query, (row) => ({
      ...toVerdict(row),
      comment: row.isRevealed ? row.comment : null,
      author: row.author,
    }));
  }
}
