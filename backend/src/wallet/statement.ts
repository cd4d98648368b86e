import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { newestFirst, type Page, pageOf, type PageQuery } from '../paging/paging';
import type { Transaction } from './transaction.entity';
import { toTransactionView, type TransactionView } from './wallet.responses';

@Injectable()
export class Statement {
  constructor(private readonly db: Database) {}

  async of(userId: string, query: PageQuery): Promise<Page<TransactionView>> {
    const rows = await this.db.rows<Transaction>(
      'SELECT * FROM transactions WHERE "userId" = $1 AND id < $2 ORDER BY id DESC LIMIT $3',
      [userId, ...newestFirst(query)],
    );
    return pageOf(rows, query, toTransactionView);
  }
}
