import { SqlMigration } from '../sql-migration';

export class Cars1799280524748 extends SqlMigration {
  readonly statements = [
    `CREATE TABLE "cars" ("id" uuid NOT NULL, "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL, "ownerId" uuid NOT NULL, "model" text NOT NULL, "year" integer NOT NULL, "seats" integer NOT NULL, "transmission" text NOT NULL, "fuelType" text, "features" text array NOT NULL, "description" text, "photoUrls" text array NOT NULL, "plate" text, "cityPlaceId" text NOT NULL, "handoverAddress" text, "dailyRate" integer NOT NULL, "deposit" integer NOT NULL, "pickupTime" text NOT NULL, "returnTime" text NOT NULL, "minDays" integer NOT NULL, "dailyKm" integer, "extraKmRate" integer NOT NULL, "instantBooking" boolean NOT NULL, "verifiedOnly" boolean NOT NULL, "active" boolean NOT NULL, "ratingAvg" double precision NOT NULL DEFAULT '0', "ratingCount" integer NOT NULL DEFAULT '0', "removedAt" TIMESTAMP WITH TIME ZONE, CONSTRAINT "PK_fc218aa84e79b477d55322271b6" PRIMARY KEY ("id"))`,
    `CREATE INDEX "IDX_79e228b7d5b00ca0fde08cf952" ON "cars"  ("ratingAvg", "id") WHERE active`,
    `CREATE INDEX "IDX_82c2a0fe27a0e7d34c22e6c665" ON "cars"  ("dailyRate", "id") WHERE active`,
    `CREATE INDEX "IDX_514ed1a3554ec103f89d249447" ON "cars"  ("cityPlaceId", "ratingAvg", "id") WHERE active`,
    `CREATE INDEX "IDX_364d592d2f40e17efc3ee543c7" ON "cars"  ("cityPlaceId", "dailyRate", "id") WHERE active`,
    `CREATE INDEX "IDX_b6356bd150b966e208aedede2a" ON "cars"  ("ownerId", "id")`,
    `CREATE TABLE "blocked_dates" ("carId" uuid NOT NULL, "date" date NOT NULL, CONSTRAINT "PK_2ca08e0fc634d69a5abda71c001" PRIMARY KEY ("carId", "date"))`,
    `CREATE TABLE "car_reservations" ("id" uuid NOT NULL, "carId" uuid NOT NULL, "startDate" date NOT NULL, "endDate" date NOT NULL, "state" text NOT NULL, CONSTRAINT "one_renter_for_each_day" EXCLUDE USING gist ("carId" WITH =, daterange("startDate", "endDate", '[]') WITH &&) WHERE (state = 'rented'), CONSTRAINT "PK_4112d82c527b5ce7bd8dda72290" PRIMARY KEY ("id"))`,
    `CREATE INDEX "IDX_609d3050849e29a93b48f92cda" ON "car_reservations"  ("carId", "endDate")`,
    `ALTER TABLE "cars" ADD CONSTRAINT "FK_f011a88b8b052ffd0db75c1ad44" FOREIGN KEY ("ownerId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    `ALTER TABLE "cars" ADD CONSTRAINT "FK_788a9cbd47049e093e913c6dfe0" FOREIGN KEY ("cityPlaceId") REFERENCES "places"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    `ALTER TABLE "blocked_dates" ADD CONSTRAINT "FK_cf2447de64510176bb8ef689fc8" FOREIGN KEY ("carId") REFERENCES "cars"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    `ALTER TABLE "car_reservations" ADD CONSTRAINT "FK_e478f7a77f50954a0a51f2082fd" FOREIGN KEY ("carId") REFERENCES "cars"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
  ];
}
