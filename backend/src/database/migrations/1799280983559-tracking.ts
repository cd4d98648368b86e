import { SqlMigration } from '../sql-migration';

export class Tracking1799280983559 extends SqlMigration {
  readonly statements = [
    `CREATE TABLE "ended_tracks" ("id" uuid NOT NULL, "purgeAt" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "PK_077728c4f44254e47cedf70a469" PRIMARY KEY ("id"))`,
    `CREATE INDEX "IDX_2f754f120d12687762edc8e2b1" ON "ended_tracks"  ("purgeAt")`,
    `CREATE TABLE "share_links" ("id" uuid NOT NULL, "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL, "tripId" uuid NOT NULL, "makerId" uuid NOT NULL, "token" text NOT NULL, "revokedAt" TIMESTAMP WITH TIME ZONE, CONSTRAINT "UQ_9bc1c27d683c427cda047f23205" UNIQUE ("token"), CONSTRAINT "PK_70320b79ecd8acab96419fcdd6d" PRIMARY KEY ("id"))`,
    `CREATE UNIQUE INDEX "IDX_0fdff105c760d06efbbbbc10ee" ON "share_links"  ("makerId", "tripId") WHERE "revokedAt" IS NULL`,
    `CREATE TABLE "trip_locations" ("tripId" uuid NOT NULL, "tick" integer NOT NULL, "lat" double precision NOT NULL, "lon" double precision NOT NULL, "recordedAt" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "PK_9b02ac95baa7ec50305b4b55f12" PRIMARY KEY ("tripId", "tick"))`,
    `ALTER TABLE "share_links" ADD CONSTRAINT "FK_41790929a94170fda1fdb58cd41" FOREIGN KEY ("tripId") REFERENCES "trips"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    `ALTER TABLE "share_links" ADD CONSTRAINT "FK_f624028d330d7cfb58c69b7afd7" FOREIGN KEY ("makerId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
  ];
}
