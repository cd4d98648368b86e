import { AsyncLocalStorage } from 'node:async_hooks';
import { Refusal } from '@intercity/domain/refusal';
import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import type { Pool, PoolClient, QueryConfig, QueryResultRow } from 'pg';
import type { EntityManager, EntityTarget } from 'typeorm';
import { Log } from '../config/log';
import { Connection, poolOf } from './connection';
import { refusalForBreach } from './constraints';
import { type Objection, Pipeline } from './pipeline';

const DEADLOCK = '40P01';
const MAX_ATTEMPTS = 4;

type Effect = () => unknown;

interface Transaction {
  manager: EntityManager;
  pipeline: Pipeline;
  onCommit: Effect[];
  isOpen: boolean;
}

export interface Identified {
  id: string;
}

/** The one way to the database. Whatever runs inside `transaction` joins it, at any depth. */
@Injectable()
export class Database implements OnApplicationShutdown {
  private readonly transactions = new AsyncLocalStorage<Transaction>();
  private readonly statements = new Map<string, QueryConfig>();

  constructor(
    private readonly connection: Connection,
    private readonly log: Log,
  ) {}

  onApplicationShutdown(): Promise<void> {
    return this.connection.close();
  }

  get manager(): EntityManager {
    return this.current?.manager ?? this.connection.dataSource.manager;
  }

  /** `work` runs again after a deadlock, so anything outside the database goes in `afterCommit`. */
  async transaction<Result>(work: () => Promise<Result>): Promise<Result> {
    if (this.current) return work();
    for (let attempt = 1; ; attempt++) {
      try {
        return await this.runOnce(work);
      } catch (error) {
        const mayRetry = (error as { code?: string }).code === DEADLOCK && attempt < MAX_ATTEMPTS;
        if (!mayRetry) throw refusalForBreach(error) ?? error;
      }
    }
  }

  /** Dropped on rollback; runs at once when there is no transaction. */
  afterCommit(effect: Effect): void {
    if (this.current) this.current.onCommit.push(effect);
    else void this.runEffects([effect]);
  }

  /** Runs a prepared statement. Values go in `values`, so that the set of SQL texts stays small. */
  async rows<Row extends QueryResultRow>(text: string, values: unknown[] = []): Promise<Row[]> {
    if (this.current) return this.current.pipeline.read<Row>(this.prepared(text), values);
    return (await this.pool.query<Row>(this.prepared(text), values)).rows;
  }

  /** In a transaction, this does not wait for the database; a failure ends the transaction. */
  async write(text: string, values: unknown[] = []): Promise<void> {
    if (this.current) this.current.pipeline.write(this.prepared(text), values);
    else await this.rows(text, values);
  }

  /** As `write`, for a statement whose rows matter only as a possible reason to stop. */
  async ensure<Row extends QueryResultRow>(
    text: string,
    values: unknown[],
    objection: Objection<Row>,
  ): Promise<void> {
    if (this.current) return this.current.pipeline.ensure(this.prepared(text), values, objection);
    const reason = objection(await this.rows<Row>(text, values));
    if (reason) throw reason;
  }

  async row<Row extends QueryResultRow>(
    text: string,
    values?: unknown[],
  ): Promise<Row | undefined> {
    return (await this.rows<Row>(text, values))[0];
  }

  async exists(text: string, values?: unknown[]): Promise<boolean> {
    return (await this.rows(text, values)).length > 0;
  }

  /** The first row, or a NOT_FOUND refusal. */
  async one<Row extends QueryResultRow>(text: string, values?: unknown[]): Promise<Row> {
    const row = await this.row<Row>(text, values);
    if (!row) throw new Refusal('NOT_FOUND');
    return row;
  }

  // These do what the entity manager would, as prepared statements.

  get<Row extends Identified>(entity: EntityTarget<Row>, id: string): Promise<Row> {
    return this.one<Row>(`SELECT * FROM ${this.tableOf(entity)} WHERE id = $1`, [id]);
  }

  /** Reads a row and keeps other writers off it until the transaction ends. */
  lock<Row extends Identified>(entity: EntityTarget<Row>, id: string): Promise<Row> {
    const table = this.tableOf(entity);
    return this.one<Row>(`SELECT * FROM ${table} WHERE id = $1 FOR NO KEY UPDATE`, [id]);
  }

  /** Takes turns, until the transaction ends, over something that has no row to lock. */
  async lockName(name: string): Promise<void> {
    await this.rows('SELECT pg_advisory_xact_lock(hashtext($1))', [name]);
  }

  async insert<Row extends object>(entity: EntityTarget<Row>, row: NoInfer<Row>): Promise<Row> {
    const { names, slots, values } = this.columnsOf(entity, row);
    await this.write(`INSERT INTO ${this.tableOf(entity)} (${names}) VALUES (${slots})`, values);
    return row;
  }

  /** Saves the defined `changes`, and applies them to `row`. */
  async update<Row extends Identified>(
    entity: EntityTarget<Row>,
    row: NoInfer<Row> | Identified,
    changes: Partial<NoInfer<Row>>,
  ): Promise<void> {
    const { names, slots, values, given } = this.columnsOf(entity, changes);
    if (values.length === 0) return;
    await this.write(
      `UPDATE ${this.tableOf(entity)} SET (${names}) = ROW(${slots}) WHERE id = $${values.length + 1}`,
      [...values, row.id],
    );
    Object.assign(row, given);
  }

  /** Deletes the rows that have all of these values. */
  async delete<Row extends object>(
    entity: EntityTarget<Row>,
    match: Partial<NoInfer<Row>>,
  ): Promise<void> {
    const { names, slots, values } = this.columnsOf(entity, match);
    // Skipping an undefined value would delete more than was meant.
    if (values.length < Object.keys(match).length)
      throw new TypeError('A value to match is missing');
    await this.write(`DELETE FROM ${this.tableOf(entity)} WHERE (${names}) = (${slots})`, values);
  }

  tableOf(entity: EntityTarget<object>): string {
    return this.connection.dataSource.getMetadata(entity).tableName;
  }

  private prepared(text: string): QueryConfig {
    const statement = this.statements.get(text) ?? { name: `s${this.statements.size}`, text };
    this.statements.set(text, statement);
    return statement;
  }

  private columnsOf(
    entity: EntityTarget<object>,
    row: object,
  ): { names: string; slots: string; values: unknown[]; given: object } {
    const { dataSource } = this.connection;
    const columns = dataSource
      .getMetadata(entity)
      .columns.map((column) => ({
        column,
        value: Reflect.get(row, column.propertyName) as unknown,
      }))
      .filter(({ value }) => value !== undefined);
    return {
      names: columns.map(({ column }) => `"${column.databaseName}"`).join(),
      slots: columns.map((_, index) => `$${index + 1}`).join(),
      values: columns.map(({ column, value }) =>
        dataSource.driver.preparePersistentValue(value, column),
      ),
      given: Object.fromEntries(columns.map(({ column, value }) => [column.propertyName, value])),
    };
  }

  private get current(): Transaction | undefined {
    const transaction = this.transactions.getStore();
    return transaction?.isOpen ? transaction : undefined;
  }

  private get pool(): Pool {
    return poolOf(this.connection.dataSource);
  }

  private async runOnce<Result>(work: () => Promise<Result>): Promise<Result> {
    const onCommit: Effect[] = [];
    const { result, pipeline } = await this.connection.dataSource.transaction(async (manager) => {
      const pipeline = new Pipeline((await manager.queryRunner?.connect()) as PoolClient);
      const transaction: Transaction = { manager, pipeline, onCommit, isOpen: true };
      const working = pipeline.carry(() => this.transactions.run(transaction, work));
      return { result: await working.finally(() => (transaction.isOpen = false)), pipeline };
    });
    // After a failed write, PostgreSQL answers COMMIT by rolling back, with no error.
    pipeline.assertSound();
    await this.runEffects(onCommit);
    return result;
  }

  private async runEffects(effects: Effect[]): Promise<void> {
    for (const effect of effects) {
      try {
        await effect();
      } catch (err) {
        this.log.error({ err }, 'An effect failed after its transaction');
      }
    }
  }
}
