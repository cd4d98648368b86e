import { SqlMigration } from '../sql-migration';

export class SecondErasure1799281679627 extends SqlMigration {
  readonly statements = [
    `CREATE TABLE "second_erasures" ("id" uuid NOT NULL, "dueAt" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "PK_8169170a212b8880136144f5e71" PRIMARY KEY ("id"))`,
    `CREATE INDEX "IDX_f38e78501992110d207575915d" ON "second_erasures"  ("dueAt")`,
  ];
}
