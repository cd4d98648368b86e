import { SqlMigration } from '../sql-migration';

export class Cases1799280506864 extends SqlMigration {
  readonly statements = [
    `CREATE TABLE "cases" ("id" uuid NOT NULL, "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL, "kind" text NOT NULL, "reason" text NOT NULL, "status" text NOT NULL, "subjectKind" text NOT NULL, "subjectId" uuid NOT NULL, "tripId" uuid, "reporterId" uuid, "againstId" uuid, "note" text NOT NULL, "position" jsonb, "resolution" text, "resolvedAt" TIMESTAMP WITH TIME ZONE, "resolvedById" uuid, CONSTRAINT "PK_264acb3048c240fb89aa34626db" PRIMARY KEY ("id"))`,
    `CREATE UNIQUE INDEX "IDX_0cf1842dd388f9e0ed06fccbb5" ON "cases"  ("subjectId", "kind", "reporterId") WHERE status = 'open' AND kind <> 'dispute'`,
    `CREATE UNIQUE INDEX "IDX_03ca24a063791e58245df79ab9" ON "cases"  ("subjectId", "reason") WHERE status = 'open' AND kind = 'dispute'`,
    `CREATE INDEX "IDX_b959548d706240a4d9c2ba3634" ON "cases"  ("tripId") WHERE status = 'open'`,
    `CREATE INDEX "IDX_362fa2b46aaac49f50c0ebd82e" ON "cases"  ("againstId", "id")`,
    `CREATE INDEX "IDX_9a4c4425bd760e9664ec5c7475" ON "cases"  ("reporterId")`,
    `CREATE INDEX "IDX_34d0fcb29322016232d77ed6a1" ON "cases"  ("subjectId")`,
    `CREATE INDEX "IDX_bcd09f0c4a2bf25f7ff4e5c483" ON "cases"  ("status", "id")`,
    `ALTER TABLE "cases" ADD CONSTRAINT "FK_9a4c4425bd760e9664ec5c74755" FOREIGN KEY ("reporterId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    `ALTER TABLE "cases" ADD CONSTRAINT "FK_781fa6f033a3b29e1243d3ec0df" FOREIGN KEY ("againstId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    `ALTER TABLE "cases" ADD CONSTRAINT "FK_3eee3cf58394cba157e8ba48259" FOREIGN KEY ("resolvedById") REFERENCES "operators"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
  ];
}
