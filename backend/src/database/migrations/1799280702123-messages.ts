import { SqlMigration } from '../sql-migration';

export class Messages1799280702123 extends SqlMigration {
  readonly statements = [
    `CREATE TABLE "messages" ("id" uuid NOT NULL, "dealKind" text NOT NULL, "dealId" uuid NOT NULL, "senderId" uuid NOT NULL, "recipientId" uuid NOT NULL, "clientId" text NOT NULL, "body" text NOT NULL, "sentAt" TIMESTAMP WITH TIME ZONE NOT NULL, "readAt" TIMESTAMP WITH TIME ZONE, CONSTRAINT "PK_18325f38ae6de43878487eff986" PRIMARY KEY ("id"))`,
    `CREATE INDEX "IDX_a36619653bafdc45c627ce26b9" ON "messages"  ("recipientId", "dealId") WHERE "readAt" IS NULL`,
    `CREATE UNIQUE INDEX "IDX_c1c480b2b68895fa40b2b91d23" ON "messages"  ("senderId", "dealId", "clientId")`,
    `CREATE INDEX "IDX_f93622588b1477cb90503cbf71" ON "messages"  ("dealId", "id")`,
    `ALTER TABLE "messages" ADD CONSTRAINT "FK_2db9cf2b3ca111742793f6c37ce" FOREIGN KEY ("senderId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    `ALTER TABLE "messages" ADD CONSTRAINT "FK_f548818d46a1315d4e1d5e62da5" FOREIGN KEY ("recipientId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
  ];
}
