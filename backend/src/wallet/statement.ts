import type { Details } from '@intercity/domain/refusal';
import type { SubjectKind } from '@intercity/domain/subject';
import { type Purpose, PURPOSES } from '@intercity/domain/wallet';
import { Injectable } from '@nestjs/common';
import { Database, type Identified } from '../database/database';
import { anyIdOf } from '../database/plans';
import * as In from '../http/request-fields';
import { newestFirst, type Page, pageOf, PageQuery } from '../paging/paging';
import type { Transaction } from './transaction.entity';
import { toTransactionView, type TransactionView } from './wallet.responses';

const LINES_ABOUT = 'FROM transactions WHERE "userId" = $1 AND "refId" = $2';

export class StatementQuery extends PageQuery {
  @In.Choice(PURPOSES, { optional: true }) purpose?: Purpose;
}

@Injectable()
export class Statement {
  private readonly descriptions = new Map<SubjectKind, string>();

  constructor(private readonly db: Database) {}

  /** `select` gives a record's id, and the few facts that help a person recognise it. */
  describe(kind: SubjectKind, select: string): void {
    this.descriptions.set(kind, `${select} WHERE id = ${anyIdOf('$1')}`);
  }

  async of(userId: string, query: StatementQuery): Promise<Page<TransactionView>> {
    const rows = await this.db.rows<Transaction>(
      `SELECT * FROM transactions WHERE "userId" = $1 AND id < $2 AND coalesce(purpose = $4, true)
       ORDER BY id DESC LIMIT $3`,
      [userId, ...newestFirst(query), query.purpose],
    );
    const about = await this.factsByRefId(rows);
    return pageOf(rows, query, (row) => toTransactionView(row, about.get(row.refId)));
  }

  mentions(userId: string, refId: string): Promise<boolean> {
    return this.db.exists(`SELECT ${LINES_ABOUT} LIMIT 1`, [userId, refId]);
  }

  private async factsByRefId(lines: Transaction[]): Promise<Map<string, Details>> {
    const found = new Map<string, Details>();
    for (const [kind, sql] of this.descriptions) {
      const ids = lines.filter(({ refKind }) => refKind === kind).map(({ refId }) => refId);
      if (ids.length === 0) continue;
      const records = await this.db.rows<Identified & Details>(sql, [ids]);
      for (const { id, ...facts } of records) found.set(id, facts);
    }
    return found;
  }
}
