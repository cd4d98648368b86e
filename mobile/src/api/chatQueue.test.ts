import { reconnect, socket } from '../../test/fake-socket';
import { clearAccountStores } from '../storage/accountStore';
import { queueMessage, useChatQueue } from './chatQueue';

jest.mock('./socket', () => jest.requireActual('../../test/fake-socket'));
jest.mock('./chat', () => ({ showMessage: jest.fn() }));
jest.useFakeTimers();

const THREAD = { kind: 'rental', id: 'rental' } as const;

const sent = () => socket.emitWithAck.mock.calls.map(([, message]) => message);

async function sendAfterReconnecting(...bodies: string[]) {
  for (const body of bodies) queueMessage(THREAD, body);
  await Promise.all([reconnect(), jest.runAllTimersAsync()]);
}

beforeEach(() => {
  clearAccountStores();
  socket.connected = false;
  socket.emitWithAck.mockReset().mockResolvedValue({ id: 'stored' });
});

test('a timeout or a server fault repeats the same message before the next', async () => {
  socket.emitWithAck
    .mockRejectedValueOnce(new Error('operation has timed out'))
    .mockResolvedValueOnce({ error: { code: 'INTERNAL_ERROR' } })
    .mockResolvedValueOnce({ error: { code: 'TEMPORARILY_UNAVAILABLE' } });

  await sendAfterReconnecting('One', 'Two');

  const first = { rentalId: 'rental', body: 'One', clientId: sent()[0].clientId };
  expect(sent()).toMatchObject([first, first, first, first, { body: 'Two' }]);
  expect(useChatQueue.getState().messages).toEqual([]);
});

test('a refused message keeps its reason, and does not block the queue', async () => {
  socket.emitWithAck.mockResolvedValueOnce({ error: { code: 'CHAT_READ_ONLY' } });

  await sendAfterReconnecting('One', 'Two');

  expect(sent()).toMatchObject([{ body: 'One' }, { body: 'Two' }]);
  expect(useChatQueue.getState().messages).toMatchObject([
    { body: 'One', problem: { code: 'CHAT_READ_ONLY' } },
  ]);
});
