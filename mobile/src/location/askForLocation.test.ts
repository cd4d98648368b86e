import { openSettings } from 'expo-linking';
import * as Location from '../../test/fake-location';
import { confirm } from '../components/ConfirmModal';
import { t } from '../i18n';
import { askForLocation } from './askForLocation';

jest.mock('expo-location', () => jest.requireActual('../../test/fake-location'));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('../components/ConfirmModal', () => ({ confirm: jest.fn() }));

const explanations = () => jest.mocked(confirm).mock.calls.map(([{ message }]) => message);

beforeEach(() => {
  jest.resetAllMocks();
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
});

test('a driver who allows location is asked nothing more', async () => {
  expect([await askForLocation(), explanations()]).toEqual([true, []]);
});

test('a denial is explained, with a way to the settings', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  jest.mocked(confirm).mockResolvedValue(true);

  expect(await askForLocation()).toBe(false);
  expect(explanations()).toEqual([t('tracking.permission.denied')]);
  expect(openSettings).toHaveBeenCalled();
});

test('location that stays switched off has its own explanation', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  Location.enableNetworkProviderAsync.mockRejectedValue(new Error('The person declined'));

  expect(await askForLocation()).toBe(false);
  expect(explanations()).toEqual([t('tracking.permission.switchedOff')]);
  expect(openSettings).not.toHaveBeenCalled();
});

test("switching it on from the phone's own prompt is enough", async () => {
  Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);

  expect([await askForLocation(), explanations()]).toEqual([true, []]);
});
