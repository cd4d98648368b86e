import { SqlMigration } from '../sql-migration';

export class Trips1799280542790 extends SqlMigration {
  readonly statements = [
    `CREATE TABLE "strikes" ("id" uuid NOT NULL, "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL, "userId" uuid NOT NULL, "subject" jsonb NOT NULL, "stranded" boolean NOT NULL, "waivedAt" TIMESTAMP WITH TIME ZONE, CONSTRAINT "PK_99327114d7cadcfd184ea78095a" PRIMARY KEY ("id"))`,
    `CREATE INDEX "IDX_bbbd9b9222c72244967e927952" ON "strikes"  ("userId", "id")`,
    `CREATE TABLE "trips" ("id" uuid NOT NULL, "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL, "driverId" uuid NOT NULL, "status" text NOT NULL, "seriesId" uuid, "vehicleId" uuid NOT NULL, "car" jsonb NOT NULL, "originPlaceId" text NOT NULL, "destPlaceId" text NOT NULL, "stops" jsonb NOT NULL, "departAt" TIMESTAMP WITH TIME ZONE NOT NULL, "arriveAt" TIMESTAMP WITH TIME ZONE NOT NULL, "seatsTotal" integer NOT NULL, "legSeatsLeft" integer array NOT NULL, "pricePerSeat" integer NOT NULL, "legPrices" integer array NOT NULL, "sharedCost" integer, "tolls" integer NOT NULL, "estimatedCost" integer NOT NULL, "autoAccept" boolean NOT NULL, "notes" text NOT NULL, "luggage" text NOT NULL, "smoking" boolean NOT NULL, "pets" boolean NOT NULL, "airConditioning" boolean NOT NULL, "twoInBack" boolean NOT NULL, "verifiedOnly" boolean NOT NULL, "womenOnly" boolean NOT NULL, "remindAt" TIMESTAMP WITH TIME ZONE, "closesAt" TIMESTAMP WITH TIME ZONE NOT NULL, "startedAt" TIMESTAMP WITH TIME ZONE, "endedAt" TIMESTAMP WITH TIME ZONE, CONSTRAINT "trips_seats_in_range" CHECK (0 <= ALL("legSeatsLeft") AND "seatsTotal" >= ALL("legSeatsLeft")), CONSTRAINT "PK_f71c231dee9c05a9522f9e840f5" PRIMARY KEY ("id"))`,
    `CREATE INDEX "IDX_33a5ba4d8dae91f141afc82cfd" ON "trips"  ("remindAt") WHERE "remindAt" IS NOT NULL`,
    `CREATE INDEX "IDX_8cce748010da1128fa1ce60622" ON "trips"  ("closesAt") WHERE "endedAt" IS NULL`,
    `CREATE INDEX "IDX_57e15f9fd6e1427fe6561db27b" ON "trips"  ("driverId", "endedAt", "id") WHERE "endedAt" IS NOT NULL`,
    `CREATE INDEX "IDX_30ea2de3d67f6fc363e519a9f6" ON "trips"  ("driverId", "departAt", "id") WHERE "endedAt" IS NULL`,
    `CREATE TABLE "trip_parts" ("tripId" uuid NOT NULL, "fromIndex" integer NOT NULL, "toIndex" integer NOT NULL, "fromPlaceId" text NOT NULL, "toPlaceId" text NOT NULL, "departAt" TIMESTAMP WITH TIME ZONE NOT NULL, "arriveAt" TIMESTAMP WITH TIME ZONE NOT NULL, "price" integer NOT NULL, CONSTRAINT "PK_8f743aeee757512fa11d11da0f2" PRIMARY KEY ("tripId", "fromIndex", "toIndex"))`,
    `CREATE INDEX "IDX_69a3b27d564f688198dc5ee526" ON "trip_parts"  ("fromPlaceId", "toPlaceId", "departAt", "tripId")`,
    `CREATE TABLE "vehicles" ("id" uuid NOT NULL, "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL, "ownerId" uuid NOT NULL, "make" text NOT NULL, "model" text NOT NULL, "year" integer NOT NULL, "color" text NOT NULL, "plate" text NOT NULL, "seats" integer NOT NULL, CONSTRAINT "PK_18d8646b59304dce4af3a9e35b6" PRIMARY KEY ("id"))`,
    `CREATE INDEX "IDX_32cb7c077380a65c9f24955720" ON "vehicles"  ("ownerId", "id")`,
    `ALTER TABLE "strikes" ADD CONSTRAINT "FK_f6daafe81fb37334533263b0a4b" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    `ALTER TABLE "trips" ADD CONSTRAINT "FK_fc5a8911f85074a660a4304baa1" FOREIGN KEY ("driverId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    `ALTER TABLE "trips" ADD CONSTRAINT "FK_12227dbae682655c03d4b440f18" FOREIGN KEY ("originPlaceId") REFERENCES "places"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    `ALTER TABLE "trips" ADD CONSTRAINT "FK_4ca17ef51b9c9b17d45f451ff09" FOREIGN KEY ("destPlaceId") REFERENCES "places"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    `ALTER TABLE "trip_parts" ADD CONSTRAINT "FK_01cb7a45b7a4d5c271c33539bbe" FOREIGN KEY ("tripId") REFERENCES "trips"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    `ALTER TABLE "vehicles" ADD CONSTRAINT "FK_c0a0d32b2ae04801d6e5b9e5c80" FOREIGN KEY ("ownerId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
  ];
}
