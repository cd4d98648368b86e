import { SqlMigration } from '../sql-migration';

export class ActivityIndexes1799281156421 extends SqlMigration {
  readonly statements = [
    `CREATE INDEX "IDX_9e6c6f77fef0901245aa9532e1" ON "bookings"  ("createdAt")`,
    `CREATE INDEX "IDX_d02da7fe6b0c1f14f0ef7320d7" ON "rentals"  ("createdAt")`,
  ];
}
