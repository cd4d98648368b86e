import { type PoolClient, Query, type QueryConfig, type QueryResultRow } from 'pg';

/** Looks at a statement's rows, and gives a reason to undo the transaction if there is one. */
export type Objection<Row> = (rows: Row[]) => Error | undefined;

/**
 * One transaction's statements. PostgreSQL runs them in order, so nobody has to wait for a write:
 * it travels with the next read or the commit. The first one to fail decides the outcome.
 */
export class Pipeline {
  private failure?: Error;
  private lastWrite?: Promise<unknown>;
  private lastObjection?: Promise<unknown>;

  constructor(private readonly client: PoolClient) {}

  /** Runs `work` up to the point of committing. Its last writes may still be on their way. */
  async carry<Result>(work: () => Promise<Result>): Promise<Result> {
    try {
      const result = await work();
      await this.lastObjection;
      this.assertSound();
      return result;
    } catch (error) {
      await this.lastWrite;
      throw this.failure ?? error;
    }
  }

  async read<Row extends QueryResultRow>(query: QueryConfig, values: unknown[]): Promise<Row[]> {
    const rows = await this.send<Row>(query, values);
    this.assertSound();
    return rows;
  }

  write(query: QueryConfig, values: unknown[]): void {
    this.lastWrite = this.send(query, values);
  }

  ensure<Row extends QueryResultRow>(
    query: QueryConfig,
    values: unknown[],
    objection: Objection<Row>,
  ): void {
    this.lastWrite = this.lastObjection = this.send(query, values, objection);
  }

  assertSound(): void {
    if (!this.failure) return;
    // Its own stack leads only to the socket.
    Error.captureStackTrace(this.failure);
    throw this.failure;
  }

  private send<Row extends QueryResultRow>(
    query: QueryConfig,
    values: unknown[],
    objection?: Objection<Row>,
  ): Promise<Row[]> {
    this.gatherThisTick();
    return new Promise((resolve) => {
      // A callback, since promises would not report failures in the order of their statements.
      const statement = new Query<Row>(query, values, (error, result) => {
        this.failure ??= error ?? objection?.(result.rows);
        resolve(error ? [] : result.rows);
      });
      this.client.query(statement);
    });
  }

  /** A write to the socket costs more than all else in a statement, so statements share one. */
  private gatherThisTick(): void {
    const { stream } = this.client.connection;
    if (stream.writableCorked) return;
    stream.cork();
    process.nextTick(() => stream.uncork());
  }
}
