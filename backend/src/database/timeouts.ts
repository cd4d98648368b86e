import { DAY, MINUTE, SECOND } from '@intercity/domain/durations';
import type { PoolClient, PoolConfig, QueryResultRow } from 'pg';
import type { EntityManager } from 'typeorm';

/** When the network goes silent, calls fail here, and PostgreSQL frees their locks there. */
export const TIMEOUTS: PoolConfig = {
  // The shorter one, so that a call which was given up does not commit later.
  statement_timeout: 25 * SECOND,
  query_timeout: 30 * SECOND,
  idle_in_transaction_session_timeout: MINUTE,
};

/** For a statement whose time grows with all the data. `manager` is a transaction's. */
export async function withoutTimeout<Row extends QueryResultRow>(
  manager: EntityManager,
  text: string,
): Promise<Row[]> {
  const client = (await manager.queryRunner?.connect()) as PoolClient;
  await client.query('SET LOCAL statement_timeout = 0');
  // The driver takes 0 to mean the connection's own timeout.
  const query = { text, query_timeout: DAY };
  return (await client.query<Row>(query)).rows;
}
