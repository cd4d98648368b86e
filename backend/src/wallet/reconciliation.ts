import type { Piastres } from '@intercity/domain/money';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { withoutTimeout } from '../database/timeouts';
import * as Out from '../http/response-fields';

export class ReconciliationReport {
  @Out.Flag() balanced!: boolean;
  @Out.Piastres() moneyIn!: Piastres;
  @Out.Piastres({ description: 'Withdrawals, requested or paid.' }) moneyOut!: Piastres;
  @Out.Piastres({ description: 'Every balance and held amount.' }) moneyOwed!: Piastres;
  @Out.Piastres() fees!: Piastres;
  @Out.Id({ list: true, description: 'Users whose wallet differs from its ledger entries.' })
  walletMismatches!: string[];
  @Out.Id({ list: true, description: 'Users whose held amount differs from their open holds.' })
  holdMismatches!: string[];
}

// One statement sees one snapshot, so it is right while payments go on.
const RECOMPUTE = `
  WITH accounts AS (
    SELECT "toAccount" AS account, "toUserId" AS "userId", sum(amount) AS total
    FROM ledger_entries GROUP BY 1, 2
    UNION ALL
    SELECT "fromAccount", "fromUserId", -sum(amount) FROM ledger_entries GROUP BY 1, 2
  ), recomputed AS (
    SELECT "userId",
      sum(total) FILTER (WHERE account = 'spendable') AS "entriesBalance",
      sum(total) FILTER (WHERE account = 'held') AS "entriesHeld"
    FROM accounts WHERE "userId" IS NOT NULL GROUP BY 1
  ), open_holds AS (
    SELECT "payerId" AS "userId", sum(amount) AS "holdsTotal"
    FROM holds WHERE "endedAt" IS NULL GROUP BY 1
  )
  SELECT
    (SELECT coalesce(-sum(total), 0) FROM accounts WHERE account = 'top_up') AS "moneyIn",
    (SELECT coalesce(sum(total), 0) FROM accounts WHERE account = 'payout') AS "moneyOut",
    (SELECT coalesce(sum(total), 0) FROM accounts WHERE account = 'fee') AS fees,
    coalesce(sum(balance + held), 0) AS "moneyOwed",
    coalesce(array_agg("userId") FILTER (WHERE (balance, held) IS DISTINCT FROM
      (coalesce("entriesBalance", 0), coalesce("entriesHeld", 0))), '{}') AS "walletMismatches",
    coalesce(array_agg("userId") FILTER (
      WHERE held IS DISTINCT FROM coalesce("holdsTotal", 0)), '{}') AS "holdMismatches"
  FROM wallets FULL JOIN recomputed USING ("userId") FULL JOIN open_holds USING ("userId")`;

@Injectable()
export class Reconciliation {
  constructor(private readonly db: Database) {}

  async run(): Promise<ReconciliationReport> {
    const rows = await this.db.transaction(() => withoutTimeout(this.db.manager, RECOMPUTE));
    const totals = rows[0] as Omit<ReconciliationReport, 'balanced'>;
    const balanced =
      totals.moneyIn === totals.moneyOut + totals.moneyOwed + totals.fees &&
      totals.walletMismatches.length + totals.holdMismatches.length === 0;
    return { balanced, ...totals };
  }
}
