import { ok } from '../support/client';
import { BROKEN_INVARIANTS } from './invariants';
import type { World } from './model/world';
import type { Product } from './product';

/** Every record, in the form of the model's `facts()`. */
const STORED_FACTS = `
  SELECT id::text, json_build_array(balance, held, "suspendedAt" NOTNULL, "deletedAt" NOTNULL)
    FROM users JOIN wallets ON "userId" = id
  UNION ALL SELECT id::text, json_build_array(status) FROM documents
  UNION ALL SELECT id::text, json_build_array(status, amount) FROM top_ups
  UNION ALL SELECT id::text, json_build_array(status, amount) FROM withdrawals
  UNION ALL SELECT id::text, json_build_array(seats) FROM vehicles
  UNION ALL SELECT id::text, CASE WHEN "endedAt" NOTNULL THEN json_build_array(status)
    ELSE json_build_array(status, "legSeatsLeft", extract(epoch FROM "arriveAt") * 1000) END
    FROM trips
  UNION ALL SELECT id::text, json_build_array(status, seats, amount) FROM bookings
  UNION ALL SELECT id::text, json_build_array(active, "dailyRate") FROM cars
  UNION ALL SELECT id::text, json_build_array(status, "startDate" - date 'epoch',
    "endDate" - date 'epoch', amount, extension NOTNULL, "claimBy" NOTNULL, disputes <> '{}')
    FROM rentals
  UNION ALL SELECT id::text, json_build_array(status) FROM service_requests
  UNION ALL SELECT id::text, json_build_array(status, price) FROM offers
  UNION ALL SELECT id::text, json_build_array(status = 'open') FROM cases WHERE kind = 'report'
  UNION ALL SELECT 'strike for ' || (subject->>'id'), json_build_array(stranded, "waivedAt" NOTNULL)
    FROM strikes`;

const SNAPSHOT = `
  SELECT ARRAY(${BROKEN_INVARIANTS}) AS broken,
    (SELECT json_agg(stored) FROM (${STORED_FACTS}) AS stored (id, facts)) AS records,
    (SELECT count(*) FROM ledger_entries) + (SELECT count(*) FROM transactions)
      + (SELECT count(*) FROM notifications) AS lines`;

const STILL_HELD = 'SELECT FROM holds WHERE "endedAt" IS NULL';
const OPERATOR_QUEUES = ['/admin/cases', '/admin/withdrawals', '/admin/top-ups'];

interface Snapshot {
  broken: string[];
  records: { id: string; facts: unknown[] }[] | null;
  lines: number;
}

function difference(label: string, expected: unknown, found: unknown): string[] {
  const [model, product] = [JSON.stringify(expected), JSON.stringify(found)];
  return model === product ? [] : [`${label} should be ${model}, but is ${product}`];
}

function raise(problems: string[]): void {
  if (problems.length > 0) throw new Error(problems.join('\n'));
}

/** Holds the product's database against the invariants and against the model. */
export class Audit {
  private lines = 0;

  constructor(
    private readonly world: World,
    private readonly product: Product,
  ) {}

  /** A step that `changesNothing` may not write a ledger line or a notification either. */
  async afterStep({ changesNothing = false } = {}): Promise<void> {
    const { server } = this.product;
    const [{ broken, records, lines }, { balanced, moneyIn, moneyOut, fees }] = await Promise.all([
      server.db.one<Snapshot>(SNAPSHOT),
      server.books(),
    ]);
    raise([
      ...broken,
      ...(balanced ? [] : ['the books do not balance']),
      ...difference('The books', this.world.books, { moneyIn, moneyOut, fees }),
      ...this.differencesFrom(records ?? []),
      ...(changesNothing ? difference('The count of lines and notices', this.lines, lines) : []),
    ]);
    this.lines = lines;
  }

  async atTheEnd(): Promise<void> {
    const holds = await this.product.server.db.rows(STILL_HELD);
    raise(difference('The count of open holds', 0, holds.length));
    for (const queue of OPERATOR_QUEUES) {
      const { items } = await ok(this.product.clientOf('operator').get(queue));
      raise(difference(queue, [], items));
    }
  }

  private differencesFrom(records: NonNullable<Snapshot['records']>): string[] {
    const stored = new Map(records.map(({ id, facts }) => [id, facts]));
    const expected = this.world.records
      .map((record) => ({ record, facts: record.facts() }))
      .filter(({ facts }) => facts.length > 0);
    return [
      ...expected.flatMap(({ record, facts }) =>
        difference(record.label, facts, stored.get(record.id)),
      ),
      ...difference('The count of records', expected.length, records.length),
    ];
  }
}
