import { pounds, toPiastres } from '@intercity/domain/money';
import type { Gender } from '@intercity/domain/people';
import type { INestApplication } from '@nestjs/common';
import { createApplication } from '../../src/application';
import { Sessions } from '../../src/auth/sessions';
import { SmsSender } from '../../src/auth/sms-sender';
import { readSettings } from '../../src/config/read-settings';
import { newId } from '../../src/database/columns';
import { Database } from '../../src/database/database';
import { Deadlines } from '../../src/deadlines/deadlines';
import { OperatorsService } from '../../src/operators/operators.service';
import { User } from '../../src/users/user.entity';
import { UsersService } from '../../src/users/users.service';
import { Reconciliation } from '../../src/wallet/reconciliation';
import { WalletService } from '../../src/wallet/wallet.service';
import { Client, closeSockets, ok } from './client';
import { copyOfTemplate, serverUrl } from './databases';
import { TestClock } from './test-clock';

export const OPERATOR = { email: 'operator@example.com', password: 'a long test password' };

/** For races: the embedded database has one connection, which would hide a missing lock. */
export function describeOnPostgres(name: string, tests: () => void) {
  (serverUrl ? describe : describe.skip)(name, tests);
}

interface Traits {
  name?: string;
  /** How far verification has gone. */
  verified?: 'identity' | 'licence' | 'driver';
  gender?: Gender;
  /** The opening balance, in whole EGP. */
  pounds?: number;
}

export class Person extends Client {
  constructor(
    url: string,
    token: string,
    readonly id: string,
    readonly phone: string,
  ) {
    super(url, token);
  }

  async wallet() {
    const { balance, held } = await ok(this.get('/wallet'));
    return { balance, held };
  }

  /** The types of this person's notifications, oldest first. */
  async notices(): Promise<string[]> {
    const { items } = await ok(this.get('/notifications', { limit: 100 }));
    return items.map(({ type }: { type: string }) => type).reverse();
  }
}

export class TestServer {
  readonly clock = new TestClock();
  /** The last sign-in code sent to each phone. */
  readonly codes = new Map<string, string>();
  app!: INestApplication;
  url!: string;
  private database!: Awaited<ReturnType<typeof copyOfTemplate>>;
  private people = 0;

  get db() {
    return this.app.get(Database);
  }

  get anonymous() {
    return new Client(this.url);
  }

  async start(env: NodeJS.ProcessEnv = {}, makeDatabase = copyOfTemplate) {
    this.database = await makeDatabase();
    const settings = readSettings({
      SAMPLE_DATA: 'false',
      TOP_UP_GATEWAY: 'local',
      LOG_LEVEL: 'error',
      OPERATOR_EMAIL: OPERATOR.email,
      OPERATOR_PASSWORD: OPERATOR.password,
      ...this.database.env,
      ...env,
    });
    this.app = await createApplication(settings, this.clock);
    if (!settings.kannelUrl) {
      this.app.get(SmsSender).sendSignInCode = async (phone, code) =>
        void this.codes.set(phone, code);
    }
    await this.app.listen(0, '127.0.0.1');
    this.url = await this.app.getUrl();
  }

  async stop() {
    closeSockets();
    await this.app.close();
    await this.database.remove();
  }

  async person({ name, verified, gender = 'male', pounds: opening }: Traits = {}) {
    const number = ++this.people;
    const phone = `+20109${String(number).padStart(7, '0')}`;
    const user = await this.app.get(UsersService).findOrRegister(phone);
    await this.db.update(User, user, {
      name: name ?? `Person ${number}`,
      verification: verified ? 'verified' : 'none',
      gender: verified ? gender : null,
      licenceVerified: verified === 'licence' || verified === 'driver',
      driverVerified: verified === 'driver',
    });
    if (opening) {
      const amount = toPiastres(pounds(opening));
      await this.app.get(WalletService).credit({ id: newId(), userId: user.id, amount });
    }
    return new Person(this.url, await this.app.get(Sessions).start(user.id), user.id, phone);
  }

  /** A fresh sign-in, since an operator's lasts only 12 hours of the test clock. */
  async operator() {
    await this.app.get(OperatorsService).addFirstIfNone();
    return new Client(this.url, (await ok(this.anonymous.post('/admin/sign-in', OPERATOR))).token);
  }

  /** Moves the clock, then enforces whatever has fallen due. */
  async pass(milliseconds = 0) {
    this.clock.advance(milliseconds);
    await this.app.get(Deadlines).sweep();
  }

  books() {
    return this.app.get(Reconciliation).run();
  }
}

/** The real application on its own database, for one test file. Its books must end balanced. */
export function useTestServer(...options: Parameters<TestServer['start']>) {
  const server = new TestServer();
  beforeAll(() => server.start(...options));
  afterAll(async () => {
    const books = await server.books().finally(() => server.stop());
    expect(books).toMatchObject({ balanced: true });
  });
  return server;
}
