import { SqlMigration } from '../sql-migration';

export class OperatorIndexes1799280797999 extends SqlMigration {
  readonly statements = [
    `CREATE INDEX "IDX_32c5c042d6f5f413458cbe321d" ON "audit_entries"  ("subjectId") WHERE details ? 'reason'`,
    `CREATE INDEX "IDX_edd48ef833c8d908b64f439654" ON "audit_entries"  ("operatorId", "id")`,
    `CREATE INDEX "IDX_1ae390ca9794f8a4379ff14215" ON "ledger_entries"  ("createdAt") WHERE "toAccount" = 'fee' OR "fromAccount" = 'fee'`,
    `CREATE INDEX "IDX_4cb17a0534b3c7dbe5ff3b9511" ON "transactions"  ("refId") WHERE type = 'payment' OR purpose = 'operator_refund'`,
  ];
}
