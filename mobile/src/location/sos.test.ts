import { ApiError } from '@intercity/api-client';
import { openURL } from 'expo-linking';
import * as Location from '../../test/fake-location';
import { reconnect, socket } from '../../test/fake-socket';
import { api } from '../api/client';
import { useSosAlerts } from '../api/sosQueue';
import { clearAccountStores } from '../storage/accountStore';
import { callForHelp } from './sos';

jest.mock('expo-location', () => jest.requireActual('../../test/fake-location'));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('../api/socket', () => jest.requireActual('../../test/fake-socket'));
jest.mock('../api/client', () => ({ api: { call: jest.fn() } }));
jest.useFakeTimers();

const positionsSent = () => jest.mocked(api.call).mock.calls.map(([, { body }]) => body.position);
const alertState = () => useSosAlerts.getState().trip.state;

beforeEach(() => {
  jest.clearAllMocks();
  clearAccountStores();
  socket.connected = true;
  Location.getLastKnownPositionAsync.mockResolvedValue(Location.fixAt(30, 31));
  Location.getCurrentPositionAsync.mockResolvedValue(Location.fixAt(30.46, 31.18));
});

test('with no signal, 122 is dialled at once and the position is sent later', async () => {
  socket.connected = false;

  const calling = callForHelp('trip');
  expect(openURL).toHaveBeenCalledWith('tel:122');
  await calling;
  expect([alertState(), positionsSent()]).toEqual(['waiting', []]);

  await reconnect();
  expect([alertState(), positionsSent()]).toEqual(['delivered', [{ lat: 30.46, lon: 31.18 }]]);
});

test('a phone that can neither dial nor find itself still alerts the operators', async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error('No dialler'));
  Location.getLastKnownPositionAsync.mockRejectedValue(new Error('Not allowed'));

  await callForHelp('trip');

  expect([alertState(), positionsSent()]).toEqual(['delivered', [undefined]]);
});

test('an alert whose answer is lost is sent again with the same key', async () => {
  Location.getLastKnownPositionAsync.mockRejectedValue(new Error('Not allowed'));
  jest.mocked(api.call).mockRejectedValueOnce(new ApiError(undefined));

  await callForHelp('trip');
  await jest.runAllTimersAsync();

  const [first, second] = jest.mocked(api.call).mock.calls;
  expect([alertState(), second]).toEqual(['delivered', first]);
});
