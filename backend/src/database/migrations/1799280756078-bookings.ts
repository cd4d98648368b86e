import { SqlMigration } from '../sql-migration';

export class Bookings1799280756078 extends SqlMigration {
  readonly statements = [
    `CREATE TABLE "bookings" ("id" uuid NOT NULL, "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL, "tripId" uuid NOT NULL, "passengerId" uuid NOT NULL, "driverId" uuid NOT NULL, "status" text NOT NULL, "seats" integer NOT NULL, "note" text NOT NULL, "fromIndex" integer NOT NULL, "toIndex" integer NOT NULL, "fromPlaceId" text NOT NULL, "toPlaceId" text NOT NULL, "departAt" TIMESTAMP WITH TIME ZONE NOT NULL, "arriveAt" TIMESTAMP WITH TIME ZONE NOT NULL, "seatPrice" integer NOT NULL, "amount" bigint NOT NULL, "holdId" uuid NOT NULL, "seatCharge" bigint, "answerBy" TIMESTAMP WITH TIME ZONE NOT NULL, "remindAt" TIMESTAMP WITH TIME ZONE, "acceptedAt" TIMESTAMP WITH TIME ZONE, "tripChangedAt" TIMESTAMP WITH TIME ZONE, "ending" text, "declineReason" text, "endedAt" TIMESTAMP WITH TIME ZONE, CONSTRAINT "bookings_seats_on_some_legs" CHECK (seats > 0 AND "fromIndex" < "toIndex"), CONSTRAINT "PK_bee6805982cc1e248e94ce94957" PRIMARY KEY ("id"))`,
    `CREATE INDEX "IDX_6ec03cbeb5ed4a8035eac77ebb" ON "bookings"  ("remindAt") WHERE "remindAt" IS NOT NULL`,
    `CREATE INDEX "IDX_a648d504bbc6c95be490128341" ON "bookings"  ("answerBy") WHERE status = 'pending'`,
    `CREATE INDEX "IDX_c36ffc6e9f2ac344b9ff5e01ea" ON "bookings"  ("driverId") WHERE status = 'pending'`,
    `CREATE INDEX "IDX_e33f0b046a54956d011b3d377e" ON "bookings"  ("tripId")`,
    `CREATE INDEX "IDX_6f517603a25801e3303e4bceb5" ON "bookings"  ("passengerId", "id")`,
    `CREATE UNIQUE INDEX "bookings_one_live" ON "bookings"  ("passengerId", "tripId") WHERE status IN ('pending', 'accepted')`,
    `CREATE TABLE "invitations" ("id" uuid NOT NULL, "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL, "bookingId" uuid NOT NULL, "token" text NOT NULL, "companionId" uuid, "holdId" uuid, CONSTRAINT "UQ_e577dcf9bb6d084373ed3998509" UNIQUE ("token"), CONSTRAINT "invitations_paid_when_taken" CHECK (("companionId" IS NULL) = ("holdId" IS NULL)), CONSTRAINT "PK_5dec98cfdfd562e4ad3648bbb07" PRIMARY KEY ("id"))`,
    `CREATE INDEX "IDX_0e45d4be0dd67f05a5c7bf1399" ON "invitations"  ("bookingId")`,
    `CREATE UNIQUE INDEX "IDX_ad6f99f481ade6788c1e50d8ca" ON "invitations"  ("companionId", "bookingId")`,
    `ALTER TABLE "bookings" ADD CONSTRAINT "FK_e33f0b046a54956d011b3d377ef" FOREIGN KEY ("tripId") REFERENCES "trips"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    `ALTER TABLE "bookings" ADD CONSTRAINT "FK_4ddbabffcf7921575886059d5c0" FOREIGN KEY ("passengerId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    `ALTER TABLE "invitations" ADD CONSTRAINT "FK_0e45d4be0dd67f05a5c7bf1399c" FOREIGN KEY ("bookingId") REFERENCES "bookings"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    `ALTER TABLE "invitations" ADD CONSTRAINT "FK_3936ecf4b5912e8d282ca0587f7" FOREIGN KEY ("companionId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
  ];
}
