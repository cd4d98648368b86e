import { ApiError } from '@intercity/api-client';
import { HOUR, SECOND } from '@intercity/domain/durations';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';
import * as Location from '../../test/fake-location';
import { socket } from '../../test/fake-socket';
import { api } from '../api/client';
import { useAgenda } from '../api/tracking';
import { showToast } from '../components/Toasts';
import { t } from '../i18n';
import { endSession, startSession, useSession } from '../storage/session';
import { useDriverTracking } from './tracking';

jest.mock('expo-location', () => jest.requireActual('../../test/fake-location'));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo', () => ({ isRunningInExpoGo: () => false }));
jest.mock('../api/socket', () => jest.requireActual('../../test/fake-socket'));
jest.mock('../api/client', () => ({ api: { call: jest.fn() } }));
jest.mock('../api/tracking', () => ({ useAgenda: jest.fn() }));
jest.mock('../components/Toasts', () => ({ showToast: jest.fn() }));

const [[TASK, runTask]] = jest.mocked(defineTask).mock.calls;
const POINT = { lat: 30.46, lon: 31.18 };
let time = 0;

const settle = () => act(async () => undefined);
const isTracking = () => Location.hasStartedLocationUpdatesAsync(TASK);

function fixArrivesAfter(milliseconds: number) {
  time += milliseconds;
  const locations = [Location.fixAt(30, 31, time - 1), Location.fixAt(POINT.lat, POINT.lon, time)];
  return runTask({ data: { locations } });
}

async function openApp(drivingTripIds: string[]) {
  jest.mocked(useAgenda).mockReturnValue({ data: { drivingTripIds } });
  const app = renderHook(useDriverTracking);
  await settle();
  return app;
}

beforeEach(async () => {
  await endSession();
  await startSession('a token');
  jest.clearAllMocks();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  socket.connected = true;
  AppState.currentState = 'background';
  time += HOUR;
});

test('a started trip is tracked with the screen off, until it ends', async () => {
  await openApp(['trip']);
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    TASK,
    expect.objectContaining({
      timeInterval: 15 * SECOND,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: expect.objectContaining({
        notificationTitle: t('tracking.service.title'),
      }),
    }),
  );

  await fixArrivesAfter(15 * SECOND);
  expect(api.call).toHaveBeenCalledWith('reportPosition', { id: 'trip', body: POINT });

  await openApp([]);
  expect(await isTracking()).toBe(false);
});

test('an open app uses the socket, and sends four of the sixty fixes in a minute', async () => {
  AppState.currentState = 'active';
  await openApp(['trip']);
  await fixArrivesAfter(0);
  socket.emit.mockClear();

  for (let second = 0; second < 60; second++) await fixArrivesAfter(SECOND);

  const event = ['trip:location', { tripId: 'trip', ...POINT }];
  expect(socket.emit.mock.calls).toEqual(Array(4).fill(event));
  expect(api.call).not.toHaveBeenCalled();
});

test('woken without the app, the task finds the sign-in and the trip', async () => {
  const saved = { state: { tripIds: ['saved trip'] }, version: 0 };
  await AsyncStorage.setItem('trackedTrips', JSON.stringify(saved));
  useSession.setState({ token: undefined });

  await fixArrivesAfter(0);

  expect(useSession.getState().token).toBe('a token');
  expect(api.call).toHaveBeenCalledWith('reportPosition', { id: 'saved trip', body: POINT });
});

test('the task outlasts a lost signal, and stops itself when the trip has ended', async () => {
  await openApp(['trip']);
  jest.mocked(api.call).mockRejectedValueOnce(new ApiError(undefined));
  jest.mocked(api.call).mockRejectedValueOnce(new ApiError(409, { code: 'TRIP_NOT_UNDER_WAY' }));

  await runTask({ data: null, error: { code: 0, message: 'No fix' } });
  await fixArrivesAfter(15 * SECOND);
  expect(await isTracking()).toBe(true);
  await fixArrivesAfter(15 * SECOND);
  expect(await isTracking()).toBe(false);
});

test('tracking starts only once the app is on screen, as Android demands', async () => {
  focusManager.setFocused(false);
  await openApp(['trip']);
  expect(await isTracking()).toBe(false);

  await act(async () => focusManager.setFocused(true));
  expect(await isTracking()).toBe(true);
});

test('signing out stops it', async () => {
  await openApp(['trip']);
  await act(endSession);
  expect(await isTracking()).toBe(false);
});

test('a driver whose permission has gone is told', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  await openApp(['trip']);

  expect(await isTracking()).toBe(false);
  expect(showToast).toHaveBeenCalledWith(t('tracking.blocked.toast'), 'danger');
});
