import { SqlMigration } from '../sql-migration';

export class PriceGuide1799280732070 extends SqlMigration {
  readonly statements = [
    `CREATE TABLE "price_guide_revisions" ("id" uuid NOT NULL, "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL, "fuelPerLitre" bigint NOT NULL, "litresPer100Km" double precision NOT NULL, "wearPerKm" bigint NOT NULL, CONSTRAINT "PK_9e0d9c5dc11d8ea56c40a4b4117" PRIMARY KEY ("id"))`,
    `CREATE INDEX "IDX_90a3d419e6469cca8804f63808" ON "trips"  ("driverId", "id")`,
  ];
}
