import { SqlMigration } from '../sql-migration';

export class Extensions1799000000000 extends SqlMigration {
  readonly statements = [
    'CREATE EXTENSION IF NOT EXISTS btree_gist',
    'CREATE EXTENSION IF NOT EXISTS pg_trgm',
  ];
}
