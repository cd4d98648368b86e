import { SqlMigration } from '../sql-migration';

export class Rentals1799280808848 extends SqlMigration {
  readonly statements = [
    `CREATE TABLE "rentals" ("id" uuid NOT NULL, "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL, "carId" uuid NOT NULL, "ownerId" uuid NOT NULL, "renterId" uuid NOT NULL, "car" jsonb NOT NULL, "terms" jsonb NOT NULL, "status" text NOT NULL, "ending" text, "startDate" date NOT NULL, "endDate" date NOT NULL, "days" integer NOT NULL, "pickupAt" TIMESTAMP WITH TIME ZONE NOT NULL, "returnAt" TIMESTAMP WITH TIME ZONE NOT NULL, "amount" bigint NOT NULL, "paid" bigint NOT NULL, "earning" bigint NOT NULL, "rentHoldIds" uuid array NOT NULL, "depositHoldId" uuid, "extension" jsonb, "handover" jsonb, "return" jsonb, "licenceSeen" boolean NOT NULL, "claim" jsonb, "disputes" text array NOT NULL, "resolution" text, "answerBy" TIMESTAMP WITH TIME ZONE NOT NULL, "confirmedAt" TIMESTAMP WITH TIME ZONE, "endedAt" TIMESTAMP WITH TIME ZONE, "claimBy" TIMESTAMP WITH TIME ZONE, "alertsSent" text array NOT NULL, "dueAt" TIMESTAMP WITH TIME ZONE, CONSTRAINT "open_rental_has_deadline_or_operator" CHECK (NOT (status IN ('requested', 'confirmed', 'active') OR "claimBy" IS NOT NULL) OR "dueAt" IS NOT NULL OR disputes <> '{}'), CONSTRAINT "rentals_never_overlap" EXCLUDE USING gist ("carId" WITH =, daterange("startDate", "endDate", '[]') WITH &&) WHERE (status IN ('confirmed', 'active')), CONSTRAINT "PK_2b10d04c95a8bfe85b506ba52ba" PRIMARY KEY ("id"))`,
    `CREATE INDEX "IDX_e0bdf0843c6debde9ecfa44389" ON "rentals"  ("dueAt") WHERE "dueAt" IS NOT NULL`,
    `CREATE INDEX "IDX_bada6a06e649a5e68fa697da74" ON "rentals"  ("carId", "status")`,
    `CREATE INDEX "IDX_faed96fb17a2b342e3141c49e2" ON "rentals"  ("ownerId") WHERE (status IN ('requested', 'confirmed', 'active') OR "claimBy" IS NOT NULL)`,
    `CREATE INDEX "IDX_7a37bee408b3093f28eabd0272" ON "rentals"  ("renterId") WHERE (status IN ('requested', 'confirmed', 'active') OR "claimBy" IS NOT NULL)`,
    `CREATE INDEX "IDX_52dd3720231ee3ac7ec1d88e50" ON "rentals"  ("ownerId", "id")`,
    `CREATE INDEX "IDX_0bdae17731e7c6323e4d32c8b3" ON "rentals"  ("renterId", "id")`,
    `ALTER TABLE "rentals" ADD CONSTRAINT "FK_7e07037bddbd4c16a105cbd904f" FOREIGN KEY ("carId") REFERENCES "cars"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    `ALTER TABLE "rentals" ADD CONSTRAINT "FK_24b917263c58115e2916a55c7d8" FOREIGN KEY ("ownerId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    `ALTER TABLE "rentals" ADD CONSTRAINT "FK_47d29c3034515e528090ef90db6" FOREIGN KEY ("renterId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
  ];
}
