import { Agent } from 'node:http';
import type { Response } from 'supertest';
import type { Client } from '../support/client';
import { AN_IBAN } from '../support/payments';
import { somePhoto } from '../support/photos';
import { TestServer } from '../support/test-server';
import type { Call, Move } from './commands/command';
import type { Person } from './model/person';
import type { World } from './model/world';

/** The real application on a database of its own, as the model's people reach it. */
export class Product {
  readonly server = new TestServer();
  private readonly clients = new Map<Move['by'], Client>();
  private readonly connections = new Agent({ keepAlive: true });

  async start({ now, gateway }: World): Promise<void> {
    this.setClock(now);
    await this.server.start({
      TOP_UP_GATEWAY: gateway,
      TRANSFER_HOLDER: 'Intercity LLC',
      TRANSFER_IBAN: AN_IBAN,
    });
    this.server.app.getHttpServer().keepAliveTimeout = 0;
    this.clients.set('operator', await this.server.operator());
    // Hashing a password after every jump of the clock would take most of the run.
    await this.server.db.rows(`UPDATE operator_sessions SET "expiresAt" = '2100-01-01'`);
  }

  async stop(): Promise<void> {
    this.connections.destroy();
    await this.server.stop();
  }

  setClock(moment: number): void {
    this.server.clock.set(new Date(moment));
  }

  /** Opens the person's account as the model has it, and returns its id. */
  async register(person: Person): Promise<string> {
    const verified = (['identity', 'licence', 'driver'] as const)[person.documentsAtJoining - 3];
    const pounds = person.balance / 100;
    const account = await this.server.person({ verified, gender: person.gender, pounds });
    this.clients.set(person, account);
    return account.id;
  }

  clientOf(caller: Move['by']): Client {
    return this.clients.get(caller)!;
  }

  async send(caller: Move['by'], call: Call, key: string): Promise<Response> {
    const { method = 'post', path, body, upload } = call;
    const client = this.clientOf(caller);
    const request = upload
      ? client.upload(path, await somePhoto(), upload)
      : client.call(method, path).send(body);
    return request.set('Idempotency-Key', key).agent(this.connections);
  }
}
