import { SqlMigration } from '../sql-migration';

export class PhotoUses1799282769518 extends SqlMigration {
  readonly statements = [
    `ALTER TABLE "files" ADD "usedBy" uuid array NOT NULL DEFAULT '{}'`,
    `CREATE INDEX "IDX_38779faba7c3e23904eab7446a" ON "files"  ("createdAt") WHERE "usedBy" = '{}'`,
  ];
}
