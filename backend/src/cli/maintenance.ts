import { createLog } from '../config/log';
import type { Settings } from '../config/settings';
import { connect } from '../database/connection';
import { Database } from '../database/database';
import { migrate } from '../database/migrate';
import { Reconciliation } from '../wallet/reconciliation';

export async function applyMigrations(settings: Settings): Promise<void> {
  const connection = await connect(settings);
  const applied = await migrate(connection.dataSource).finally(() => connection.close());
  console.log(applied.map((name) => `Applied ${name}`).join('\n') || 'The database is up to date.');
}

export async function reconcile(settings: Settings): Promise<void> {
  const connection = await connect(settings);
  const books = new Reconciliation(new Database(connection, createLog(settings)));
  const report = await books.run().finally(() => connection.close());
  console.log(JSON.stringify(report, null, 2));
  if (!report.balanced) process.exitCode = 1;
}
