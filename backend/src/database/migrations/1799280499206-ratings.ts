import { SqlMigration } from '../sql-migration';

export class Ratings1799280499206 extends SqlMigration {
  readonly statements = [
    `CREATE TABLE "ratings" ("id" uuid NOT NULL, "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL, "fromUserId" uuid NOT NULL, "toUserId" uuid NOT NULL, "dealKind" text NOT NULL, "dealId" uuid NOT NULL, "carId" uuid, "stars" smallint NOT NULL, "comment" text, CONSTRAINT "ratings_one_from_each_side" UNIQUE ("fromUserId", "dealId"), CONSTRAINT "ratings_stars_in_range" CHECK (stars BETWEEN 1 AND 5), CONSTRAINT "PK_0f31425b073219379545ad68ed9" PRIMARY KEY ("id"))`,
    `CREATE INDEX "IDX_6a7f5f223039dc04fae6506a2e" ON "ratings"  ("carId", "id") WHERE "carId" IS NOT NULL`,
    `CREATE INDEX "IDX_05aef0f15824d19b6dca706aa7" ON "ratings"  ("toUserId", "id")`,
    `ALTER TABLE "ratings" ADD CONSTRAINT "FK_fd94d05641b3a6bdabf02aca740" FOREIGN KEY ("fromUserId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    `ALTER TABLE "ratings" ADD CONSTRAINT "FK_f1d8c3473dc910170bd67a76558" FOREIGN KEY ("toUserId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
  ];
}
