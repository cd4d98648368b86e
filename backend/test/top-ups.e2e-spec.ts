import { DAY, HOUR } from '@intercity/domain/durations';
import { PaymentSessions } from '../src/top-ups/payment-sessions';
import { auditedActions } from './support/audit';
import { ok, refused } from './support/client';
import { AN_IBAN, statementOf } from './support/payments';
import { type TestServer, useTestServer } from './support/test-server';

async function startTopUp(server: TestServer) {
  const payer = await server.person();
  const topUp = await ok(payer.post('/top-ups', { amount: 50_000 }));
  return { payer, topUp, path: `/top-ups/${topUp.id}` };
}

describe('the local gateway', () => {
  const server = useTestServer();

  test('credits once, however often it is confirmed or polled', async () => {
    const { payer, path } = await startTopUp(server);
    const calls = [1, 2, 3, 4, 5].flatMap(() => [payer.post(`${path}/confirm`), payer.get(path)]);
    await Promise.all(calls.map(ok));

    expect(await payer.wallet()).toEqual({ balance: 50_000, held: 0 });
    expect(await statementOf(payer)).toEqual([['topup', 50_000, 'done']]);
    expect(await refused(payer.post(`${path}/cancel`))).toMatchObject({ code: 'WRONG_STATUS' });
  });

  test.each(['fail', 'cancel'])('logs a failed top-up after %s', async (ending) => {
    const { payer, path } = await startTopUp(server);
    await ok(payer.post(`${path}/${ending}`));
    await ok(payer.post(`${path}/${ending}`));
    await refused(payer.post(`${path}/confirm`));

    expect(await payer.wallet()).toEqual({ balance: 0, held: 0 });
    expect(await statementOf(payer)).toEqual([['topup', 50_000, 'failed']]);
  });

  test('with the app closed, credits a paid session and drops an unpaid one', async () => {
    const [paid, unpaid] = [await startTopUp(server), await startTopUp(server)];
    await server.app.get(PaymentSessions).end(paid.topUp.reference, 'done');
    server.clock.advance(HOUR);
    await refused(unpaid.payer.post(`${unpaid.path}/confirm`));
    await server.pass();

    expect(await statementOf(paid.payer)).toEqual([['topup', 50_000, 'done']]);
    expect(await statementOf(unpaid.payer)).toEqual([['topup', 50_000, 'failed']]);
  });

  test.each([4999, 1_000_001, -5000, 5000.5, 'lots'])('refuses %p', async (amount) => {
    const answer = await refused((await server.person()).post('/top-ups', { amount }));
    expect(answer).toMatchObject({ status: 400, fields: { amount: {} } });
  });

  test('hides a top-up from anyone else', async () => {
    const [{ path }, stranger] = [await startTopUp(server), await server.person()];
    expect(await refused(stranger.get(path))).toMatchObject({ status: 404 });
    expect(await refused(stranger.post(`${path}/confirm`))).toMatchObject({ status: 404 });
  });
});

describe('the transfer gateway', () => {
  const server = useTestServer({
    TOP_UP_GATEWAY: 'transfer',
    TRANSFER_HOLDER: 'Intercity LLC',
    TRANSFER_IBAN: AN_IBAN,
  });

  test('shows where to pay, and waits for an operator', async () => {
    const { payer, topUp, path } = await startTopUp(server);
    expect(topUp.transferTo).toMatchObject({ holder: 'Intercity LLC', iban: AN_IBAN });
    await server.pass(10 * DAY);
    expect((await ok(payer.get('/me/awaited-transfers'))).items).toEqual([topUp]);

    const operator = await server.operator();
    for (const query of [{}, { reference: topUp.reference.toLowerCase() }]) {
      const { items } = await ok(operator.get('/admin/top-ups', query));
      expect(items).toMatchObject([{ id: topUp.id, user: { phone: payer.phone } }]);
    }
    await ok(operator.post(`/admin${path}/confirm`, { bankReference: 'FT1' }));

    expect(await payer.wallet()).toEqual({ balance: 50_000, held: 0 });
    expect(await payer.notices()).toEqual(['transfer_confirmed']);
    expect(await auditedActions(server, topUp.id)).toEqual(['transfer.confirmed']);
  });

  test.each(['confirm', 'fail', 'cancel'])('has no %s route', async (ending) => {
    const { path } = await startTopUp(server);
    expect(await refused(server.anonymous.post(`${path}/${ending}`))).toMatchObject({
      status: 404,
    });
  });

  test('credits one bank reference once, however it is typed', async () => {
    const operator = await server.operator();
    const confirm = async (bankReference: string) =>
      operator.post(`/admin${(await startTopUp(server)).path}/confirm`, { bankReference });
    const answers = await Promise.all(['FT27001', 'ft-27 001', 'FT٢٧٠٠١'].map(confirm));

    const outcomes = answers.map(({ body }) => body.code ?? body.status).sort();
    expect(outcomes).toEqual(['BANK_REFERENCE_USED', 'BANK_REFERENCE_USED', 'done']);
  });

  test('lets only one of two operators decide', async () => {
    const [{ payer, path }, operator] = [await startTopUp(server), await server.operator()];
    const answers = await Promise.all([
      operator.post(`/admin${path}/confirm`, { bankReference: 'FT2' }),
      operator.post(`/admin${path}/confirm`, { bankReference: 'FT3' }),
    ]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await payer.wallet()).toEqual({ balance: 50_000, held: 0 });
  });

  test('changes no balance for a rejected or abandoned transfer', async () => {
    const [rejected, abandoned] = [await startTopUp(server), await startTopUp(server)];
    const reason = 'not_received';
    await ok((await server.operator()).post(`/admin${rejected.path}/reject`, { reason }));
    await ok(abandoned.payer.post(`${abandoned.path}/abandon`));

    expect(await ok(rejected.payer.get(rejected.path))).toMatchObject({ reason, transferTo: null });
    for (const { payer } of [rejected, abandoned]) {
      expect(await statementOf(payer)).toEqual([['topup', 50_000, 'failed']]);
    }
  });
});
