import { act, renderHook } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { useAgenda } from '../api/tracking';
import '../i18n/format';
import { endSession, startSession } from '../storage/session';
import { useReminders } from './reminders';

const mockScheduled = [];
const mockOpen = jest.fn();

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  useLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: async (request) => mockScheduled.push(request),
  cancelAllScheduledNotificationsAsync: async () => mockScheduled.splice(0),
}));
jest.mock('../api/tracking', () => ({ useAgenda: jest.fn() }));
jest.mock('../hooks/useOpenSubject', () => ({ useOpenSubject: () => mockOpen }));
jest.useFakeTimers({ now: new Date('2027-03-01T08:00+02:00') });

const RIDE = { kind: 'booking', id: 'ride', placeId: 'cairo', at: '2027-03-02T10:00:00+02:00' };
const PICKUP = { kind: 'rental', id: 'car', placeId: 'tanta', at: '2027-03-04T09:00:00+02:00' };
const TOO_SOON = { ...RIDE, id: 'soon', at: '2027-03-01T09:30:00+02:00' };

const settle = () => act(() => jest.runAllTimersAsync());
const scheduledIds = () => mockScheduled.map(({ content }) => content.data.id);

function openApp(appointments: object[]) {
  jest.mocked(useAgenda).mockReturnValue({ data: { appointments } });
  renderHook(useReminders);
}

beforeEach(async () => {
  await endSession();
  await startSession('a token');
  jest.clearAllMocks();
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue({ granted: true });
});

test('a reminder comes two hours ahead, with the place and the Cairo time', async () => {
  openApp([TOO_SOON, RIDE]);
  await settle();

  expect(mockScheduled).toMatchObject([
    {
      content: { body: expect.stringMatching(/القاهرة.*10:00/) },
      trigger: { type: 'date', date: new Date('2027-03-02T08:00+02:00') },
    },
  ]);
});

test('reminders follow quick changes without doubling, and end with the sign-in', async () => {
  openApp([RIDE, PICKUP]);
  openApp([PICKUP]);
  await settle();
  expect(scheduledIds()).toEqual(['car']);

  await endSession();
  await settle();
  expect(scheduledIds()).toEqual([]);
});

test('permission is asked once, when there is first something to be reminded of', async () => {
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue({ granted: false });
  openApp([]);
  await settle();
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();

  openApp([RIDE]);
  openApp([RIDE, PICKUP]);
  await settle();
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(scheduledIds()).toEqual([]);
});

test('tapping a reminder opens what it is about', () => {
  const data = { kind: 'rental', id: 'car' };
  jest
    .mocked(Notifications.useLastNotificationResponse)
    .mockReturnValueOnce({ notification: { request: { content: { data } } } });

  openApp([]);

  expect(mockOpen).toHaveBeenCalledWith(data, expect.anything());
});
