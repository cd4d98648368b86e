import { SqlMigration } from '../sql-migration';

export class FlatQueries1799283442238 extends SqlMigration {
  readonly statements = [
    `ALTER TABLE "idempotency_keys" ADD "mentionedIds" uuid array`,
    `ALTER TABLE "trip_parts" ADD "ratingRank" integer NOT NULL DEFAULT '500'`,
    `CREATE INDEX "IDX_a30f9e0f5bb957a656828e75fd" ON "cases"  ("kind", "id") WHERE status = 'open'`,
    `CREATE INDEX "IDX_a15662f3b36f14cf8fafa74df4" ON "idempotency_keys" USING gin ("mentionedIds") WITH (fastupdate = off) WHERE "mentionedIds" IS NOT NULL`,
    `CREATE INDEX "IDX_d56855324cc38db9bde9a4a1f5" ON "trip_parts"  ("fromGovernorateId", "toGovernorateId", "date", "ratingRank", "departAt", "tripId", "fromPlaceId", "toPlaceId")`,
    `CREATE INDEX "IDX_76f395f1481dec5e6e8ff55148" ON "trip_parts"  ("fromPlaceId", "toPlaceId", "date", "ratingRank", "departAt", "tripId")`,
    `CREATE INDEX "top_ups_with_reason" ON "top_ups" ("userId") WHERE reason IS NOT NULL`,
  ];
}
