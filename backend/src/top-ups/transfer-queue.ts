import { bankReferenceKey, readBankReference } from '@intercity/domain/banking';
import { TOP_UP_STATUSES, type TopUpStatus } from '@intercity/domain/top-ups';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import * as In from '../http/request-fields';
import { type Page, pageOf, PageQuery, queueOrder } from '../paging/paging';
import { UsersService } from '../users/users.service';
import type { TopUp } from './top-up.entity';
import { toTopUpView, type TransferView } from './top-ups.responses';

const TRANSFERS = `SELECT * FROM top_ups WHERE gateway = 'transfer'`;

export class TransferQuery extends PageQuery {
  @In.Choice(TOP_UP_STATUSES, { optional: true }) status: TopUpStatus = 'pending';
  @In.Field(readBankReference, { type: String }, { optional: true, description: 'In any status.' })
  reference?: string;
}

@Injectable()
export class TransferQueue {
  constructor(
    private readonly db: Database,
    private readonly users: UsersService,
  ) {}

  async list(query: TransferQuery): Promise<Page<TransferView>> {
    const rows = await this.users.withAccounts(await this.find(query));
    return pageOf(rows, query, (row) => ({ ...toTopUpView(row), user: row.user }));
  }

  private find({ status, reference, ...page }: TransferQuery): Promise<TopUp[]> {
    if (reference) {
      return this.db.rows(`${TRANSFERS} AND reference = $1`, [bankReferenceKey(reference)]);
    }
    const [order, bounds] = queueOrder(page, status === 'pending');
    return this.db.rows(`${TRANSFERS} AND status = $1 AND ${order}`, [status, ...bounds]);
  }
}
