import { SqlMigration } from '../sql-migration';

export class SuspendedNumbers1799282985909 extends SqlMigration {
  readonly statements = [
    `CREATE TABLE "suspended_numbers" ("phoneHash" text NOT NULL, CONSTRAINT "PK_b28cdf12b4152fdcbe4e6e328db" PRIMARY KEY ("phoneHash"))`,
  ];
}
