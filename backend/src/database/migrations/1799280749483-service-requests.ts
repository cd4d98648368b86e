import { SqlMigration } from '../sql-migration';

export class ServiceRequests1799280749483 extends SqlMigration {
  readonly statements = [
    `CREATE TABLE "service_requests" ("id" uuid NOT NULL, "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL, "requesterId" uuid NOT NULL, "originPlaceId" text NOT NULL, "destPlaceId" text NOT NULL, "date" date NOT NULL, "description" text NOT NULL, "budget" integer NOT NULL, "status" text NOT NULL, "driverId" uuid, "price" integer, "holdId" uuid, "deliveredAt" TIMESTAMP WITH TIME ZONE, "dueAt" TIMESTAMP WITH TIME ZONE, "endedAt" TIMESTAMP WITH TIME ZONE, "refund" bigint, CONSTRAINT "PK_ee60bcd826b7e130bfbd97daf66" PRIMARY KEY ("id"))`,
    `CREATE INDEX "IDX_68005d772ce0742302a74561c8" ON "service_requests"  ("dueAt") WHERE "dueAt" IS NOT NULL`,
    `CREATE INDEX "IDX_a0babf8d7c28a10b3d8342ab83" ON "service_requests"  ("date", "id") WHERE status = 'open'`,
    `CREATE INDEX "IDX_481fc60b788a032c230a516d44" ON "service_requests"  ("driverId") WHERE status = 'accepted'`,
    `CREATE INDEX "IDX_23825b71e39eedbbf43a5e71e4" ON "service_requests"  ("requesterId", "id")`,
    `CREATE TABLE "offers" ("id" uuid NOT NULL, "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL, "requestId" uuid NOT NULL, "driverId" uuid NOT NULL, "price" integer NOT NULL, "message" text NOT NULL, "status" text NOT NULL, CONSTRAINT "PK_4c88e956195bba85977da21b8f4" PRIMARY KEY ("id"))`,
    `CREATE UNIQUE INDEX "offers_one_live_from_each_driver" ON "offers"  ("driverId", "requestId") WHERE status = 'sent'`,
    `CREATE INDEX "IDX_aa1dd8ed7e815a2e76c5979be7" ON "offers"  ("driverId", "id")`,
    `CREATE INDEX "IDX_e47745723c6f8f7a953912fb1e" ON "offers"  ("requestId", "id")`,
    `ALTER TABLE "service_requests" ADD CONSTRAINT "FK_2e2827d970e3b50b322cee2ab3f" FOREIGN KEY ("requesterId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    `ALTER TABLE "service_requests" ADD CONSTRAINT "FK_fe94d111699c9e6b41c13105a5d" FOREIGN KEY ("driverId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    `ALTER TABLE "offers" ADD CONSTRAINT "FK_fb79c9671239d9dae540eaa5131" FOREIGN KEY ("requestId") REFERENCES "service_requests"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    `ALTER TABLE "offers" ADD CONSTRAINT "FK_ac3b87ac27e7a7c3c8623d4fd88" FOREIGN KEY ("driverId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
  ];
}
