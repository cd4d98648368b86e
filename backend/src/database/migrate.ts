import { type DataSource, MigrationExecutor } from 'typeorm';
import { withoutTimeout } from './timeouts';

/** Applies what is pending, all or nothing, and returns the names. Servers take turns. */
export function migrate(dataSource: DataSource): Promise<string[]> {
  return dataSource.transaction(async (manager) => {
    await withoutTimeout(manager, `SELECT pg_advisory_xact_lock(hashtext('migrations'))`);
    const executor = new MigrationExecutor(dataSource, manager.queryRunner);
    return (await executor.executePendingMigrations()).map(({ name }) => name);
  });
}
