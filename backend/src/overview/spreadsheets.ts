import { PIASTRES_PER_POUND } from '@intercity/domain/money';

export interface Spreadsheet {
  name: string;
  /** Selects from `record`. */
  select: string;
  /** Only these are written. */
  columns: string[];
}

const RECORD = `record.*, amount / ${PIASTRES_PER_POUND}.0 AS "amountEgp"`;

export const LEDGER_SPREADSHEET: Spreadsheet = {
  name: 'ledger',
  select: `
    SELECT ${RECORD},
      (SELECT name FROM users WHERE users.id = "fromUserId") AS "fromName",
      (SELECT name FROM users WHERE users.id = "toUserId") AS "toName"
    FROM ledger_entries record`,
  columns: [
    'id',
    'createdAt',
    'purpose',
    'amountEgp',
    'fromAccount',
    'fromUserId',
    'fromName',
    'toAccount',
    'toUserId',
    'toName',
    'refKind',
    'refId',
  ],
};

export const WITHDRAWALS_SPREADSHEET: Spreadsheet = {
  name: 'withdrawals',
  select: `SELECT ${RECORD}, name FROM withdrawals record JOIN users ON users.id = "userId"`,
  columns: [
    'id',
    'createdAt',
    'userId',
    'name',
    'amountEgp',
    'method',
    'accountDetails',
    'status',
    'payableAt',
    'decidedAt',
    'reference',
    'reason',
  ],
};
