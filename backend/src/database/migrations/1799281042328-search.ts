import { SqlMigration } from '../sql-migration';

export class Search1799281042328 extends SqlMigration {
  readonly statements = [
    `CREATE TABLE "ride_alerts" ("id" uuid NOT NULL, "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL, "userId" uuid NOT NULL, "originPlaceId" text NOT NULL, "destPlaceId" text NOT NULL, "date" date NOT NULL, "seats" integer NOT NULL, "expiresAt" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "PK_ab51a92e49a14ff25b525fb329a" PRIMARY KEY ("id"))`,
    `CREATE INDEX "IDX_e7e4ce4c6a3ce580d10d02a1f0" ON "ride_alerts"  ("expiresAt")`,
    `CREATE INDEX "IDX_c555df321eea2775ec2d597241" ON "ride_alerts"  ("userId")`,
    `CREATE UNIQUE INDEX "IDX_cfb0ea57a7925d03163f7d79f1" ON "ride_alerts"  ("date", "originPlaceId", "destPlaceId", "userId")`,
    `ALTER TABLE "trip_parts" ADD "fromGovernorateId" text NOT NULL`,
    `ALTER TABLE "trip_parts" ADD "toGovernorateId" text NOT NULL`,
    `ALTER TABLE "trip_parts" ADD "date" date NOT NULL`,
    `CREATE INDEX "IDX_1afc0dfeb63d6a0ce676fad76b" ON "trip_parts"  ("fromGovernorateId", "toGovernorateId", "date", "price", "departAt", "tripId", "fromPlaceId", "toPlaceId")`,
    `CREATE INDEX "IDX_164fa3a4452a36011407a2355f" ON "trip_parts"  ("fromGovernorateId", "toGovernorateId", "departAt", "tripId", "fromPlaceId", "toPlaceId")`,
    `CREATE INDEX "IDX_ce6a0180568e5a4ff571d024f2" ON "trip_parts"  ("fromPlaceId", "toPlaceId", "date", "price", "departAt", "tripId")`,
    `ALTER TABLE "ride_alerts" ADD CONSTRAINT "FK_c555df321eea2775ec2d5972415" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    `ALTER TABLE "ride_alerts" ADD CONSTRAINT "FK_9b9b14812245fff7a8dfc303ec6" FOREIGN KEY ("originPlaceId") REFERENCES "places"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    `ALTER TABLE "ride_alerts" ADD CONSTRAINT "FK_6c60c60d70e6a0523bf7660ffed" FOREIGN KEY ("destPlaceId") REFERENCES "places"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
  ];
}
