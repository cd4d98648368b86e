import { newId } from '../src/database/columns';
import { Holds } from '../src/wallet/holds';
import { WalletService } from '../src/wallet/wallet.service';
import { ok } from './support/client';
import { statementOf } from './support/payments';
import { useTestServer } from './support/test-server';

const server = useTestServer();

const withHolds = (work) => server.db.transaction(() => work(server.app.get(Holds)));
const hold = (payer, amount) =>
  withHolds((holds) =>
    holds.place(payer.id, amount, { purpose: 'seats', refKind: 'booking', refId: newId() }),
  );
const payee = ({ id }) => ({ payeeId: id, reportableUntil: server.clock.now() });

test('settling pays the payee less the fee, and releases the rest', async () => {
  const [rider, driver] = [await server.person({ pounds: 1000 }), await server.person()];
  const holdId = await hold(rider, 60_000);
  expect(await rider.wallet()).toEqual({ balance: 40_000, held: 60_000 });

  await withHolds((holds) => holds.settle(holdId, { ...payee(driver), amount: 50_000 }));

  expect(await rider.wallet()).toEqual({ balance: 50_000, held: 0 });
  expect(await statementOf(driver)).toEqual([
    ['earning', 45_000, 'done'],
    ['fee', 5000, 'done'],
  ]);
  await expect(withHolds((holds) => holds.release(holdId))).rejects.toThrow('already ended');
});

test('a late cancellation of EGP 500 gives 250 back and 225 to the payee', async () => {
  const [rider, driver] = [await server.person({ pounds: 500 }), await server.person()];
  const holdId = await hold(rider, 50_000);
  await withHolds((holds) => holds.cancel(holdId, payee(driver)));
  expect(await rider.wallet()).toEqual({ balance: 25_000, held: 0 });
  expect(await driver.wallet()).toEqual({ balance: 22_500, held: 0 });
});

test('twenty holds at once never overspend a wallet', async () => {
  const rider = await server.person({ pounds: 1000 });
  const attempts = await Promise.allSettled(Array.from({ length: 20 }, () => hold(rider, 30_000)));
  expect(attempts.filter(({ status }) => status === 'fulfilled')).toHaveLength(3);
  expect(await rider.wallet()).toEqual({ balance: 10_000, held: 90_000 });
});

test('a refund takes what the payee has, and the rest from the fees', async () => {
  const [rider, driver] = [await server.person(), await server.person({ pounds: 60 })];
  const { fees } = await server.books();
  const refund = {
    payerId: rider.id,
    payeeId: driver.id,
    amount: 10_000,
    subject: { kind: 'booking', id: newId() },
  };

  await server.db.transaction(() => server.app.get(WalletService).refund(refund));

  expect([(await rider.wallet()).balance, (await driver.wallet()).balance]).toEqual([10_000, 0]);
  expect((await server.books()).fees).toBe(fees - 4000);
});

test('the database refuses to rewrite the ledger', async () => {
  await expect(server.db.rows('UPDATE ledger_entries SET amount = 1')).rejects.toThrow(
    'append-only',
  );
  await expect(server.db.rows('DELETE FROM ledger_entries')).rejects.toThrow('append-only');
});

test('reconciliation names a wallet that differs from its entries', async () => {
  const person = await server.person({ pounds: 100 });
  const shift = (by) =>
    server.db.rows('UPDATE wallets SET balance = balance + $2 WHERE "userId" = $1', [
      person.id,
      by,
    ]);
  await shift(1);
  const report = await ok((await server.operator()).get('/admin/ledger/reconciliation'));
  await shift(-1);
  expect(report).toMatchObject({ balanced: false, walletMismatches: [person.id] });
});
