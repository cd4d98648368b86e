import { SqlMigration } from '../sql-migration';

export class RentalComplaints1799281609766 extends SqlMigration {
  readonly statements = [`ALTER TABLE "rentals" ADD "complaints" jsonb NOT NULL DEFAULT '[]'`];
}
