import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { api } from './api/client';
import { queryClient } from './api/queryClient';
import { App } from './App';
import { t } from './i18n';
import { startingLink } from './navigation/address';
import { TAB_PATHS } from './navigation/HomeTabs';
import { SCREENS } from './navigation/screens';
import { startSession } from './storage/session';

jest.mock('./navigation/address', () => ({ startingLink: jest.fn() }));
jest.mock('./navigation/BackgroundWork', () => ({ BackgroundWork: () => null }));
jest.mock('./hooks/useStartup', () => ({ useStartup: () => true }));
jest.mock('./components/Icon', () => ({ Icon: () => null }));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-linking', () => ({ createURL: () => 'intercity://' }));
jest.mock('react-native-gesture-handler', () => ({ GestureHandlerRootView: 'View' }));
jest.mock('react-native-maps', () => 'MapView');

const ME = {
  id: 'me',
  name: 'منى',
  phone: '+201001234567',
  email: null,
  photoUrl: null,
  verification: 'verified',
  driverVerified: true,
  ratingCount: 0,
};

beforeAll(async () => {
  jest.useFakeTimers();
  jest.spyOn(api, 'call').mockImplementation(() => new Promise(() => undefined));
  await startSession('a token');
  queryClient.setQueryData(['getMe', {}], ME);
});

async function openLink(path: string) {
  startingLink.mockReturnValue(`intercity://app/${path.replace(/:\w+/g, 'cairo')}`);
  render(<App />);
  await act(() => jest.advanceTimersByTimeAsync(100));
}

test.each(Object.entries(TAB_PATHS))('a link opens the %s tab', async (name, path) => {
  await openLink(path);
  expect(screen.getByRole('tab', { name: t(`common.tabs.${name}`) })).toBeSelected();
  expect(screen.queryByText(t('common.crash.title'))).toBeNull();
});

test.each(Object.entries(SCREENS))(
  'a link opens %s, with a way back',
  async (_, { path, component }) => {
    await openLink(path);
    expect(screen.UNSAFE_getByType(component)).toBeTruthy();
    expect(screen.getByLabelText(t('common.back'))).toBeTruthy();
  },
);

test("the phone's back button goes back one step of a form", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await openLink('list-car');
  fireEvent.changeText(screen.getByLabelText(t('cars.fields.model')), 'Lada');
  fireEvent.changeText(screen.getByLabelText(t('cars.fields.year')), '2020');
  await act(async () => fireEvent.press(screen.getByLabelText(t('common.continue'))));
  expect(screen.getByText(t('cars.listing.steps.photos'))).toBeTruthy();

  await act(async () => listen.mock.lastCall[1]());

  expect(screen.getByText(t('cars.listing.steps.basics'))).toBeTruthy();
});
