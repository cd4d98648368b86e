import { SqlMigration } from '../sql-migration';

export class PayoutReservations1799283513298 extends SqlMigration {
  readonly statements = [
    `ALTER TABLE "withdrawals" ADD "reservedBy" uuid`,
    `ALTER TABLE "withdrawals" ADD "reservedUntil" TIMESTAMP WITH TIME ZONE`,
    `ALTER TABLE "withdrawals" ADD CONSTRAINT "FK_532c1e03cfd882396b98defd8d2" FOREIGN KEY ("reservedBy") REFERENCES "operators"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
  ];
}
