import type { Piastres } from '@intercity/domain/money';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock';
import { newId } from '../database/columns';
import { Database } from '../database/database';
import { anyIdOf } from '../database/plans';
import type { Hold } from './hold.entity';
import type { AccountKind } from './ledger-entry.entity';
import type { Cause } from './movement';
import type { Transaction } from './transaction.entity';

type Account = readonly [kind: AccountKind, userId?: string];

export const spendableOf = (userId: string): Account => ['spendable', userId];
export const heldOf = (userId: string): Account => ['held', userId];
export const TOP_UPS: Account = ['top_up'];
export const PAYOUTS: Account = ['payout'];
export const FEES: Account = ['fee'];

interface Transfer {
  from: Account;
  to: Account;
  amount: Piastres;
}

type Line = Pick<Transaction, 'userId' | 'type' | 'amount'> &
  Partial<Pick<Transaction, 'status' | 'reportableUntil'>>;

// One statement, so that entries, statement lines, holds and wallet totals cannot disagree.
const POST = `
  WITH entries AS (
    INSERT INTO ledger_entries
    SELECT * FROM json_populate_recordset(NULL::ledger_entries, $1)
  ), lines AS (
    INSERT INTO transactions SELECT * FROM json_populate_recordset(NULL::transactions, $2)
  ), new_holds AS (
    INSERT INTO holds SELECT * FROM json_populate_recordset(NULL::holds, $6)
  )
  UPDATE wallets SET
    balance = balance + ($4::bigint[])[array_position($3::uuid[], "userId")],
    held = held + ($5::bigint[])[array_position($3::uuid[], "userId")]
  WHERE "userId" = ${anyIdOf('$3')}`;

function changeIn([kind, userId]: Account, transfers: Transfer[]): number {
  const isIt = (account: Account): number => Number(account[0] === kind && account[1] === userId);
  return transfers.reduce((sum, { from, to, amount }) => sum + (isIt(to) - isIt(from)) * amount, 0);
}

/** The only writer of money. Features reach it through `Holds` and `WalletService`. */
@Injectable()
export class Ledger {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** Zero amounts are left out. */
  async post(
    { purpose, refKind, refId }: Cause,
    transfers: Transfer[],
    lines: Line[],
    newHolds: Pick<Hold, 'id' | 'payerId' | 'amount'>[] = [],
  ): Promise<void> {
    const createdAt = this.clock.now();
    const toJson = (rows: { amount: Piastres }[]): string =>
      JSON.stringify(
        rows
          .filter(({ amount }) => amount !== 0)
          .map((row) => ({ id: newId(), createdAt, purpose, refKind, refId, ...row })),
      );
    const entries = transfers.map(
      ({ from: [fromAccount, fromUserId], to: [toAccount, toUserId], amount }) => ({
        fromAccount,
        fromUserId,
        toAccount,
        toUserId,
        amount,
      }),
    );
    const userIds = [...new Set(transfers.flatMap(({ from, to }) => [from[1], to[1]]))].filter(
      (userId) => userId !== undefined,
    );

    if (userIds.length > 1) await this.lock(userIds);
    await this.db.write(POST, [
      toJson(entries),
      toJson(lines.map((line) => ({ status: 'done', ...line }))),
      userIds,
      userIds.map((userId) => changeIn(spendableOf(userId), transfers)),
      userIds.map((userId) => changeIn(heldOf(userId), transfers)),
      toJson(newHolds),
    ]);
  }

  /** In id order, so that two payments between the same people never deadlock. */
  lock(userIds: readonly string[]): Promise<void> {
    return this.db.write(
      `SELECT FROM wallets WHERE "userId" = ${anyIdOf('$1')} ORDER BY "userId" FOR NO KEY UPDATE`,
      [userIds],
    );
  }
}
