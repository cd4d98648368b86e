import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { Refusal } from '@intercity/domain/refusal';
import { User } from '../src/users/user.entity';
import { Vehicle } from '../src/vehicles/vehicle.entity';
import { WalletService } from '../src/wallet/wallet.service';
import { ok } from './support/client';
import { copyOfTemplate } from './support/databases';
import { describeOnPostgres, useTestServer } from './support/test-server';

describe('a transaction that does not wait for its writes', () => {
  const server = useTestServer();

  const rename = ({ id }) => server.db.update(User, { id }, { name: 'After' });
  const nameOf = async ({ id }) => (await server.db.get(User, id)).name;
  const overdraw = ({ id }) =>
    server.db.write('UPDATE wallets SET balance = -1 WHERE "userId" = $1', [id]);
  const object = () => server.db.ensure('SELECT 1', [], () => new Refusal('FORBIDDEN'));

  const FAULTS = {
    'a breached constraint': [overdraw, { code: 'INSUFFICIENT_BALANCE' }],
    'an objection': [object, { code: 'FORBIDDEN' }],
    'a failed read that was caught': [
      () => server.db.rows('SELECT 1 / 0').catch(() => undefined),
      { code: '22012' },
    ],
    'a deletion that lacks a value to match': [
      ({ id }) => server.db.delete(Vehicle, { ownerId: id, id: undefined }),
      { message: 'A value to match is missing' },
    ],
    'a value that cannot be sent': [
      () => server.db.write('SELECT $1::json', [{ big: 1n }]),
      { name: 'TypeError' },
    ],
  };
  const SEQUELS = {
    nothing: () => undefined,
    'a write': rename,
    'a read': nameOf,
    'a read through TypeORM': ({ id }) => server.db.manager.findOneBy(User, { id }),
    'a failing write': () => server.db.write('SELECT 1 / 0'),
    'a refusal': () => Promise.reject(new Refusal('NOT_FOUND')),
  };

  test('reads what it wrote, and commits before its effects', async () => {
    const person = await server.person();
    const seen = [];
    await server.db.transaction(async () => {
      server.db.afterCommit(async () => seen.push(await nameOf(person)));
      await rename(person);
      seen.push(await nameOf(person));
    });
    expect(seen).toEqual(['After', 'After']);
  });

  describe.each(Object.entries(FAULTS))('is undone by %s', (_, [fault, error]) => {
    test.each(Object.entries(SEQUELS))('and reports it, when %s follows', async (_, sequel) => {
      const person = await server.person({ name: 'Before' });
      const effect = jest.fn();
      const transaction = server.db.transaction(async () => {
        server.db.afterCommit(effect);
        await rename(person);
        await fault(person);
        await sequel(person);
      });

      await expect(transaction).rejects.toMatchObject(error);
      expect(await nameOf(person)).toBe('Before');
      expect(effect).not.toHaveBeenCalled();
    });
  });
});

describeOnPostgres('when the database does not answer', () => {
  let isSilent = false;
  const relay = createServer();

  const server = useTestServer({}, async () => {
    const database = await copyOfTemplate();
    const url = new URL(database.env.DATABASE_URL);
    const { port, hostname } = url;
    relay.on('connection', (near) => {
      const far = connect(Number(port || 5432), hostname);
      for (const [from, to] of [
        [near, far],
        [far, near],
      ]) {
        from.on('data', (bytes) => isSilent || to.write(bytes));
        from.on('error', () => to.destroy()).on('close', () => to.destroy());
      }
    });
    await once(relay.listen(0, '127.0.0.1').unref(), 'listening');
    url.host = `127.0.0.1:${relay.address().port}`;
    url.search = 'statement_timeout=2500&query_timeout=3000';
    return { ...database, env: { ...database.env, DATABASE_URL: url.href } };
  });

  test('a call is told to try again, and the next one works', async () => {
    const person = await server.person();
    isSilent = true;
    expect((await person.get('/wallet')).body.code).toBe('TEMPORARILY_UNAVAILABLE');
    isSilent = false;
    await ok(person.get('/wallet'));
  });

  test('a call that gave up waiting for a lock does not commit later', async () => {
    const person = await server.person();
    const { id } = await ok(person.post('/top-ups', { amount: 50_000 }));
    await server.db.transaction(async () => {
      await server.app.get(WalletService).lockOne(person.id);
      await person.post(`/top-ups/${id}/confirm`).expect(503);
    });
    const wallet = await server.app.get(WalletService).lockOne(person.id);
    expect(wallet.balance).toBe(0);
  });

  test('a transaction fails, and is not kept', async () => {
    const { id } = await server.person({ name: 'Before' });
    const transaction = server.db.transaction(async () => {
      isSilent = true;
      await server.db.update(User, { id }, { name: 'After' });
    });
    await expect(transaction).rejects.toThrow(/timeout|terminated/);
    isSilent = false;
    expect((await server.db.get(User, id)).name).toBe('Before');
  });
});
