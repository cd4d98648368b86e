import type { MigrationInterface, QueryRunner } from 'typeorm';
import { withoutTimeout } from './timeouts';

export abstract class SqlMigration implements MigrationInterface {
  abstract readonly statements: string[];

  async up({ manager }: QueryRunner): Promise<void> {
    for (const statement of this.statements) await withoutTimeout(manager, statement);
  }

  async down(): Promise<void> {
    throw new Error('Migrations only go forward. Restore a backup to go back.');
  }
}
