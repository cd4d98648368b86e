import type { Response } from 'supertest';
import { Audit } from './audit';
import { type Call, type Move, mustSucceed } from './commands/command';
import type { Intent } from './intents';
import type { Person } from './model/person';
import { DAY, instantText } from './model/time';
import type { World } from './model/world';
import type { Product } from './product';
import { count, type Tally } from './tally';

const REMEMBERED = 30;

interface Answered {
  move: Move;
  call: Call;
  key: string;
  at: number;
  answer: Response;
}

const outcomeOf = ({ status, body }: Response): string => `${status} ${body.code ?? ''}`.trim();

function assertSameAnswer(first: Response, again: Response): void {
  if (again.status === first.status && again.body.id === first.body.id) return;
  throw new Error(`One key got two answers: ${first.text}, then ${again.text}`);
}

/** Takes each step in both the model and the product, and audits them after it. */
export class Lockstep {
  private readonly sent: Intent[] = [];
  private readonly answered: Answered[] = [];
  private readonly audit: Audit;

  constructor(
    readonly world: World,
    private readonly product: Product,
    private readonly tally: Tally,
    private readonly log: (line: string) => void,
  ) {
    this.audit = new Audit(world, product);
  }

  get repeatable(): Intent[] {
    return this.sent.slice(-REMEMBERED);
  }

  /** A key lasts a day, and serves only a caller who could still make the call. */
  get retriable(): Answered[] {
    return this.answered
      .slice(-REMEMBERED)
      .filter(({ move, at }) => this.world.now - at < DAY && mustSucceed(move));
  }

  async join(person: Person): Promise<void> {
    this.world.add(person, await this.product.register(person));
    this.beginEvent('a person joined', person.label);
    await this.audit.afterStep();
  }

  async jumpTo(moment: number): Promise<void> {
    this.world.now = moment;
    this.product.setClock(moment);
    this.beginEvent('the clock jumped');
    await this.audit.afterStep({ changesNothing: true });
  }

  async sweep(): Promise<void> {
    this.beginEvent('the sweep ran');
    this.world.sweep();
    await this.product.server.pass();
    await this.audit.afterStep();
  }

  async send(intent: Intent, { isDoubled = false } = {}): Promise<void> {
    const move = intent.plan();
    if (!move) return;
    const { by } = move;
    const succeeds = mustSucceed(move);
    const caller = by === 'operator' ? by : by.label;
    const request = `${intent.command} (${intent.target.label}) ${JSON.stringify(move.body ?? {})}`;
    this.begin(`${caller} ${succeeds ? 'may' : 'may not'} ${request}`);
    this.sent.push(intent);

    const client = this.product.clientOf(by);
    const call = { ...move, ...(await move.prepare?.(client)) };
    const key = `step ${this.tally.steps}`;
    const takesKey = call.method === undefined;
    const [answer, twin] = await Promise.all([
      this.product.send(by, call, key),
      isDoubled && takesKey && this.product.send(by, call, key),
    ]);
    if (!(succeeds ? answer.ok : answer.clientError)) {
      const due = succeeds ? 'succeed' : 'be refused';
      throw new Error(`"${intent.command}" should ${due}, but got ${outcomeOf(answer)}`);
    }
    if (twin) {
      assertSameAnswer(answer, twin);
      this.world.reach('a request was sent twice at once');
    }
    if (succeeds) await move.apply(answer.body, client);
    if (succeeds && takesKey) this.answered.push({ move, call, key, at: this.world.now, answer });
    count(succeeds ? this.tally.succeeded : this.tally.refused, intent.command);
    await this.audit.afterStep({ changesNothing: !succeeds });
  }

  async retry({ move, call, key, answer }: Answered): Promise<void> {
    this.beginEvent('a request was retried under its key', key);
    assertSameAnswer(answer, await this.product.send(move.by, call, key));
    await this.audit.afterStep({ changesNothing: true });
  }

  finish(): Promise<void> {
    return this.audit.atTheEnd();
  }

  private beginEvent(event: string, subject?: string): void {
    this.world.reach(event);
    this.begin(subject ? `${event} (${subject})` : event);
  }

  private begin(step: string): void {
    this.log(`${++this.tally.steps}. ${instantText(this.world.now).slice(0, 16)}Z ${step}`);
  }
}
